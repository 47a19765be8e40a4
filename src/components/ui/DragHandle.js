import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

// Six dots in one path. The icon library draws six shapes, which is slow in a list of 100 rows.
const GRIP_PATH = 'M3 2h.01M9 2h.01M3 8h.01M9 8h.01M3 14h.01M9 14h.01';

/** The grip of a SortableList row. Screen readers get its gestures as accessibility actions. */
export default function DragHandle({ label, index, itemCount, onMove, onDelete }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { accessibility } = useServices();
  const actions = [
    index > 0 && { name: 'moveUp', label: 'Move up' },
    index < itemCount - 1 && { name: 'moveDown', label: 'Move down' },
    onDelete && { name: 'delete', label: 'Delete' },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'delete') {
      onDelete();
      return;
    }
    const toIndex = actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(toIndex);
    accessibility.announceMessage(`Moved to position ${toIndex + 1} of ${itemCount}`);
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={label}
        style={styles.handle}
        accessibilityActions={actions}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <Svg width={12} height={16}>
          <Path
            d={GRIP_PATH}
            stroke={colors.textSecondary}
            strokeWidth={3.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Sortable.Handle>
  );
}

function createStyles({ touchTarget }) {
  return StyleSheet.create({
    handle: {
      width: touchTarget,
      height: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
