import { StyleSheet, View } from 'react-native';

import { AppText, FixedText, PauseIcon, PlayIcon, SkipIcon, Touchable } from '../../components/ui';
import { useStores } from '../../hooks/useAppContext';
import { usePlayerColors } from './usePlayerColors';

const PRIMARY_SIZE = 88;
const SECONDARY_SIZE = 68;
const CAPTION_HIT_SLOP = { bottom: 36 };

function Control({ label, caption = label, circleStyle, textStyle, onPress, children }) {
  return (
    <View style={styles.control}>
      <Touchable
        ignoresDoubleTap
        aria-label={label}
        hitSlop={CAPTION_HIT_SLOP}
        onPress={onPress}
        style={[styles.circle, circleStyle]}
      >
        {children}
      </Touchable>
      <FixedText aria-hidden variant="secondaryStrong" style={[styles.caption, textStyle]}>
        {caption}
      </FixedText>
    </View>
  );
}

export default function PlayerControls({ session }) {
  const { text, background, textStyle, controlStyle } = usePlayerColors(session.materialId);
  const { extendStep, pauseSession, resumeSession, skipStep } = useStores().session.getState();
  const isPaused = session.state === 'paused';
  const ToggleIcon = isPaused ? PlayIcon : PauseIcon;
  const secondaryProps = { circleStyle: [styles.secondaryCircle, controlStyle], textStyle };

  return (
    <View style={styles.controls}>
      <Control
        {...secondaryProps}
        label="Add 2 minutes"
        caption="+2 min"
        onPress={() => extendStep(session.currentStepIndex)}
      >
        <AppText variant="heading" allowFontScaling={false} style={textStyle}>
          +2
        </AppText>
      </Control>
      <Control
        label={isPaused ? 'Resume' : 'Pause'}
        circleStyle={[styles.primaryCircle, { backgroundColor: text }]}
        textStyle={textStyle}
        onPress={isPaused ? resumeSession : pauseSession}
      >
        <ToggleIcon size={32} color={background} fill={background} />
      </Control>
      <Control {...secondaryProps} label="Skip" onPress={() => skipStep(session.currentStepIndex)}>
        <SkipIcon size={23} color={text} fill={text} />
      </Control>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: 384,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  control: { width: PRIMARY_SIZE, alignItems: 'center', gap: 8 },
  caption: { pointerEvents: 'none' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: PRIMARY_SIZE / 2 },
  primaryCircle: { width: PRIMARY_SIZE, height: PRIMARY_SIZE },
  secondaryCircle: {
    width: SECONDARY_SIZE,
    height: SECONDARY_SIZE,
    marginVertical: (PRIMARY_SIZE - SECONDARY_SIZE) / 2,
  },
});
