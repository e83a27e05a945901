import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { MinorUnits } from '@/lib/domain/money/money';

type Props = { everydayAmount: MinorUnits };

/** States what the projection includes, because rules alone overstate future balances. */
export function ChartCaption({ everydayAmount }: Props) {
  const { formatCompactMoney } = useFormatters();
  const amountText =
    everydayAmount < 0 ? ` of about ${formatCompactMoney(-everydayAmount)} a month` : '';
  return (
    <Text variant="caption" color="textMuted">
      {`The solid line counts recurring and planned transactions, not everyday spending${amountText}.`}
    </Text>
  );
}
