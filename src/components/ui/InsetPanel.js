import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';

export default function InsetPanel({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.panel, style]} {...viewProps} />;
}

function createStyles({ colors, radius }) {
  return StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 10,
      borderRadius: radius.inset,
      backgroundColor: colors.inputBackground,
    },
  });
}
