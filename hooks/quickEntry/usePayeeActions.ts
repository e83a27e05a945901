import {
  findExactPayee,
  findPayeeCompletion,
  type KnownPayee,
} from '@/lib/domain/quickEntry/knownPayee';
import { useFetchPayeeSuggestions } from './useEntryQueries';
import type { EntryState } from './useEntryState';

export function usePayeeActions({ form, context, setField }: EntryState) {
  const fetchPayeeSuggestions = useFetchPayeeSuggestions();

  /** Resolves to no payees when the field changed during the query. */
  async function findCurrentPayees(text: string) {
    const payees = await fetchPayeeSuggestions(text);
    return form.getValues('payee') === text ? payees : [];
  }

  function choosePayee(knownPayee: KnownPayee) {
    setField('payee', knownPayee.payee);
    setField('knownPayee', knownPayee);
  }

  async function changePayee(text: string) {
    setField('payee', text);
    setField('knownPayee', null);
    const exactPayee = findExactPayee(await findCurrentPayees(text), text);
    if (exactPayee) setField('knownPayee', exactPayee);
  }

  async function completePayee() {
    const text = form.getValues('payee');
    if (text === context.editedTransaction?.payee) return;
    const completion = findPayeeCompletion(await findCurrentPayees(text), text);
    if (completion) choosePayee(completion);
  }

  return { choosePayee, changePayee, completePayee };
}
