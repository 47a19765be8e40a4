import { StyleSheet, View } from 'react-native';

import { FixedText, StorageNotices, Toast } from '../../components/ui';
import { formatDuration } from '../../domain/format';
import { getNextStep } from '../../domain/sessionQueries';
import CurrentStep from './CurrentStep';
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
        <FixedText variant="bodyMedium" align="center" numberOfLines={2} style={textStyle}>
          {nextStep ? (
            <>
              Next:{' '}
              <FixedText variant="button" style={textStyle}>
                {nextStep.nameSnapshot}
              </FixedText>{' '}
              · {formatDuration(nextStep.plannedSec)}
            </>
          ) : (
            'Last step'
          )}
        </FixedText>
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
