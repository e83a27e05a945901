import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { requestPremium } from '@/hooks/premium/requestPremium';
import { playHaptic } from '@/hooks/ui/haptics';
import { useActionLock } from '@/hooks/ui/useActionLock';
import type { CategoryInput } from '@/lib/domain/categories/categoryInput';
import { saveCategory } from '@/lib/services/categories/saveCategory';

/**
 * The returned function resolves to the category's id, or to undefined when nothing was saved. At
 * the free limit it opens Premium and retries after a purchase. A concurrent call is ignored.
 */
export function useSaveCategory() {
  const { mutateAsync } = useServiceMutation(saveCategory);
  const { acquireLock, releaseLock } = useActionLock();

  async function saveWithinLimit(input: CategoryInput) {
    const result = await mutateAsync(input);
    if (result.status === 'saved') return result;
    const isPremium = await requestPremium({ kind: 'categoryLimit', categoryName: input.name });
    return isPremium ? mutateAsync(input) : result;
  }

  return async function submitCategory(input: CategoryInput): Promise<string | undefined> {
    if (!acquireLock()) return undefined;
    // useServiceMutation has already reported a rejection in a toast.
    const result = await saveWithinLimit(input).catch(() => undefined);
    releaseLock();
    if (result?.status !== 'saved') return undefined;
    playHaptic('save');
    return result.categoryId;
  };
}
