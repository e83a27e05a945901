import { Calculation, type CalculationTerm } from '@/components/ui/layout/Calculation';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import {
  SAFE_TO_SPEND_DAY_COUNT,
  type AccountSurplus,
  type SafeToSpend,
} from '@/lib/domain/forecast/safeToSpend';
import { negateAmount, sumField } from '@/lib/domain/money/money';

type Props = { safeToSpend: SafeToSpend; onClose: () => void };

type AccountCalculationProps = { surplus: AccountSurplus; total: CalculationTerm };

function AccountCalculation({ surplus, total }: AccountCalculationProps) {
  const { formatDate } = useFormatters();
  const { account, inflow, outflow, lowest } = surplus;
  const dateText = formatDate(lowest.date);
  return (
    <>
      <Calculation
        terms={[
          { label: 'Balance today', amount: account.balance },
          { label: `Coming in by ${dateText}`, amount: inflow },
          { label: `Going out by ${dateText}`, amount: outflow },
        ]}
        total={{ label: 'Lowest balance', amount: lowest.balance }}
      />
      <Calculation
        terms={[
          { label: 'Lowest balance', amount: lowest.balance },
          {
            label: account.minThreshold === null ? 'No minimum set' : 'Your minimum',
            amount: negateAmount(account.minThreshold ?? 0),
          },
        ]}
        total={total}
      />
    </>
  );
}

export function SafeToSpendSheet({ safeToSpend: { amount, surpluses }, onClose }: Props) {
  const isSingleAccount = surpluses.length === 1;
  const totalSurplus = sumField(surpluses, 'surplus');
  const total: CalculationTerm =
    totalSurplus < 0
      ? { label: 'Nothing to spare', amount: totalSurplus, color: 'negative' }
      : { label: 'Safe to spend', amount, color: 'positive' };
  const subject = isSingleAccount ? surpluses[0].account.name : 'each account';
  return (
    <ModalSheet title="Safe to spend" onClose={onClose}>
      <Text color="textSecondary">
        {`The lowest that ${subject} gets in the next ${SAFE_TO_SPEND_DAY_COUNT} days, less its minimum balance.`}
      </Text>
      {isSingleAccount ? (
        <AccountCalculation surplus={surpluses[0]} total={total} />
      ) : (
        <Calculation
          terms={surpluses.map(({ account, surplus }) => ({
            label: account.name,
            amount: surplus,
            color: surplus < 0 ? 'negative' : 'text',
          }))}
          total={total}
        />
      )}
      <Text variant="label" color="textMuted">
        Recurring and planned transactions are already counted. Groceries and other everyday
        spending come out of what’s left. Credit cards aren’t included.
      </Text>
    </ModalSheet>
  );
}
