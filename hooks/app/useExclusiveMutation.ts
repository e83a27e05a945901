import { useActionLock } from '@/hooks/ui/useActionLock';
import type { Dependencies } from '@/lib/services/dependencies';
import { useServiceMutation } from './useServiceMutation';

/** Like useServiceMutation, but `mutate` ignores a call while another is pending. */
export function useExclusiveMutation<Result, Input = void>(
  runService: (dependencies: Dependencies, input: Input) => Promise<Result>,
  errorMessage?: string,
) {
  const mutation = useServiceMutation(runService, errorMessage);
  const { acquireLock, releaseLock } = useActionLock();

  function mutate(input: Input, { onSuccess }: { onSuccess?: (result: Result) => void } = {}) {
    if (!acquireLock()) return;
    mutation.mutate(input, { onSuccess, onSettled: releaseLock });
  }

  return { mutate, isPending: mutation.isPending };
}
