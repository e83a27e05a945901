import type { EntryContext } from '@/lib/domain/quickEntry/entryContext';
import { getPartIndex, type EntryFieldName } from '@/lib/domain/quickEntry/entryFields';
import { createSplitActions } from './splitActions';
import { useEntryState } from './useEntryState';
import { usePayeeActions } from './usePayeeActions';
import { useSaveEntry } from './useSaveEntry';

export type EntryForm = ReturnType<typeof useEntryForm>;

/** The state and the actions of Quick Entry and of the transaction editor. */
export function useEntryForm(context: EntryContext, accountId: string | undefined) {
  const state = useEntryState(context, accountId);
  const payeeActions = usePayeeActions(state);
  const splitActions = createSplitActions(state);
  const saveActions = useSaveEntry(state);

  /** The Next key: accepts the highlighted suggestion of `name` and moves on. */
  function completeField(name: EntryFieldName) {
    const partIndex = getPartIndex(name);
    const isBlankPartAmount = partIndex !== undefined && state.form.getValues(name) === '';
    if (isBlankPartAmount) splitActions.balancePart(partIndex);
    if (name === 'payee') void payeeActions.completePayee();
    state.focusFieldAfter(name);
  }

  return { ...state, ...payeeActions, ...splitActions, ...saveActions, completeField };
}
