import { useRef } from 'react';
import type { Dependencies } from '@/lib/services/dependencies';
import { useServiceMutation } from './useServiceMutation';

/**
 * Like useServiceMutation, but `mutate` ignores a call while another is pending. The second tap of
 * a double tap can arrive before `isPending` has disabled the button.
 */
export function useExclusiveMutation<Result, Input = void>(
  runService: (dependencies: Dependencies, input: Input) => Promise<Result>,
  errorMessage?: string,
) {
  const mutation = useServiceMutation(runService, errorMessage);
  const isPendingRef = useRef(false);

  function mutate(input: Input, { onSuccess }: { onSuccess?: (result: Result) => void } = {}) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutation.mutate(input, {
      onSuccess,
      onSettled: () => {
        isPendingRef.current = false;
      },
    });
  }

  return { mutate, isPending: mutation.isPending };
}
