import type { ReactNode } from 'react';
import type { PressableProps, ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playHaptic } from '@/hooks/ui/haptics';

/** Spread onto one control of an item, so that a screen reader can move the item. */
export type ReorderProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress' | 'delayLongPress'
>;

type Props<Item> = {
  items: Item[];
  renderItem: (item: Item, reorderProps: ReorderProps) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The scroll view that follows a drag toward its edge. */
  scrollViewRef?: AnimatedRef<ScrollView>;
  /** Only a Sortable.Handle inside the item starts a drag. */
  hasHandle?: boolean;
  rowGap?: number;
};

const DRAG_DELAY_MS = 300;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}

/** A column whose items are reordered by dragging or through accessibility actions. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  scrollViewRef,
  hasHandle = false,
  rowGap = 0,
}: Props<Item>) {
  function getReorderProps(index: number): ReorderProps {
    const actions = MOVE_ACTIONS.filter(({ offset }) => items[index + offset] !== undefined);
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (action) onReorder(moveItem(items, index, index + action.offset));
      },
      // With a long-press handler, releasing a dragged item does not also press it.
      onLongPress: () => undefined,
      delayLongPress: DRAG_DELAY_MS,
    };
  }

  return (
    <Sortable.Grid
      data={items}
      renderItem={({ item, index }) => renderItem(item, getReorderProps(index))}
      rowGap={rowGap}
      customHandle={hasHandle}
      scrollableRef={scrollViewRef}
      dragActivationDelay={hasHandle ? 0 : DRAG_DELAY_MS}
      overDrag="none"
      activeItemScale={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      reorderTriggerOrigin="touch"
      onDragStart={() => playHaptic('drag')}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onReorder(data);
      }}
    />
  );
}
