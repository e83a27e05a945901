import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { MinorUnits } from '@/lib/domain/money/money';

type Props = { everydayAmount: MinorUnits };

/** Says what the projection omits, because rules alone overstate future balances. */
export function ChartCaption({ everydayAmount }: Props) {
  const { formatCompactMoney } = useFormatters();
  const amountText = everydayAmount < 0 ? `, ${formatCompactMoney(-everydayAmount)} a month` : '';
  return (
    <Text variant="caption" color="textMuted">
      {`Leaves out everyday spending${amountText}.`}
    </Text>
  );
}
