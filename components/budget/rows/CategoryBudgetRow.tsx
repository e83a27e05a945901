import { router } from 'expo-router';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReorderProps } from '@/components/categories/SortableList';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { IconTile } from '@/components/ui/layout/Tiles';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useBudgetStore } from '@/hooks/budget/budgetStore';
import type { AssignmentEditor } from '@/hooks/budget/useAssignmentEditor';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { BudgetMonth, CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import { getSpendingProgress } from '@/lib/domain/budget/categoryStatus';
import { AssignedButton, AssignedInput } from './AssignedField';
import { CategoryStatusLine } from './CategoryStatusLine';
import { AvailableFigure, ChangeFigure, SpentFigure } from './RowFigures';
import { useRevealedRow } from './useRevealedRow';

type Props = {
  category: CategoryBudget;
  budget: BudgetMonth;
  editor: AssignmentEditor;
  reorderProps: ReorderProps;
  onCoverOverspending: () => void;
};

/** In a narrower window the figures also use the space under the icon. */
const MIN_INDENTED_WINDOW_WIDTH = 375;

export function CategoryBudgetRow({
  category,
  budget,
  editor,
  reorderProps,
  onCoverOverspending,
}: Props) {
  const styles = useStyles();
  const isIndented = useWindowDimensions().width >= MIN_INDENTED_WINDOW_WIDTH;
  const { id: categoryId, name, icon } = category;
  const isEdited = useBudgetStore(({ draft }) => draft?.categoryId === categoryId);
  const revealedRef = useRevealedRow(isEdited, budget);
  // With large text the row is taller than the space above the keypad.
  const revealsOnlyFigures = useHasLargeText();

  return (
    <View ref={revealsOnlyFigures ? undefined : revealedRef} collapsable={false} style={styles.row}>
      {/* It lies behind the content, because a pressable cannot contain the row's other buttons. */}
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
      <View accessible style={styles.header}>
        <IconTile icon={getCategoryIconName(icon)} />
        <View style={styles.headerColumn}>
          <View style={styles.titleLine}>
            <Text variant="row" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <AvailableFigure figures={category} />
          </View>
          <ProgressBar {...getSpendingProgress(category)} />
        </View>
      </View>
      <View style={[styles.details, isIndented && styles.indentedDetails]}>
        <View
          ref={revealsOnlyFigures ? revealedRef : undefined}
          collapsable={false}
          style={styles.figureLine}
        >
          {isEdited ? (
            <AssignedInput
              category={category}
              onSubmit={() => editor.editCategoryAfter(categoryId)}
            />
          ) : (
            <AssignedButton category={category} onPress={() => editor.editCategory(categoryId)} />
          )}
          <View style={styles.spent}>
            <SpentFigure figures={category} />
          </View>
        </View>
        <View style={styles.change}>
          <ChangeFigure figures={category} month={budget.month} />
        </View>
        <CategoryStatusLine category={category} onCoverOverspending={onCoverOverspending} />
      </View>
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
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  headerColumn: { flex: 1, gap: SPACING.sm, paddingTop: 2, paddingBottom: 6 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  name: { flexShrink: 1, marginRight: 'auto' },
  details: { pointerEvents: 'box-none' },
  indentedDetails: { marginLeft: SIZES.iconTile + SPACING.md },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  spent: { flexShrink: 1, marginLeft: 'auto', paddingVertical: SPACING.sm, pointerEvents: 'none' },
  // It overlaps the blank edge of the assigned button's touch target.
  change: {
    minHeight: SPACING.sm,
    marginTop: -SPACING.sm,
    paddingBottom: 2,
    pointerEvents: 'none',
  },
}));
