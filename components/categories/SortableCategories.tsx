import { useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { SIZES } from '@/constants/layout';
import { useReorderCategories } from '@/hooks/categories/useCategoryMutations';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { Category } from '@/lib/domain/ledger/category';
import { SortableList, type ReorderProps } from './SortableList';

type Props<Item> = {
  groupId: string;
  categories: Item[];
  renderRow: (category: Item, reorderProps: ReorderProps) => ReactNode;
  scrollViewRef: AnimatedRef<ScrollView>;
};

/** The rows of one group, as the first child of a RowGroup. It saves their order after a drag. */
export function SortableCategories<Item extends Category>({
  groupId,
  categories,
  renderRow,
  scrollViewRef,
}: Props<Item>) {
  const styles = useStyles();
  const reorderMutation = useReorderCategories();
  // The list keeps a dragged order by itself, so a failed save remounts it.
  const [failureCount, setFailureCount] = useState(0);

  function saveOrder(orderedCategories: Item[]) {
    reorderMutation.mutate(
      { groupId, categoryIds: orderedCategories.map(({ id }) => id) },
      { onError: () => setFailureCount((count) => count + 1) },
    );
  }

  return (
    <View style={styles.list}>
      <SortableList
        key={failureCount}
        items={categories}
        scrollViewRef={scrollViewRef}
        onReorder={saveOrder}
        renderItem={(category, reorderProps) => (
          <View style={styles.row}>{renderRow(category, reorderProps)}</View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The card clips the first row's separator.
  list: { marginTop: -SIZES.border },
  row: { borderTopWidth: SIZES.border, borderColor: colors.border, backgroundColor: colors.card },
}));
