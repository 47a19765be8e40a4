import { StyleSheet, View } from 'react-native';

import { FixedText, StorageNotices, Toast } from '../../components/ui';
import { formatDuration } from '../../domain/format';
import { getNextStep } from '../../domain/sessionQueries';
import CurrentStep from './CurrentStep';
import NamedDuration from './NamedDuration';
import PlayerControls from './PlayerControls';
import PlayerHeader from './PlayerHeader';
import { usePlayerColors } from './usePlayerColors';

export default function ActivePlayer({ session, onMinimize }) {
  const { textStyle } = usePlayerColors(session.materialId);
  const nextStep = getNextStep(session);

  return (
    <>
      <PlayerHeader session={session} onMinimize={onMinimize} />
      <StorageNotices />
      <CurrentStep session={session} />
      <Toast />
      <View style={styles.nextStep}>
        {nextStep ? (
          <NamedDuration
            prefix="Next:"
            name={nextStep.nameSnapshot}
            duration={formatDuration(nextStep.plannedSec)}
            variant="bodyMedium"
            nameVariant="button"
            textStyle={textStyle}
          />
        ) : (
          <FixedText variant="bodyMedium" align="center" style={textStyle}>
            Last step
          </FixedText>
        )}
      </View>
      <PlayerControls session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  nextStep: {
    minHeight: '9%',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
});
