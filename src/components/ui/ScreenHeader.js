import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import FixedText from './FixedText';
import IconButton from './IconButton';
import { ArrowLeftIcon } from './icons';

/** A centered title between two optional controls. `onBack` puts a back arrow on the left. */
export default function ScreenHeader({ title, titleStyle, onBack, left, right }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.leftSlot}>
        {onBack ? <IconButton label="Back" icon={ArrowLeftIcon} onPress={onBack} /> : left}
      </View>
      <FixedText
        role="heading"
        variant="screenTitle"
        align="center"
        numberOfLines={1}
        style={[styles.title, titleStyle]}
      >
        {title}
      </FixedText>
      <View style={styles.rightSlot}>{right}</View>
    </View>
  );
}

function createStyles({ column }) {
  const slot = { flexGrow: 1, flexBasis: 0, minWidth: 68 };
  return StyleSheet.create({
    header: {
      ...column,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 12,
    },
    leftSlot: { ...slot, alignItems: 'flex-start' },
    rightSlot: { ...slot, alignItems: 'flex-end' },
    title: { flexShrink: 1, paddingHorizontal: 2 },
  });
}
