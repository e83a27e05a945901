type BillingFailure = 'cancelled' | 'offline' | 'refused' | 'unavailable';

export type PurchaseResult = 'success' | 'pending' | BillingFailure;
export type RestoreResult = PurchaseResult | 'nothingToRestore';

/** "unknown" means that the store gave no definite answer, so the stored state stays. */
export type Entitlement = 'owned' | 'notOwned' | 'unknown';

export type PriceResult = { localizedPrice: string } | { error: 'offline' | 'unavailable' };
