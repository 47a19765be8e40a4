import { Keyboard } from 'react-native';
import Sortable from 'react-native-sortables';

/**
 * A column of rows that are reordered by their DragHandle. `scrollViewRef` is the animated ref of
 * the enclosing scroll view, which scrolls during a drag. Calls `onMove(id, toIndex)`.
 */
export default function SortableList({ ids, renderItem, rowGap = 0, scrollViewRef, onMove }) {
  function handleDragEnd({ key, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onMove(key, toIndex);
  }

  return (
    <Sortable.Grid
      customHandle
      columns={1}
      data={ids}
      renderItem={renderItem}
      rowGap={rowGap}
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      autoScrollActivationOffset={120}
      dragActivationDelay={0}
      // With the default, a finger that is already moving cancels the drag.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      activeItemShadowOpacity={0.15}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => Keyboard.dismiss()}
      onDragEnd={handleDragEnd}
    />
  );
}
