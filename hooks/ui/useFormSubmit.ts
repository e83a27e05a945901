import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { playHaptic } from './haptics';
import { useActionLock } from './useActionLock';

/**
 * Returns the function that validates `form` and saves it through `mutation`. A call while a
 * save is in progress is ignored. A failed save leaves the form's values as they are.
 */
export function useFormSubmit<Values extends FieldValues, Input, Result>(
  form: UseFormReturn<Values, unknown, Input>,
  mutation: Pick<UseMutationResult<Result, Error, NoInfer<Input>>, 'mutate'>,
  onSaved: (result: Result, input: Input) => void,
): () => void {
  const { acquireLock, releaseLock } = useActionLock();

  function saveInput(input: Input) {
    mutation.mutate(input, {
      onSuccess: (result) => {
        playHaptic('save');
        onSaved(result, input);
      },
      onSettled: releaseLock,
    });
  }

  return function submitForm() {
    if (!acquireLock()) return;
    void form.handleSubmit(saveInput, releaseLock)();
  };
}
