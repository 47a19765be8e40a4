import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

export default function Spinner({ label }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={colors.link}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 24 } });
