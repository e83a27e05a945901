import { StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { SortableCategories } from '@/components/categories/SortableCategories';
import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AssignmentEditor } from '@/hooks/budget/useAssignmentEditor';
import type { BudgetMonth, CategoryBudget, GroupBudget } from '@/lib/domain/budget/budgetMonth';
import { isListedInBudget, isOverspent } from '@/lib/domain/budget/categoryStatus';
import { CategoryBudgetRow } from './CategoryBudgetRow';
import { ChangeFigure, SpentFigure } from './RowFigures';

type Props = {
  group: GroupBudget;
  budget: BudgetMonth;
  editor: AssignmentEditor;
  scrollViewRef: AnimatedRef<ScrollView>;
  onCoverOverspending: (category: CategoryBudget) => void;
};

export function BudgetGroup({ group, budget, editor, scrollViewRef, onCoverOverspending }: Props) {
  const { formatMoney } = useFormatters();
  const categories = group.categories.filter(isListedInBudget);
  if (categories.length === 0) return null;
  const statusText = isOverspent(group) ? 'overspent' : 'available';
  return (
    <Section title={group.name} detail={`${formatMoney(group.available)} ${statusText}`}>
      <RowGroup>
        <SortableCategories
          groupId={group.id}
          categories={categories}
          scrollViewRef={scrollViewRef}
          renderRow={(category, reorderProps) => (
            <CategoryBudgetRow
              category={category}
              budget={budget}
              editor={editor}
              reorderProps={reorderProps}
              onCoverOverspending={() => onCoverOverspending(category)}
            />
          )}
        />
        {categories.length > 1 && (
          <View accessible style={styles.subtotal}>
            <View style={styles.line}>
              <Text variant="label" color="textSecondary" style={styles.assigned}>
                {`${formatMoney(group.assigned)} assigned`}
              </Text>
              <SpentFigure figures={group} />
            </View>
            <View style={styles.line}>
              <Text variant="caption" color="textMuted">
                Group total
              </Text>
              <ChangeFigure figures={group} month={budget.month} />
            </View>
          </View>
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  subtotal: { gap: 2, paddingHorizontal: SIZES.rowPaddingHorizontal, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  assigned: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
