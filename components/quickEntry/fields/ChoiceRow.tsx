import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useEntryInput } from '@/hooks/quickEntry/useEntryInput';
import { ChoiceInput } from './ChoiceInput';
import { FieldRow } from './FieldRow';

type Props = {
  entry: EntryForm;
  name: 'category' | 'date' | 'account' | 'transferAccount';
  label: string;
  selectionLabel: string | undefined;
  placeholder?: string;
};

export function ChoiceRow({ entry, name, label, selectionLabel, placeholder }: Props) {
  const { inputProps, ...rowProps } = useEntryInput(entry, name);
  return (
    <FieldRow label={label} onPressLabel={() => entry.focusField(name)} {...rowProps}>
      <ChoiceInput
        {...inputProps}
        label={label}
        selectionLabel={selectionLabel}
        placeholder={placeholder}
        choice={entry.values[name]}
        onChangeChoice={(choice) => entry.setField(name, choice)}
      />
    </FieldRow>
  );
}
