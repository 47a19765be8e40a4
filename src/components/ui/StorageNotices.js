import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useStorageStatusStore } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import Notice from './Notice';

export default function StorageNotices() {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const hasWriteError = useStorageStatusStore((state) => state.hasWriteError);
  const hasCorruptValue = useStorageStatusStore((state) => state.hasCorruptValue);
  const acknowledgeCorruptValue = useStorageStatusStore((state) => state.acknowledgeCorruptValue);
  if (!isFocused || (!hasWriteError && !hasCorruptValue)) return null;

  return (
    <View style={styles.notices}>
      {hasWriteError && (
        <Notice
          isPinned
          message="Your changes aren’t saved yet. Your phone may be out of space. Tidestep keeps trying."
        />
      )}
      {hasCorruptValue && (
        <Notice
          isPinned
          message="Some saved data couldn’t be read. Tidestep kept a copy of it and loaded the rest."
          onDismiss={acknowledgeCorruptValue}
        />
      )}
    </View>
  );
}

function createStyles({ column, spacing }) {
  return StyleSheet.create({
    notices: { ...column, gap: 8, paddingHorizontal: spacing.page, paddingVertical: 6 },
  });
}
