import type {
  Entitlement,
  PriceResult,
  PurchaseResult,
  RestoreResult,
} from '@/lib/domain/premium/billingResults';
import type { Billing } from '@/lib/services/ports/billing';
import type {
  StoreBillingModule,
  StoreCode,
  StorePurchase,
  StoreResponse,
} from '@/modules/store-billing';
import { trackSystemDialog } from './systemDialog';

/** The same in App Store Connect and the Play Console. */
const PRODUCT_ID = 'tallyfern_premium';

const TRANSIENT_CODES: StoreCode[] = ['serviceDisconnected', 'serviceError'];

const RESULTS_BY_CODE: Record<Exclude<StoreCode, 'ok'>, PurchaseResult> = {
  pending: 'pending',
  userCancelled: 'cancelled',
  networkError: 'offline',
  serviceUnavailable: 'offline',
  productUnavailable: 'unavailable',
  billingUnavailable: 'refused', // A declined payment or a blocked store, not a missing connection.
  alreadyOwned: 'refused',
  serviceDisconnected: 'refused',
  serviceError: 'refused',
  otherError: 'refused',
};

const UNAVAILABLE_BILLING: Billing = {
  getPrice: async () => ({ error: 'unavailable' }),
  purchasePremium: async () => 'unavailable',
  restore: async () => 'unavailable',
  isPremium: async () => 'unknown',
  subscribeToEntitlement: () => () => undefined,
};

/** Retries a transient failure once, and returns a native exception as a response. */
async function callStore(sendRequest: () => Promise<StoreResponse>): Promise<StoreResponse> {
  try {
    const response = await sendRequest();
    return TRANSIENT_CODES.includes(response.code) ? await sendRequest() : response;
  } catch {
    return { code: 'otherError' };
  }
}

/** Finishes each paid purchase. Returns undefined when `purchases` is empty. */
function processPurchases(
  store: StoreBillingModule,
  purchases: StorePurchase[] = [],
): PurchaseResult | undefined {
  const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
  for (const { token, isFinished } of paidPurchases) {
    // Play refunds a purchase that is not finished within 3 days. The next query retries a failure.
    if (!isFinished) void callStore(() => store.finishPurchase(token));
  }
  if (paidPurchases.length > 0) return 'success';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  return purchases.length > 0 ? 'refused' : undefined;
}

async function getPrice(store: StoreBillingModule): Promise<PriceResult> {
  const { code, localizedPrice } = await callStore(() => store.queryProduct(PRODUCT_ID));
  if (code !== 'ok' && RESULTS_BY_CODE[code] === 'offline') return { error: 'offline' };
  return localizedPrice ? { localizedPrice } : { error: 'unavailable' };
}

async function findPurchase(store: StoreBillingModule): Promise<RestoreResult> {
  const { code, purchases } = await callStore(() => store.queryPurchases(PRODUCT_ID));
  if (code !== 'ok') return RESULTS_BY_CODE[code];
  const result = processPurchases(store, purchases);
  if (result) return result;
  // An empty list can come from an empty offline cache, so it counts only if the store answers.
  const price = await getPrice(store);
  return 'error' in price ? price.error : 'nothingToRestore';
}

async function purchasePremium(store: StoreBillingModule): Promise<PurchaseResult> {
  const { code, purchases } = await callStore(() =>
    trackSystemDialog(() => store.purchaseProduct(PRODUCT_ID)),
  );
  if (code !== 'ok' && code !== 'alreadyOwned') return RESULTS_BY_CODE[code];
  const result = processPurchases(store, purchases) ?? (await findPurchase(store));
  return result === 'nothingToRestore' ? 'refused' : result;
}

async function restorePurchase(store: StoreBillingModule): Promise<RestoreResult> {
  const { code } = await callStore(() => store.syncPurchases());
  return code === 'ok' ? findPurchase(store) : RESULTS_BY_CODE[code];
}

async function getEntitlement(store: StoreBillingModule): Promise<Entitlement> {
  const result = await findPurchase(store);
  if (result === 'success') return 'owned';
  return result === 'nothingToRestore' || result === 'pending' ? 'notOwned' : 'unknown';
}

/** With a null `store`, every call reports that the store is unavailable. */
export function createStoreBilling(store: StoreBillingModule | null): Billing {
  if (!store) return UNAVAILABLE_BILLING;
  return {
    getPrice: () => getPrice(store),
    purchasePremium: () => purchasePremium(store),
    restore: () => restorePurchase(store),
    isPremium: () => getEntitlement(store),
    subscribeToEntitlement(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => {
        void getEntitlement(store).then(listener);
      });
      return () => subscription.remove();
    },
  };
}
