import type { Entitlement, PurchaseResult } from '@/lib/domain/premium/billingResults';
import type { Billing } from '@/lib/services/ports/billing';

export type FakeBilling = Billing & { result: PurchaseResult; entitlement: Entitlement };

export function createFakeBilling(): FakeBilling {
  const fake: FakeBilling = {
    result: 'success',
    entitlement: 'unknown',
    getPrice: async () => ({ localizedPrice: '$14.99' }),
    purchasePremium: async () => fake.result,
    restore: async () => fake.result,
    isPremium: async () => fake.entitlement,
    subscribeToEntitlement: () => () => undefined,
  };
  return fake;
}
