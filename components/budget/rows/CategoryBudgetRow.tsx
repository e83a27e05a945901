import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ReorderProps } from '@/components/categories/SortableList';
import { SIZES, SPACING } from '@/constants/layout';
import { useBudgetStore } from '@/hooks/budget/budgetStore';
import type { AssignmentEditor } from '@/hooks/budget/useAssignmentEditor';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { BudgetMonth, CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import { CategoryRowContent } from './CategoryRowContent';
import { useRevealedRow } from './useRevealedRow';

type Props = {
  category: CategoryBudget;
  budget: BudgetMonth;
  editor: AssignmentEditor;
  reorderProps: ReorderProps;
  onCoverOverspending: () => void;
};

export function CategoryBudgetRow({
  category,
  budget,
  editor,
  reorderProps,
  onCoverOverspending,
}: Props) {
  const styles = useStyles();
  const { id: categoryId, name } = category;
  const isEdited = useBudgetStore(({ draft }) => draft?.categoryId === categoryId);
  const revealedRef = useRevealedRow(isEdited, budget);
  // With large text the row is taller than the space above the keypad.
  const revealsOnlyFigures = useHasLargeText();
  const editCategory = useStableCallback(() => editor.editCategory(categoryId));
  const editNextCategory = useStableCallback(() => editor.editCategoryAfter(categoryId));
  const coverOverspending = useStableCallback(onCoverOverspending);

  return (
    <View ref={revealsOnlyFigures ? undefined : revealedRef} collapsable={false} style={styles.row}>
      {/* Rendered behind the content, because a pressable cannot contain the row's other buttons. */}
      <Pressable
        role="button"
        aria-label={`${name} details`}
        onPress={() =>
          router.navigate({
            pathname: '/category-detail',
            params: { categoryId, month: budget.month },
          })
        }
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        {...reorderProps}
      />
      <CategoryRowContent
        category={category}
        month={budget.month}
        isEdited={isEdited}
        figureLineRef={revealsOnlyFigures ? revealedRef : undefined}
        onEdit={editCategory}
        onSubmit={editNextCategory}
        onCoverOverspending={coverOverspending}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SIZES.rowPaddingHorizontal,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
}));
