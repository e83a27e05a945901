import { router } from 'expo-router';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { useConfirmCategorization } from '@/hooks/transactions/useCategorizeTransactions';
import { closeScreen } from '@/hooks/ui/navigation';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { toCategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import type { TransactionInput } from '@/lib/domain/transactions/transactionInput';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import type { EntryState } from './useEntryState';

export function useSaveEntry(state: EntryState) {
  const { form, isDirty, acceptTypedChoices } = state;
  const { editedTransaction } = state.context;
  const mutation = useServiceMutation(saveTransaction);
  const confirmCategorization = useConfirmCategorization();

  function startNextEntry() {
    form.reset(undefined, { keepFieldsRef: true });
    state.focusField('amountText');
  }

  function closeEditor(transactionId: string, { categoryChoice }: TransactionInput) {
    closeScreen();
    if (editedTransaction && categoryChoice !== toCategoryChoice(editedTransaction)) {
      void confirmCategorization({ transactionIds: [transactionId], categoryChoice }, 'Saved.');
    }
  }

  const submitEntry = useFormSubmit(
    form,
    mutation,
    editedTransaction ? closeEditor : startNextEntry,
  );
  const submitAndOpenRule = useFormSubmit(form, mutation, (transactionId) =>
    router.replace({ pathname: '/rule', params: { transactionId } }),
  );

  function submitOnce(submitForm: () => void) {
    // A save can finish between the two taps of a double tap.
    const isAlreadySaved = mutation.isSuccess && (editedTransaction !== undefined || !isDirty);
    if (isAlreadySaved) return;
    acceptTypedChoices();
    submitForm();
  }

  return {
    saveEntry: () => submitOnce(submitEntry),
    /** Saves first, because the rule form starts from the stored transaction. */
    makeRecurring: () => submitOnce(submitAndOpenRule),
    submittedAt: mutation.submittedAt,
    savedInput: mutation.isSuccess ? mutation.variables : undefined,
  };
}
