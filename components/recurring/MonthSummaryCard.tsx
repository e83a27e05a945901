import { Chip } from '@/components/ui/controls/Chip';
import { SummaryBar } from '@/components/ui/layout/SummaryBar';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openRuleEditor } from '@/hooks/ledger/ledgerNavigation';
import { formatCount } from '@/lib/domain/formatCount';
import { summarizeMonth, type MonthEntry } from '@/lib/domain/recurring/overview';

type Props = { entries: readonly MonthEntry[] };

export function MonthSummaryCard({ entries }: Props) {
  const { formatMoney } = useFormatters();
  const { bills, leftToPay, income, billCount, paidBillCount } = summarizeMonth(entries);
  const paidAmount = bills - leftToPay;
  const remainder = income - bills;
  const isIncomeExpected = entries.some(({ rule, isPaid }) => rule.kind === 'income' && !isPaid);
  return (
    <SummaryCard
      label="Left to pay"
      amount={leftToPay}
      action={
        <Chip
          label="New"
          accessibilityLabel="Add recurring"
          icon="add"
          isEmphasized
          onPress={() => openRuleEditor()}
        />
      }
      statistics={[
        {
          label: isIncomeExpected ? 'Expected pay' : 'Income',
          value: formatMoney(income),
          color: income > 0 ? 'positive' : 'text',
        },
        { label: 'Bills', value: formatMoney(bills) },
        {
          label: 'After bills',
          value: formatMoney(remainder),
          color: remainder < 0 ? 'negative' : 'text',
        },
      ]}
    >
      <SummaryBar
        ratio={bills > 0 ? paidAmount / bills : 0}
        tone="positive"
        leftCaption={billCount > 0 ? `${formatMoney(paidAmount)} paid` : 'No bills this month'}
        rightCaption={
          billCount > 0 ? `${paidBillCount} of ${formatCount(billCount, 'bill')}` : undefined
        }
      />
    </SummaryCard>
  );
}
