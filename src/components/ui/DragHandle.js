import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useServices } from '../../hooks/useAppContext';
import IconCircle from './IconCircle';
import { GripIcon } from './icons';

/** The grip of a SortableList row. Screen readers get its gestures as accessibility actions. */
export default function DragHandle({ label, index, itemCount, onMove, onDelete }) {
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
        accessibilityActions={actions}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <IconCircle icon={GripIcon} variant="quiet" iconSize={20} />
      </View>
    </Sortable.Handle>
  );
}
