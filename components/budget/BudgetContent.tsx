import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { NoCategoriesState } from '@/components/categories/NoCategoriesState';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { ADD_BUTTON_CLEARANCE } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AssignmentEditor } from '@/hooks/budget/useAssignmentEditor';
import type { CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import type { BudgetOverview } from '@/lib/domain/budget/budgetOverview';
import { isListedInBudget } from '@/lib/domain/budget/categoryStatus';
import { suggestCoveringMove } from '@/lib/domain/budget/moneyMove';
import { BudgetShortcuts } from './BudgetShortcuts';
import { BudgetGroup } from './rows/BudgetGroup';
import { UncategorizedRow } from './rows/UncategorizedRow';
import type { BudgetOverlay } from './sheets/BudgetOverlays';
import { BudgetNotices } from './summary/BudgetNotices';
import { BudgetSummary } from './summary/BudgetSummary';

type Props = {
  overview: BudgetOverview;
  editor: AssignmentEditor;
  onOpenOverlay: (overlay: BudgetOverlay) => void;
};

export function BudgetContent({ overview, editor, onOpenOverlay }: Props) {
  const { formatMoney } = useFormatters();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const { budget, accounts } = overview;
  const { month, budgetedStartingBalance } = budget;

  function coverOverspending(category: CategoryBudget) {
    onOpenOverlay({ name: 'moveMoney', coveringMove: suggestCoveringMove(budget, category) });
  }

  if (!budget.categories.some(isListedInBudget))
    return (
      <ContentScrollView ref={scrollViewRef} bottomPadding={ADD_BUTTON_CLEARANCE}>
        <UncategorizedRow budget={budget} />
        <NoCategoriesState hasArchivedCategories={budget.categories.length > 0} />
      </ContentScrollView>
    );
  return (
    <ContentScrollView ref={scrollViewRef} bottomPadding={ADD_BUTTON_CLEARANCE}>
      <BudgetSummary
        budget={budget}
        onShowCalculation={() => onOpenOverlay({ name: 'calculation' })}
        onAutoAssign={() => onOpenOverlay({ name: 'autoAssign' })}
      />
      <BudgetShortcuts month={month} onMoveMoney={() => onOpenOverlay({ name: 'moveMoney' })} />
      <BudgetNotices overview={overview} onOpenOverlay={onOpenOverlay} />
      <UncategorizedRow budget={budget} />
      {budget.groups.map((group) => (
        <BudgetGroup
          key={group.id}
          group={group}
          budget={budget}
          editor={editor}
          scrollViewRef={scrollViewRef}
          onCoverOverspending={coverOverspending}
        />
      ))}
      {accounts.length > 0 && (
        <RowGroup>
          <Row
            icon="wallet-outline"
            title={
              budgetedStartingBalance === 0 ? 'Budget your starting balances' : 'Starting balances'
            }
            subtitle={`${budgetedStartingBalance === 0 ? 'Not' : formatMoney(budgetedStartingBalance)} counted in “To assign”`}
            hasChevron
            onPress={() => onOpenOverlay({ name: 'startingBalances' })}
          />
        </RowGroup>
      )}
    </ContentScrollView>
  );
}
