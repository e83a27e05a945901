import { selectOptionalSettings, updateSettings } from '@/lib/db/repositories/ledger/settings';
import type { Entitlement } from '@/lib/domain/premium/billingResults';
import type { Dependencies } from '../dependencies';
import type { Billing } from '../ports/billing';

const VERIFICATION_TIMEOUT_MS = 10_000;

function queryEntitlement(billing: Billing): Promise<Entitlement> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve('unknown'), VERIFICATION_TIMEOUT_MS);
    billing
      .isPremium()
      .then(resolve, () => resolve('unknown'))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Stores a definite answer from the store, and returns whether `Settings.premium` changed. */
export async function saveEntitlement(
  { database }: Dependencies,
  entitlement: Entitlement,
): Promise<boolean> {
  if (entitlement === 'unknown') return false;
  const premium = entitlement === 'owned';
  return database.runTransaction(async (connection) => {
    const settings = await selectOptionalSettings(connection);
    if (!settings || settings.premium === premium) return false;
    await updateSettings(connection, { premium });
    return true;
  });
}

/** Queries the store, and returns whether `Settings.premium` changed. */
export async function verifyPremium(dependencies: Dependencies): Promise<boolean> {
  const settings = await dependencies.database.runExclusive(selectOptionalSettings);
  const entitlement = await queryEntitlement(dependencies.billing);
  // This answer may predate a purchase that completed while the store was responding.
  if (entitlement === 'notOwned' && !settings?.premium) return false;
  return saveEntitlement(dependencies, entitlement);
}

/** Runs verifyPremium only for a user who has bought or tried to buy. */
export async function verifyKnownPurchase(dependencies: Dependencies): Promise<boolean> {
  const settings = await dependencies.database.runExclusive(selectOptionalSettings);
  if (!settings?.premium && !settings?.hasAttemptedPurchase) return false;
  return verifyPremium(dependencies);
}
