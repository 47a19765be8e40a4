import { StyleSheet } from 'react-native';

import { FixedText, Touchable } from '../../components/ui';
import { useStyles } from '../../hooks/useStyles';

/** A filled button that shows a duration or a time. */
export default function ValueButton({ text, isSelected = false, style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      style={[styles.button, isSelected && styles.selectedButton, style]}
      {...touchableProps}
    >
      <FixedText variant="secondaryStrong" color={isSelected ? 'onAccent' : 'text'} align="center">
        {text}
      </FixedText>
    </Touchable>
  );
}

function createStyles({ colors, radius, touchTarget }) {
  return StyleSheet.create({
    button: {
      minHeight: touchTarget,
      justifyContent: 'center',
      paddingHorizontal: 13,
      borderRadius: radius.inset,
      backgroundColor: colors.inputBackground,
    },
    selectedButton: { backgroundColor: colors.accent },
  });
}
