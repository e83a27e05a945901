import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { formatCount } from '@/lib/domain/formatCount';
import { summarizeMonth, type MonthEntry } from '@/lib/domain/recurring/overview';
import { openRuleSheet } from './ruleDisplay';

type Props = { entries: readonly MonthEntry[] };

export function MonthSummaryCard({ entries }: Props) {
  const { formatMoney } = useFormatters();
  const { bills, leftToPay, income, billCount, paidBillCount } = summarizeMonth(entries);
  const paidAmount = bills - leftToPay;
  const remainder = income - bills;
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
          onPress={() => openRuleSheet()}
        />
      }
      statistics={[
        { label: 'Income', value: formatMoney(income), color: income > 0 ? 'positive' : 'text' },
        { label: 'Bills', value: formatMoney(bills) },
        {
          label: 'After bills',
          value: formatMoney(remainder),
          color: remainder < 0 ? 'negative' : 'text',
        },
      ]}
    >
      <View style={styles.progress}>
        <ProgressBar ratio={bills > 0 ? paidAmount / bills : 0} tone="positive" isLarge />
        <Text variant="label" color="textMuted">
          {billCount === 0
            ? 'No bills this month'
            : `${paidBillCount} of ${formatCount(billCount, 'bill')} paid · ${formatMoney(paidAmount)}`}
        </Text>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
