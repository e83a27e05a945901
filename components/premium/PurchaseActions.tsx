import { Button } from '@/components/ui/controls/Button';
import { usePremiumOffer } from '@/hooks/premium/usePremiumOffer';
import { PurchaseStatus } from './PurchaseStatus';

export function PurchaseActions() {
  const { localizedPrice, result, isPurchasing, isRestoring, startPurchase, startRestore } =
    usePremiumOffer();
  // Without a price the button still works, because the payment sheet states it.
  const purchaseLabel = localizedPrice ? `Unlock for ${localizedPrice}` : 'Unlock Premium';
  return (
    <>
      <PurchaseStatus result={result} isWaiting={isPurchasing || isRestoring} />
      <Button
        label={purchaseLabel}
        isLoading={isPurchasing}
        isDisabled={isRestoring}
        onPress={startPurchase}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        isLoading={isRestoring}
        isDisabled={isPurchasing}
        onPress={startRestore}
      />
    </>
  );
}
