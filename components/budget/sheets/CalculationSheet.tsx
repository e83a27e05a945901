import { Calculation } from '@/components/ui/layout/Calculation';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { calculateGroupTargets } from '@/lib/domain/budget/groupTargets';
import { usesPercentages } from '@/lib/domain/ledger/settings';
import { negateAmount } from '@/lib/domain/money/money';
import { getBalanceColor } from '../getBalanceColor';

type Props = { budget: BudgetMonth };

function Footnote({ text }: { text: string }) {
  return (
    <Text variant="label" color="textMuted">
      {text}
    </Text>
  );
}

function ToAssignCalculation({ budget }: Props) {
  const { formatMoney, formatMonth } = useFormatters();
  const monthName = formatMonth(budget.month, 'long');
  const earlierTerms = [
    { label: 'Starting balances', amount: budget.budgetedStartingBalance },
    { label: 'Earlier income', amount: budget.earlierIncome },
    { label: 'Assigned earlier', amount: negateAmount(budget.assignedEarlier) },
  ].filter(({ amount }) => amount !== 0);
  return (
    <>
      <Calculation
        terms={[
          ...earlierTerms,
          { label: `Income in ${monthName}`, amount: budget.income },
          { label: `Assigned in ${monthName}`, amount: negateAmount(budget.totals.assigned) },
        ]}
        total={{
          label: 'To assign',
          amount: budget.toAssign,
          color: getBalanceColor(budget.toAssign),
        }}
      />
      {budget.assignedLater !== 0 && (
        <Footnote
          text={`The ${formatMoney(budget.assignedLater)} assigned in later months isn’t subtracted here.`}
        />
      )}
    </>
  );
}

function AvailableCalculation({ budget: { month, totals, uncategorized } }: Props) {
  const { formatMonth } = useFormatters();
  const monthName = formatMonth(month, 'long');
  return (
    <>
      <Calculation
        terms={[
          { label: 'Carried over', amount: totals.carriedOver },
          { label: `Assigned in ${monthName}`, amount: totals.assigned },
          { label: `Spent in ${monthName}`, amount: totals.activity },
        ]}
        total={{
          label: 'Total available',
          amount: totals.available,
          color: getBalanceColor(totals.available),
        }}
      />
      {uncategorized.transactionCount > 0 && (
        <Footnote text="Uncategorized spending counts here once you give it a category." />
      )}
    </>
  );
}

function TargetCalculation({ budget: { month, groups, income, expectedIncome } }: Props) {
  const { formatMoney, formatMonth } = useFormatters();
  const targets = calculateGroupTargets(groups, expectedIncome);
  const isIncomeExpected = expectedIncome !== income;
  const totalLabel = isIncomeExpected
    ? 'Expected income'
    : `Income in ${formatMonth(month, 'long')}`;
  return (
    <>
      <Calculation
        terms={groups.map(({ name, targetPercent }, index) => ({
          label: `${targetPercent ?? 0}% for ${name}`,
          amount: targets[index],
        }))}
        total={{ label: totalLabel, amount: expectedIncome }}
      />
      {isIncomeExpected && (
        <Footnote
          text={`That’s ${formatMoney(income)} received and ${formatMoney(expectedIncome - income)} of recurring income still to come.`}
        />
      )}
    </>
  );
}

export function CalculationSheet({ budget, onClose }: Props & { onClose: () => void }) {
  const { method } = useAppEnvironment().settings;
  return (
    <ModalSheet title="How it adds up" onClose={onClose}>
      {method === 'envelope' && <AvailableCalculation budget={budget} />}
      {usesPercentages(method) && <TargetCalculation budget={budget} />}
      <ToAssignCalculation budget={budget} />
    </ModalSheet>
  );
}
