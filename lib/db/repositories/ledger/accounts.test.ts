import { readBalance } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';

it('adds transactions through asOfDate to the opening balance', async () => {
  const dependencies = await createTestLedger({ today: '2027-03-01' });
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  await seedTransaction(dependencies, { accountId, date: '2027-03-01', amount: -45_50 });

  expect(await readBalance(dependencies, accountId)).toBe(954_50);
});

it('leaves a future-dated transaction out of the balance', async () => {
  const dependencies = await createTestLedger({ today: '2027-03-01' });
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  await seedTransaction(dependencies, { accountId, date: '2027-03-02', amount: -45_50 });

  expect(await readBalance(dependencies, accountId)).toBe(1000_00);
});

it('does not count a transaction that the opening balance includes', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  await seedTransaction(dependencies, {
    accountId,
    date: '2026-12-01',
    isIncludedInOpeningBalance: true,
  });

  expect(await readBalance(dependencies, accountId)).toBe(1000_00);
});
