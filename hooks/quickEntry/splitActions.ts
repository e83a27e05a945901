import { toTypedAmount } from '@/lib/domain/money/typedAmount';
import { createBlankPart } from '@/lib/domain/quickEntry/entryValues';
import { MIN_SPLIT_PART_COUNT } from '@/lib/domain/transactions/transactionInput';
import type { EntryState } from './useEntryState';

export function createSplitActions(state: EntryState) {
  const { values, resolved, context, setField, focusField } = state;

  function addPart() {
    const partIndex = values.parts.length;
    setField('parts', [...values.parts, createBlankPart()]);
    focusField(`parts.${partIndex}.category`);
  }

  /** With one part left, the transaction takes that part's category. */
  function removePart(partIndex: number) {
    const parts = values.parts.filter((_, index) => index !== partIndex);
    if (parts.length >= MIN_SPLIT_PART_COUNT) {
      setField('parts', parts);
      focusField(`parts.${parts.length - 1}.amountText`);
    } else {
      state.selectChoice('category', parts[0].category.selection ?? 'uncategorized');
      setField('parts', [createBlankPart(), createBlankPart()]);
      focusField('amountText');
    }
  }

  /** Changes the part's amount so that the parts total the transaction's. */
  function balancePart(partIndex: number) {
    const amount = resolved.partAmounts[partIndex] + resolved.remainder;
    if (amount === 0) return;
    const isPartInflow = amount > 0;
    const amountText = toTypedAmount(Math.abs(amount), context.amountNotation);
    setField(`parts.${partIndex}.amountText`, amountText);
    setField(`parts.${partIndex}.isReversed`, isPartInflow !== resolved.isInflow);
  }

  return { addPart, removePart, balancePart };
}
