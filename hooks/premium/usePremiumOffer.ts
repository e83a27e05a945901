import { useState } from 'react';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { playHaptic } from '@/hooks/ui/haptics';
import { useActionLock } from '@/hooks/ui/useActionLock';
import type { RestoreResult } from '@/lib/domain/premium/billingResults';
import { purchasePremium, restorePremium } from '@/lib/services/premium/purchasePremium';

const SAVE_ERROR_MESSAGE =
  'Premium couldn’t be saved on this phone. If you paid, tap Restore purchase.';

export function usePremiumOffer() {
  const { data: price } = useServiceQuery(['premiumPrice'], ({ billing }) => billing.getPrice());
  const purchaseMutation = useServiceMutation<RestoreResult>(purchasePremium, SAVE_ERROR_MESSAGE);
  const restoreMutation = useServiceMutation(restorePremium, SAVE_ERROR_MESSAGE);
  const [latestResult, setLatestResult] = useState<RestoreResult>();
  const { acquireLock, releaseLock } = useActionLock();

  function startRequest(mutation: typeof restoreMutation) {
    if (!acquireLock()) return;
    mutation.mutate(undefined, {
      onSettled: (result) => {
        releaseLock();
        setLatestResult(result);
        if (result === 'success') playHaptic('save');
      },
    });
  }

  const priceError = price && 'error' in price ? price.error : undefined;
  return {
    localizedPrice: price && 'localizedPrice' in price ? price.localizedPrice : undefined,
    result: latestResult ?? priceError,
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
    startPurchase: () => startRequest(purchaseMutation),
    startRestore: () => startRequest(restoreMutation),
  };
}
