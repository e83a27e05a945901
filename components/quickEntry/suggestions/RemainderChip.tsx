import { Chip } from '@/components/ui/controls/Chip';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { toTypedAmount } from '@/lib/domain/money/typedAmount';

type Props = { entry: EntryForm; partIndex: number };

/** Offers the amount that makes the parts total the transaction's. */
export function RemainderChip({ entry, partIndex }: Props) {
  const { formatTypedMoney, amountNotation } = useFormatters();
  const { amount, partAmounts, remainder } = entry.resolved;
  const balancingAmount = partAmounts[partIndex] + remainder;
  const blankStates = entry.values.parts.map(({ amountText }) => amountText === '');
  const isBlank = blankStates[partIndex];
  if (!isBlank && blankStates.includes(true)) return null; // The rest belongs to a blank part.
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
