import type { ReactNode } from 'react';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useRuntime } from '../runtime/RuntimeContext';

interface SortableListProps<Item> {
  items: Item[];
  /** Each row must contain a `Sortable.Handle`. */
  renderItem: SortableGridRenderItem<Item>;
  onReorder: (items: Item[]) => void;
}

export function SortableList<Item>({
  items,
  renderItem,
  onReorder,
}: SortableListProps<Item>): ReactNode {
  const { system } = useRuntime().device;
  return (
    <Sortable.Grid
      customHandle
      columns={1}
      rowGap={8}
      activeItemScale={1.03}
      overDrag="vertical"
      data={items}
      renderItem={renderItem}
      onDragStart={() => system.playHaptic()}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}
