import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import FixedText from './FixedText';

export default function Badge({ label, icon: Icon, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, style]}>
      {Icon && <Icon size={13} color={colors.link} />}
      <FixedText variant="caption" color="link" style={styles.label}>
        {label}
      </FixedText>
    </View>
  );
}

function createStyles({ colors, radius }) {
  return StyleSheet.create({
    badge: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 9,
      paddingVertical: 4,
      borderRadius: radius.control,
      backgroundColor: colors.accentBackground,
    },
    label: { flexShrink: 1 },
  });
}
