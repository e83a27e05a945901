import { getPartIndex, type AmountFieldName } from '@/lib/domain/quickEntry/entryFields';
import type { EntryState } from './useEntryState';

/** Returns the text and the sign of the total or of a part, with the functions that change them. */
export function getAmountBinding(
  { values, resolved, setField }: EntryState,
  name: AmountFieldName,
) {
  const partIndex = getPartIndex(name);
  const onChangeText = (text: string) => setField(name, text);
  if (partIndex === undefined) {
    return {
      text: values.amountText,
      isPositive: resolved.isInflow,
      onChangeText,
      onChangeSign: (isPositive: boolean) => setField('isInflow', isPositive),
    };
  }
  const { amountText, isReversed } = values.parts[partIndex];
  return {
    text: amountText,
    isPositive: resolved.isInflow !== isReversed,
    onChangeText,
    onChangeSign: (isPositive: boolean) =>
      setField(`parts.${partIndex}.isReversed`, isPositive !== resolved.isInflow),
  };
}
