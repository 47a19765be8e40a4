import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';

/** A card's title with `children` at its side. They wrap below it when space is short. */
export default function CardHeader({ title, children, style }) {
  const { splitRow } = useTheme();

  return (
    <View style={[splitRow, styles.header, style]}>
      <AppText variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 26, rowGap: 4 },
  title: { flexShrink: 1, maxWidth: '100%' },
});
