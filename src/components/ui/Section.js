import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';

/** Content under a small bold label, with an optional `detail` at the label's side. */
export default function Section({ title, detail, children }) {
  const { splitRow } = useTheme();

  return (
    <View style={styles.section}>
      <View style={[splitRow, styles.labelRow]}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  labelRow: { paddingHorizontal: 2 },
  title: { flexShrink: 1 },
});
