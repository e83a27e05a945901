import { RowGroup } from '@/components/ui/layout/Card';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import type { ChoiceOption } from '@/lib/domain/quickEntry/entryContext';
import { ChoiceRow } from './ChoiceRow';
import { SplitPartRow } from './SplitPartRow';
import { SplitRemainder } from './SplitRemainder';
import { TextRow } from './TextRow';

type Props = { entry: EntryForm };

function findLabel(options: readonly ChoiceOption[], value: string | null): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

/** The card of fields under the amount. */
export function EntryFields({ entry }: Props) {
  const { formatRelativeDate } = useFormatters();
  const { options } = entry.context;
  const { categoryChoice, date, account, transferAccountId, isInflow } = entry.resolved;
  const [accountLabel, transferAccountLabel] = isInflow ? ['To', 'From'] : ['From', 'To'];
  return (
    <RowGroup>
      <TextRow
        entry={entry}
        name="payee"
        label="Payee"
        placeholder="Who was it?"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={entry.changePayee}
      />
      <ChoiceRow
        entry={entry}
        name="category"
        label="Category"
        placeholder={
          entry.activeFieldName === 'category' ? 'Name, transfer or split' : 'Start typing'
        }
        selectionLabel={
          categoryChoice === 'uncategorized'
            ? undefined
            : findLabel(options.category, categoryChoice)
        }
      />
      {categoryChoice === 'split' &&
        entry.values.parts.map((_, partIndex) => (
          <SplitPartRow key={partIndex} entry={entry} partIndex={partIndex} />
        ))}
      {categoryChoice === 'split' && <SplitRemainder entry={entry} />}
      <ChoiceRow entry={entry} name="date" label="Date" selectionLabel={formatRelativeDate(date)} />
      <ChoiceRow
        entry={entry}
        name="account"
        label={categoryChoice === 'transfer' ? accountLabel : 'Account'}
        selectionLabel={account.name}
      />
      {categoryChoice === 'transfer' && (
        <ChoiceRow
          entry={entry}
          name="transferAccount"
          label={transferAccountLabel}
          placeholder="Which account?"
          selectionLabel={findLabel(options.transferAccount, transferAccountId)}
        />
      )}
      <TextRow
        entry={entry}
        name="memo"
        label="Memo"
        placeholder="Optional"
        enterKeyHint="done"
        onChangeText={(text) => entry.setField('memo', text)}
        onSubmitEditing={entry.saveEntry}
      />
    </RowGroup>
  );
}
