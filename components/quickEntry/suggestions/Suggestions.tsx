import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { getPartIndex, isCategoryField } from '@/lib/domain/quickEntry/entryFields';
import type { DisplayOptions } from '../entryDisplay';
import { AccountChips } from './AccountChips';
import { CategoryChips } from './CategoryChips';
import { DateChips } from './DateChips';
import { PayeeChips } from './PayeeChips';
import { RemainderChip } from './RemainderChip';

type Props = { entry: EntryForm; options: DisplayOptions };

/** The chips for the active field. */
export function Suggestions({ entry, options }: Props) {
  const name = entry.activeFieldName;
  const partIndex = getPartIndex(name);
  if (name === 'memo') return null;
  if (name === 'date') return <DateChips entry={entry} />;
  if (isCategoryField(name)) return <CategoryChips entry={entry} name={name} options={options} />;
  if (partIndex !== undefined) return <RemainderChip entry={entry} partIndex={partIndex} />;
  if (name === 'account' || name === 'transferAccount') {
    return <AccountChips entry={entry} name={name} options={options} />;
  }
  // The most common edit is a change of category, so the editor opens with those chips.
  if (name === 'amountText' && entry.context.editedTransaction) {
    return <CategoryChips entry={entry} name="category" options={options} />;
  }
  return <PayeeChips entry={entry} />;
}
