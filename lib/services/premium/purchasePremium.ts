import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import type { PurchaseResult, RestoreResult } from '@/lib/domain/premium/billingResults';
import type { Dependencies } from '../dependencies';
import { saveSettings } from '../settings/saveSettings';

/** Excludes "offline", because the connection can drop after the store has taken the payment. */
const UNCHARGED_RESULTS: PurchaseResult[] = ['cancelled', 'refused', 'unavailable'];

/** Has no timeout, because the payment sheet waits for the user. */
export async function purchasePremium(dependencies: Dependencies): Promise<PurchaseResult> {
  const { hasAttemptedPurchase } = await dependencies.database.runExclusive(selectSettings);
  // Stored first, so that the next launch finds the purchase if the app is killed during payment.
  await saveSettings(dependencies, { hasAttemptedPurchase: true });

  const result = await dependencies.billing.purchasePremium();
  if (result === 'success') await saveSettings(dependencies, { premium: true });
  if (UNCHARGED_RESULTS.includes(result))
    await saveSettings(dependencies, { hasAttemptedPurchase });
  return result;
}

export async function restorePremium(dependencies: Dependencies): Promise<RestoreResult> {
  const result = await dependencies.billing.restore();
  if (result === 'success') await saveSettings(dependencies, { premium: true });
  if (result === 'pending') await saveSettings(dependencies, { hasAttemptedPurchase: true });
  return result;
}
