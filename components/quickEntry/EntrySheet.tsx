import { useMemo } from 'react';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useEntryForm } from '@/hooks/quickEntry/useEntryForm';
import { getLocaleDateOrder } from '@/lib/domain/dates/dateOrder';
import type { EntryData } from '@/lib/domain/quickEntry/entryContext';
import { DeleteButton, RecurringChip } from './EditorActions';
import { getEntryNoun, listEntryOptions } from './entryDisplay';
import { EntryFooter } from './EntryFooter';
import { AmountField } from './fields/AmountField';
import { EntryFields } from './fields/EntryFields';
import { OpeningBalanceChoice } from './fields/OpeningBalanceChoice';
import { SavedConfirmation } from './SavedConfirmation';

type Props = { data: EntryData; accountId: string | undefined };

export function EntrySheet({ data, accountId }: Props) {
  const { today, locale } = useAppEnvironment();
  const { amountNotation } = useFormatters();
  const dateOrder = useMemo(() => getLocaleDateOrder(locale.languageTag), [locale.languageTag]);
  const options = useMemo(() => listEntryOptions(data), [data]);
  const entry = useEntryForm({ ...data, options, today, dateOrder, amountNotation }, accountId);
  const { editedTransaction } = data;
  const { resolved, savedInput } = entry;

  return (
    <Sheet
      title={`${editedTransaction ? 'Edit' : 'New'} ${getEntryNoun(resolved)}`}
      actions={editedTransaction && <DeleteButton transactionId={editedTransaction.id} />}
      footer={<EntryFooter entry={entry} options={options} />}
      hasUnsavedInput={entry.isDirty}
      isFullHeight
    >
      <AmountField entry={entry}>
        {editedTransaction ? (
          <RecurringChip entry={entry} ruleId={editedTransaction.recurringRuleId} />
        ) : (
          savedInput && <SavedConfirmation savedInput={savedInput} />
        )}
      </AmountField>
      <EntryFields entry={entry} />
      {editedTransaction && resolved.date <= resolved.account.openingDate && (
        <OpeningBalanceChoice entry={entry} storedTransaction={editedTransaction} />
      )}
    </Sheet>
  );
}
