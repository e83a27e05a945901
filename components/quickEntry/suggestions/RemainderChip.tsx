import { Chip } from '@/components/ui/controls/Chip';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { toTypedAmount } from '@/lib/domain/money/typedAmount';

type Props = { entry: EntryForm; partIndex: number };

/** Offers the amount of the part at `partIndex` that reduces the remainder to zero. */
export function RemainderChip({ entry, partIndex }: Props) {
  const { formatTypedMoney, amountNotation } = useFormatters();
  const { amount, partAmounts, remainder } = entry.resolved;
  const balancingAmount = partAmounts[partIndex] + remainder;
  const hasBlankPart = entry.values.parts.some(({ amountText }) => amountText === '');
  const isBlank = entry.values.parts[partIndex].amountText === '';
  if (!isBlank && hasBlankPart) return null; // The remainder belongs to a blank part.
  if (amount === 0 || remainder === 0 || balancingAmount === 0) return null;
  const amountText = formatTypedMoney(toTypedAmount(Math.abs(balancingAmount), amountNotation));
  return (
    <Chip
      label={`Use the rest, ${amountText}`}
      isEmphasized={isBlank}
      onPress={() => entry.balancePart(partIndex)}
    />
  );
}
