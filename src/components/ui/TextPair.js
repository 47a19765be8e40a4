import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** A title over a secondary line. Fills the free width of a row. */
export default function TextPair({ title, detail }) {
  return (
    <View style={styles.pair}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flex: 1 } });
