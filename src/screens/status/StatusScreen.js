import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState, ScreenScrollView } from '../../components/ui';
import { useStyles } from '../../hooks/useStyles';

/** A full-screen message that needs neither the stores nor navigation. */
export default function StatusScreen({ title, message, actionLabel, onAction }) {
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <ScreenScrollView>
        <EmptyState title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

function createStyles({ colors }) {
  return StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
}
