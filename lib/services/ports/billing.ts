import type {
  Entitlement,
  PriceResult,
  PurchaseResult,
  RestoreResult,
} from '@/lib/domain/premium/billingResults';

export type Billing = {
  getPrice: () => Promise<PriceResult>;
  purchasePremium: () => Promise<PurchaseResult>;
  restore: () => Promise<RestoreResult>;
  isPremium: () => Promise<Entitlement>;
  /** Reports approvals and refunds. Subscribing does not contact the store. */
  subscribeToEntitlement: (listener: (entitlement: Entitlement) => void) => () => void;
};
