import { StyleSheet, View } from 'react-native';

import { FixedText, StorageNotices, Toast } from '../../components/ui';
import { formatCompactDuration } from '../../domain/format';
import { getNextStep } from '../../domain/sessionQueries';
import { useToastStore } from '../../hooks/useAppContext';
import { useWindowClass } from '../../hooks/useWindowClass';
import CurrentStep from './CurrentStep';
import NamedDuration from './NamedDuration';
import PlayerControls from './PlayerControls';
import PlayerHeader from './PlayerHeader';
import { usePlayerColors } from './usePlayerColors';

function NextStep({ session }) {
  const { textStyle } = usePlayerColors(session.materialId);
  const { isShort } = useWindowClass();
  const hasToast = useToastStore((state) => state.toast !== null);
  const nextStep = getNextStep(session);
  // A short window has room for the toast or for this line.
  if (isShort && hasToast) return <View style={styles.toastGap} />;

  return (
    <View style={styles.nextStep}>
      {nextStep ? (
        <NamedDuration
          prefix="Next:"
          name={nextStep.nameSnapshot}
          duration={formatCompactDuration(nextStep.plannedSec)}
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
  );
}

export default function ActivePlayer({ session, onMinimize }) {
  return (
    <>
      <PlayerHeader session={session} onMinimize={onMinimize} />
      <StorageNotices />
      <CurrentStep session={session} />
      <Toast />
      <NextStep session={session} />
      <PlayerControls session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  toastGap: { height: 12 },
  nextStep: {
    minHeight: '9%',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
});
