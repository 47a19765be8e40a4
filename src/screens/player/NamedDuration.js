import { StyleSheet, View } from 'react-native';

import { FixedText } from '../../components/ui';

/**
 * "Next: Wash · 5 min" on one line. The parts are separate texts, so that a long name is shortened
 * alone and a right-to-left name does not reorder the duration.
 */
export default function NamedDuration({
  prefix,
  name,
  duration,
  variant,
  nameVariant = variant,
  textStyle,
}) {
  return (
    <View accessible style={styles.line}>
      {prefix && (
        <FixedText variant={variant} style={[styles.affix, textStyle]}>
          {prefix}&nbsp;
        </FixedText>
      )}
      <FixedText variant={nameVariant} numberOfLines={1} style={[styles.name, textStyle]}>
        {name}
      </FixedText>
      <FixedText variant={variant} style={[styles.affix, textStyle]}>
        &nbsp;· {duration}
      </FixedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
  name: { flexShrink: 1 },
  affix: { flexShrink: 0 },
});
