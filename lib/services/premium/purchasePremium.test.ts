import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import { createTestLedger } from '@/test/testDependencies';
import { purchasePremium, restorePremium } from './purchasePremium';

jest.useFakeTimers();

describe('purchasePremium', () => {
  it('sets premium on success', async () => {
    const dependencies = await createTestLedger();

    await purchasePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toMatchObject({ premium: true });
  });

  it.each(['cancelled', 'refused'] as const)('changes nothing when %s', async (result) => {
    const dependencies = await createTestLedger();
    const initialSettings = await selectSettings(dependencies.connection);
    dependencies.billing.result = result;

    await purchasePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toEqual(initialSettings);
  });

  it.each(['pending', 'offline'] as const)('records only the attempt when %s', async (result) => {
    const dependencies = await createTestLedger();
    dependencies.billing.result = result;

    await purchasePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toMatchObject({
      premium: false,
      hasAttemptedPurchase: true,
    });
  });

  it('preserves an earlier attempt when a later one is canceled', async () => {
    const dependencies = await createTestLedger({ settings: { hasAttemptedPurchase: true } });
    dependencies.billing.result = 'cancelled';

    await purchasePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toMatchObject({
      hasAttemptedPurchase: true,
    });
  });

  it('records the attempt before the store answers', async () => {
    const dependencies = await createTestLedger();
    dependencies.billing.result = 'slow';

    void purchasePremium(dependencies);
    await jest.advanceTimersByTimeAsync(1);

    expect(await selectSettings(dependencies.connection)).toMatchObject({
      hasAttemptedPurchase: true,
    });
  });

  it('waits for a slow store without a timeout', async () => {
    const dependencies = await createTestLedger();
    dependencies.billing.result = 'slow';

    const result = purchasePremium(dependencies);
    await jest.runAllTimersAsync();

    expect(await result).toBe('success');
  });
});

describe('restorePremium', () => {
  it('sets premium when the store account owns it', async () => {
    const dependencies = await createTestLedger();
    dependencies.billing.entitlement = 'owned';

    await restorePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toMatchObject({ premium: true });
  });

  it('changes nothing when there is nothing to restore', async () => {
    const dependencies = await createTestLedger();
    const initialSettings = await selectSettings(dependencies.connection);

    await restorePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toEqual(initialSettings);
  });

  it('records the attempt when it finds a pending purchase', async () => {
    const dependencies = await createTestLedger();
    dependencies.billing.result = 'pending';

    await restorePremium(dependencies);

    expect(await selectSettings(dependencies.connection)).toMatchObject({
      premium: false,
      hasAttemptedPurchase: true,
    });
  });
});
