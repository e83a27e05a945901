import type { Entitlement, RestoreResult } from '@/lib/domain/premium/billingResults';
import type { StoreBillingModule, StorePurchase, StoreResponse } from '@/modules/store-billing';
import { createStoreBilling } from './storeBilling';

type Responses = Partial<Record<keyof StoreBillingModule, StoreResponse>>;

const PAID: StorePurchase = { token: 'token-1', state: 'purchased', isFinished: false };
const PENDING: StorePurchase = { ...PAID, state: 'pending' };
const UNVERIFIED: StorePurchase = { ...PAID, state: 'unverified' };

function createBilling(responses: Responses = {}) {
  const createMock = (response: StoreResponse = { code: 'ok' }) =>
    jest.fn().mockResolvedValue(response);
  const store = {
    queryProduct: createMock(responses.queryProduct ?? { code: 'ok', localizedPrice: '14,99 €' }),
    queryPurchases: createMock(responses.queryPurchases),
    purchaseProduct: createMock(responses.purchaseProduct),
    finishPurchase: createMock(responses.finishPurchase),
    syncPurchases: createMock(responses.syncPurchases),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  return { store, billing: createStoreBilling(store) };
}

describe('getPrice', () => {
  it('returns the localized price of the store', async () => {
    expect(await createBilling().billing.getPrice()).toEqual({ localizedPrice: '14,99 €' });
  });

  it.each([
    ['networkError', 'offline'],
    ['productUnavailable', 'unavailable'],
    ['billingUnavailable', 'unavailable'],
  ] as const)('maps %s to %s', async (code, error) => {
    const { billing } = createBilling({ queryProduct: { code } });

    expect(await billing.getPrice()).toEqual({ error });
  });
});

describe('purchasePremium', () => {
  it.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['networkError', 'offline'],
    ['serviceUnavailable', 'offline'],
    ['productUnavailable', 'unavailable'],
    ['billingUnavailable', 'refused'],
    ['serviceDisconnected', 'refused'],
    ['serviceError', 'refused'],
    ['otherError', 'refused'],
  ] as const)('maps %s to %s', async (code, expectedResult) => {
    const { billing } = createBilling({ purchaseProduct: { code } });

    expect(await billing.purchasePremium()).toBe(expectedResult);
  });

  it.each([
    ['success', PAID],
    ['pending', PENDING],
    ['refused', UNVERIFIED],
  ])('returns %s for the purchase %j', async (expectedResult, purchase) => {
    const { billing } = createBilling({ purchaseProduct: { code: 'ok', purchases: [purchase] } });

    expect(await billing.purchasePremium()).toBe(expectedResult);
  });

  it.each([
    ['success', [PAID]],
    ['pending', [PENDING]],
    ['refused', []],
  ])(
    'returns %s from a query when the product is already owned',
    async (expectedResult, purchases) => {
      const { billing } = createBilling({
        purchaseProduct: { code: 'alreadyOwned' },
        queryPurchases: { code: 'ok', purchases },
      });

      expect(await billing.purchasePremium()).toBe(expectedResult);
    },
  );

  it('retries exactly once after a disconnection', async () => {
    const { billing, store } = createBilling({ purchaseProduct: { code: 'serviceDisconnected' } });

    await billing.purchasePremium();

    expect(store.purchaseProduct).toHaveBeenCalledTimes(2);
  });

  it('returns refused when the native call rejects', async () => {
    const { billing, store } = createBilling();
    store.purchaseProduct.mockRejectedValue(new Error('the current activity is null'));

    expect(await billing.purchasePremium()).toBe('refused');
  });
});

describe('finishing', () => {
  it('finishes a paid purchase', async () => {
    const { billing, store } = createBilling({
      purchaseProduct: { code: 'ok', purchases: [PAID] },
    });

    await billing.purchasePremium();

    expect(store.finishPurchase).toHaveBeenCalledWith(PAID.token);
  });

  it('grants a paid purchase although finishing it fails', async () => {
    const { billing } = createBilling({
      purchaseProduct: { code: 'ok', purchases: [PAID] },
      finishPurchase: { code: 'networkError' },
    });

    expect(await billing.purchasePremium()).toBe('success');
  });

  it('finishes an interrupted purchase at the next verification', async () => {
    const { billing, store } = createBilling({ queryPurchases: { code: 'ok', purchases: [PAID] } });

    await billing.isPremium();

    expect(store.finishPurchase).toHaveBeenCalledWith(PAID.token);
  });

  it.each([PENDING, UNVERIFIED, { ...PAID, isFinished: true }])(
    'does not finish %j',
    async (purchase) => {
      const { billing, store } = createBilling({
        queryPurchases: { code: 'ok', purchases: [purchase] },
      });

      await billing.isPremium();

      expect(store.finishPurchase).not.toHaveBeenCalled();
    },
  );
});

describe('restore', () => {
  it.each<[RestoreResult, Responses]>([
    ['success', { queryPurchases: { code: 'ok', purchases: [PAID] } }],
    ['pending', { queryPurchases: { code: 'ok', purchases: [PENDING] } }],
    ['nothingToRestore', { queryPurchases: { code: 'ok', purchases: [] } }],
    ['cancelled', { syncPurchases: { code: 'userCancelled' } }],
    ['offline', { syncPurchases: { code: 'networkError' } }],
  ])('returns %s for %j', async (expectedResult, responses) => {
    expect(await createBilling(responses).billing.restore()).toBe(expectedResult);
  });

  it('returns offline for an empty list while the store is unreachable', async () => {
    const { billing } = createBilling({ queryProduct: { code: 'networkError' } });

    expect(await billing.restore()).toBe('offline');
  });
});

describe('isPremium', () => {
  it.each<[Entitlement, string, Responses]>([
    ['owned', 'a paid purchase', { queryPurchases: { code: 'ok', purchases: [PAID] } }],
    ['notOwned', 'no purchase', { queryPurchases: { code: 'ok', purchases: [] } }],
    ['notOwned', 'a pending purchase', { queryPurchases: { code: 'ok', purchases: [PENDING] } }],
    [
      'unknown',
      'an unverified purchase',
      { queryPurchases: { code: 'ok', purchases: [UNVERIFIED] } },
    ],
    ['unknown', 'a failed query', { queryPurchases: { code: 'serviceDisconnected' } }],
    ['unknown', 'an empty offline cache', { queryProduct: { code: 'networkError' } }],
  ])('returns %s for %s', async (expectedEntitlement, _description, responses) => {
    expect(await createBilling(responses).billing.isPremium()).toBe(expectedEntitlement);
  });

  it('never prompts for a sign-in', async () => {
    const { billing, store } = createBilling();

    await billing.isPremium();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('subscribeToEntitlement', () => {
  it('does not query the store', () => {
    const { billing, store } = createBilling();

    billing.subscribeToEntitlement(jest.fn());

    expect(store.queryPurchases).not.toHaveBeenCalled();
  });

  it('reports the entitlement after a change in the store', async () => {
    const { billing, store } = createBilling({ queryPurchases: { code: 'ok', purchases: [PAID] } });
    const entitlement = new Promise((resolve) => billing.subscribeToEntitlement(resolve));
    const [, emitChange] = store.addListener.mock.lastCall;

    emitChange();

    expect(await entitlement).toBe('owned');
  });
});

it.each([
  ['getPrice', { error: 'unavailable' }],
  ['purchasePremium', 'unavailable'],
  ['restore', 'unavailable'],
  ['isPremium', 'unknown'],
] as const)('without the native module, %s returns %j', async (methodName, expectedResult) => {
  expect(await createStoreBilling(null)[methodName]()).toEqual(expectedResult);
});
