import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import Touchable from './Touchable';

/** An outlined row with a radio mark before `children`. */
export default function RadioOption({ label, isSelected, children, style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption, style]}
      {...touchableProps}
    >
      <View style={[styles.mark, isSelected && styles.selectedMark]} />
      {children}
    </Touchable>
  );
}

function createStyles({ colors, radius, row }) {
  return StyleSheet.create({
    option: {
      ...row,
      minHeight: 62,
      gap: 12,
      paddingHorizontal: 12,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    selectedOption: { borderColor: colors.link, backgroundColor: colors.accentBackground },
    mark: {
      width: 22,
      height: 22,
      borderWidth: 2,
      borderColor: colors.textSecondary,
      borderRadius: radius.round,
    },
    selectedMark: { borderWidth: 7, borderColor: colors.link },
  });
}
