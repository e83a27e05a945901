import { Fragment } from 'react';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { usePayeeSuggestions } from '@/hooks/quickEntry/useEntryQueries';
import { findPayeeCompletion, type KnownPayee } from '@/lib/domain/quickEntry/knownPayee';
import { SuggestionHint } from './SuggestionHint';

type Props = { entry: EntryForm };

/** The payees that match the payee field while it is active, and the frequent ones before that. */
export function PayeeChips({ entry }: Props) {
  const { values, context } = entry;
  const isPayeeActive = entry.activeFieldName === 'payee';
  const isTyping = isPayeeActive && values.payee !== context.editedTransaction?.payee;
  const text = isTyping ? values.payee : '';
  const { data: payees } = usePayeeSuggestions(text);

  function choosePayee(knownPayee: KnownPayee) {
    entry.choosePayee(knownPayee);
    entry.focusField(isPayeeActive ? 'category' : 'amountText');
  }

  function getPayeeIcon({ categoryChoice }: KnownPayee) {
    return categoryChoice ? getCategoryDisplay(categoryChoice, context.categories).icon : undefined;
  }

  if (!payees) return null;
  if (payees.length === 0) {
    return <SuggestionHint text={text === '' ? 'Payees you use will appear here.' : 'New payee'} />;
  }
  const completion = findPayeeCompletion(payees, text);
  const highlightedKey = (completion ?? values.knownPayee)?.payeeKey;
  return payees.map((knownPayee) => (
    <Fragment key={knownPayee.payeeKey}>
      <Chip
        label={knownPayee.payee}
        icon={getPayeeIcon(knownPayee)}
        isSelected={knownPayee.payeeKey === highlightedKey}
        onPress={() => choosePayee(knownPayee)}
      />
      {knownPayee === completion && completion.payee.length > text.length && (
        <Chip label={`Keep “${text}”`} onPress={() => entry.focusField('category')} />
      )}
    </Fragment>
  ));
}
