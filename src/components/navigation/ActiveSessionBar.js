import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { formatStepPosition } from '../../domain/format';
import { getCurrentStep } from '../../domain/sessionQueries';
import { useStores } from '../../hooks/useAppContext';
import { useCountdown } from '../../hooks/useCountdown';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { FixedText, IconButton, PauseIcon, PlayIcon, Touchable } from '../ui';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** The minimized Player, above the tabs. */
export default function ActiveSessionBar({ session }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const material = useTheme().materials[session.materialId];
  const { pauseSession, resumeSession } = useStores().session.getState();
  const countdown = useCountdown(session);

  const isPaused = session.state === 'paused';
  const stepName = getCurrentStep(session).nameSnapshot;
  const detail = `${session.routineNameSnapshot} · ${formatStepPosition(session)}`;
  const textStyle = { color: material.text };

  function openPlayer() {
    navigation.navigate('Player');
  }

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: material.background }]}>
        <View
          style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: material.gradient[1] }]}
        />
        <LinearGradient
          {...GRADIENT_DIRECTION}
          colors={material.gradient.slice(0, 2)}
          style={[styles.fill, { width: `${countdown.fillFraction * 100}%` }]}
        />
        <Touchable
          aria-label={`Open ${stepName}, ${detail}`}
          onPress={openPlayer}
          style={styles.openButton}
        >
          <FixedText variant="bodyStrong" numberOfLines={1} style={textStyle}>
            {stepName}
          </FixedText>
          <FixedText variant="caption" numberOfLines={1} style={textStyle}>
            {detail}
          </FixedText>
        </Touchable>
        <FixedText
          role="timer"
          aria-label={countdown.spokenText}
          variant="heading"
          suppressHighlighting
          onPress={openPlayer}
          style={[styles.digits, textStyle]}
        >
          {countdown.text}
        </FixedText>
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? PlayIcon : PauseIcon}
          isFilled
          size={54}
          iconSize={20}
          onPress={isPaused ? resumeSession : pauseSession}
        />
      </View>
    </View>
  );
}

function createStyles({ column, radius }) {
  return StyleSheet.create({
    container: { ...column, paddingHorizontal: 12, paddingVertical: 8 },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
      borderRadius: radius.card,
    },
    track: { opacity: 0.3 },
    fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
    openButton: {
      flex: 1,
      minHeight: 58,
      justifyContent: 'center',
      paddingLeft: 16,
      paddingRight: 10,
    },
    digits: { paddingVertical: 12, fontVariant: ['tabular-nums'] },
  });
}
