import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FixedText } from '../../components/ui';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

export default function NumberField({ label, unit, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput]}
        {...inputProps}
      />
      {unit && (
        <FixedText aria-hidden variant="secondary" color="textSecondary" align="center">
          {unit}
        </FixedText>
      )}
    </View>
  );
}

function createStyles({ colors, fonts, radius }) {
  return StyleSheet.create({
    field: { flex: 1, maxWidth: 96, gap: 4 },
    input: {
      height: 76,
      padding: 0,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radius.control,
      outlineWidth: 0,
      outlineStyle: 'solid',
      backgroundColor: colors.inputBackground,
      fontFamily: fonts.bold,
      fontSize: 32,
      textAlign: 'center',
      color: colors.text,
    },
    focusedInput: { borderColor: colors.link },
  });
}
