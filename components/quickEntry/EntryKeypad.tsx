import { AmountKeypad } from '@/components/ui/controls/AmountKeypad';
import { getAmountBinding } from '@/hooks/quickEntry/amountBinding';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { getPartIndex, type AmountFieldName } from '@/lib/domain/quickEntry/entryFields';

type Props = { entry: EntryForm };

/** Edits the amount of the active split part, or else the total. */
export function EntryKeypad({ entry }: Props) {
  const partIndex = getPartIndex(entry.activeFieldName);
  const name: AmountFieldName =
    partIndex === undefined ? 'amountText' : `parts.${partIndex}.amountText`;
  const amount = getAmountBinding(entry, name);

  function changeText(text: string) {
    amount.onChangeText(text);
    entry.focusField(name);
  }

  function toggleSign() {
    amount.onChangeSign(!amount.isPositive);
    entry.focusField(name);
  }

  return (
    <AmountKeypad
      text={amount.text}
      onChangeText={changeText}
      onToggleSign={toggleSign}
      onNext={() => entry.completeField(entry.activeFieldName)}
      onSubmit={entry.saveEntry}
      submitLabel="Save"
    />
  );
}
