import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckIcon, FixedText, Touchable } from '../../components/ui';
import { getCurrentStep } from '../../domain/sessionQueries';
import { useStores } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import { useWindowClass } from '../../hooks/useWindowClass';
import CountdownDigits from './CountdownDigits';
import { usePlayerColors } from './usePlayerColors';

const LONG_NAME_LENGTH = 22;
const MIN_NAME_AREA_HEIGHT = 62;

/** The name sits at the bottom of an area of this height, so the digits stay put between steps. */
function getNameAreaHeight(windowHeight) {
  return Math.max((windowHeight - 500) / 3, MIN_NAME_AREA_HEIGHT);
}

export default function CurrentStep({ session }) {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const { background, text, textStyle, controlStyle } = usePlayerColors(session.materialId);
  const { completeStep } = useStores().session.getState();
  const { isShort } = useWindowClass();
  const stepName = getCurrentStep(session).nameSnapshot;
  const isLongName = stepName.length > LONG_NAME_LENGTH;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.nameArea, { minHeight: getNameAreaHeight(height) }]}>
        <FixedText
          role="heading"
          variant={isLongName ? 'heading' : 'stepName'}
          allowFontScaling={!isShort}
          align="center"
          style={textStyle}
        >
          {stepName}
        </FixedText>
      </View>
      <CountdownDigits session={session} color={text} />
      {session.state === 'paused' ? (
        <View style={[styles.pill, { backgroundColor: background }]}>
          <FixedText variant="bodyStrong" style={textStyle}>
            Paused. Take your time.
          </FixedText>
        </View>
      ) : (
        <Touchable
          ignoresDoubleTap
          onPress={() => completeStep(session.currentStepIndex)}
          style={[styles.pill, controlStyle]}
        >
          <CheckIcon size={20} color={text} />
          <FixedText variant="button" style={textStyle}>
            I’m done
          </FixedText>
        </Touchable>
      )}
    </ScrollView>
  );
}

function createStyles({ radius, row, spacing }) {
  return StyleSheet.create({
    content: { alignItems: 'center', paddingHorizontal: spacing.page },
    nameArea: { alignSelf: 'stretch', justifyContent: 'flex-end' },
    pill: {
      ...row,
      minHeight: 48,
      gap: 8,
      marginTop: 6,
      paddingHorizontal: 22,
      borderRadius: radius.round,
    },
  });
}
