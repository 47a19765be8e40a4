import { StyleSheet, View } from 'react-native';

import { ChevronDownIcon, FixedText, ScreenHeader, Touchable } from '../../components/ui';
import { formatClockTime, formatStepPosition } from '../../domain/format';
import { getSessionEndMs } from '../../domain/sessionQueries';
import { useDeviceStore, useServices, useStores } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import { usePlayerColors } from './usePlayerColors';

/** Above this step count, the segments are too narrow and merge into one bar. */
const MAX_SEGMENT_COUNT = 16;

function listSegments({ steps, currentStepIndex }) {
  const reachedCount = currentStepIndex + 1;
  if (steps.length <= MAX_SEGMENT_COUNT) {
    return steps.map((step, index) => ({ flex: 1, isReached: index < reachedCount }));
  }
  return [
    { flex: reachedCount, isReached: true },
    { flex: steps.length - reachedCount, isReached: false },
  ].filter((segment) => segment.flex > 0);
}

export default function PlayerHeader({ session, onMinimize }) {
  const styles = useStyles(createStyles);
  const { text, textStyle, controlStyle } = usePlayerColors(session.materialId);
  const { clock } = useServices();
  const { endSession } = useStores().session.getState();
  const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);
  const endTime = formatClockTime(getSessionEndMs(session, clock.getNowMs()), uses24HourClock);

  return (
    <View>
      <ScreenHeader
        title={session.routineNameSnapshot}
        titleStyle={[styles.title, textStyle]}
        left={
          <Touchable
            aria-label="Minimize"
            onPress={onMinimize}
            style={[styles.button, controlStyle]}
          >
            <ChevronDownIcon size={22} color={text} />
          </Touchable>
        }
        right={
          <Touchable onPress={endSession} style={[styles.button, styles.endButton, controlStyle]}>
            <FixedText variant="secondaryStrong" style={textStyle}>
              End
            </FixedText>
          </Touchable>
        }
      />
      <View aria-hidden style={styles.segments}>
        {listSegments(session).map(({ flex, isReached }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flex, backgroundColor: text, opacity: isReached ? 0.9 : 0.18 },
            ]}
          />
        ))}
      </View>
      <View style={styles.details}>
        <FixedText variant="secondaryStrong" style={textStyle}>
          {formatStepPosition(session)}
        </FixedText>
        {session.state === 'running' && (
          <FixedText variant="secondaryStrong" style={textStyle}>
            Ends {endTime}
          </FixedText>
        )}
      </View>
    </View>
  );
}

function createStyles({ radius, spacing, touchTarget, typography }) {
  return StyleSheet.create({
    title: { ...typography.button, paddingHorizontal: 6 },
    button: {
      width: touchTarget,
      height: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      marginHorizontal: 6,
      borderRadius: radius.round,
    },
    endButton: { width: 60, marginLeft: 0 },
    segments: { flexDirection: 'row', gap: 5, marginTop: 10, paddingHorizontal: spacing.page },
    segment: { height: 4, borderRadius: radius.round },
    details: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginTop: 10,
      paddingHorizontal: spacing.page,
    },
  });
}
