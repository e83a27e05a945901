import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import {
  createTestDependencies,
  createTestLedger,
  type TestDependencies,
} from '@/test/testDependencies';
import { purchasePremium } from './purchasePremium';
import { saveEntitlement, verifyKnownPurchase, verifyPremium } from './verifyPremium';

jest.useFakeTimers();

const createOwnerLedger = () => createTestLedger({ settings: { premium: true } });

async function isPremiumStored({ connection }: TestDependencies) {
  return (await selectSettings(connection)).premium;
}

describe('verifyPremium', () => {
  it('clears premium after a lapse', async () => {
    const dependencies = await createOwnerLedger();
    dependencies.billing.entitlement = 'notOwned';

    await verifyPremium(dependencies);

    expect(await isPremiumStored(dependencies)).toBe(false);
  });

  it('preserves premium while offline', async () => {
    const dependencies = await createOwnerLedger();
    dependencies.billing.entitlement = 'notOwned';
    dependencies.billing.result = 'offline';

    await verifyPremium(dependencies);

    expect(await isPremiumStored(dependencies)).toBe(true);
  });

  it('preserves premium when the store call rejects', async () => {
    const dependencies = await createOwnerLedger();
    jest.spyOn(dependencies.billing, 'isPremium').mockRejectedValue(new Error('store failure'));

    await verifyPremium(dependencies);

    expect(await isPremiumStored(dependencies)).toBe(true);
  });

  it('times out after 10 seconds', async () => {
    const dependencies = await createOwnerLedger();
    dependencies.billing.result = 'slow';
    const startTime = Date.now();

    const durationMs = verifyPremium(dependencies).then(() => Date.now() - startTime);
    await jest.runAllTimersAsync();

    expect(await durationMs).toBe(10_000);
  });

  it('ignores an answer that arrives after the timeout', async () => {
    const dependencies = await createOwnerLedger();
    dependencies.billing.entitlement = 'notOwned';
    dependencies.billing.result = 'slow';

    void verifyPremium(dependencies);
    await jest.runAllTimersAsync();

    expect(await isPremiumStored(dependencies)).toBe(true);
  });

  it('preserves a purchase that completed while the store was responding', async () => {
    const dependencies = await createTestLedger();
    dependencies.billing.isPremium = async () => {
      await purchasePremium(dependencies);
      return 'notOwned';
    };

    await verifyPremium(dependencies);

    expect(await isPremiumStored(dependencies)).toBe(true);
  });
});

describe('verifyKnownPurchase', () => {
  it('does not contact the store for a user who never tried to buy', async () => {
    const dependencies = await createTestLedger();

    await verifyKnownPurchase(dependencies);

    expect(dependencies.billing.callCount).toBe(0);
  });

  it('sets premium once an attempted purchase is approved', async () => {
    const dependencies = await createTestLedger({ settings: { hasAttemptedPurchase: true } });
    dependencies.billing.entitlement = 'owned';

    await verifyKnownPurchase(dependencies);

    expect(await isPremiumStored(dependencies)).toBe(true);
  });
});

it('saveEntitlement changes nothing before onboarding', async () => {
  expect(await saveEntitlement(createTestDependencies(), 'owned')).toBe(false);
});
