import type { Entitlement, PurchaseResult } from '@/lib/domain/premium/billingResults';
import type { Billing } from '@/lib/services/ports/billing';

/** "slow" succeeds, but every answer arrives after the verification timeout. */
export const FAKE_BILLING_RESULTS = [
  'success',
  'cancelled',
  'offline',
  'refused',
  'unavailable',
  'pending',
  'slow',
] as const;

type FakeBillingResult = (typeof FAKE_BILLING_RESULTS)[number];

export type FakeBilling = Billing & {
  result: FakeBillingResult;
  /** Starts as "unknown", so a stored purchase survives a reload of the preview. */
  entitlement: Entitlement;
  /** The number of calls that would have contacted the store. */
  callCount: number;
  /** Simulates an approval or a refund. */
  emitEntitlement: (entitlement: Entitlement) => void;
};

const SLOW_RESPONSE_MS = 15_000;

function isStoreUnreachable(result: PurchaseResult): result is 'offline' | 'unavailable' {
  return result === 'offline' || result === 'unavailable';
}

export function createFakeBilling(result: FakeBillingResult = 'success'): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function callStore(): Promise<PurchaseResult> {
    fake.callCount += 1;
    if (fake.result !== 'slow') return fake.result;
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return 'success';
  }

  const fake: FakeBilling = {
    result,
    entitlement: 'unknown',
    callCount: 0,
    emitEntitlement(entitlement) {
      fake.entitlement = entitlement;
      listeners.forEach((listener) => listener(entitlement));
    },
    async getPrice() {
      const storeResult = await callStore();
      return isStoreUnreachable(storeResult)
        ? { error: storeResult }
        : { localizedPrice: '$14.99' };
    },
    async purchasePremium() {
      const storeResult = await callStore();
      if (storeResult === 'success') fake.entitlement = 'owned';
      return storeResult;
    },
    async restore() {
      const storeResult = await callStore();
      if (storeResult !== 'success') return storeResult;
      return fake.entitlement === 'owned' ? 'success' : 'nothingToRestore';
    },
    async isPremium() {
      return isStoreUnreachable(await callStore()) ? 'unknown' : fake.entitlement;
    },
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return fake;
}
