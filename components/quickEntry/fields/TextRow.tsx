import type { TextInputProps } from '@/components/ui/fields/TextInput';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useEntryInput } from '@/hooks/quickEntry/useEntryInput';
import { FieldRow } from './FieldRow';
import { RowInput } from './RowInput';

type Props = TextInputProps & { entry: EntryForm; name: 'payee' | 'memo'; label: string };

export function TextRow({ entry, name, label, ...textProps }: Props) {
  const { inputProps, ...rowProps } = useEntryInput(entry, name);
  return (
    <FieldRow label={label} onPressLabel={() => entry.focusField(name)} {...rowProps}>
      <RowInput {...inputProps} {...textProps} aria-label={label} value={entry.values[name]} />
    </FieldRow>
  );
}
