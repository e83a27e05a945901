import { MAX_AMOUNT } from '@/lib/domain/money/money';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { addBalanceAdjustment } from './addBalanceAdjustment';

it('brings the balance of today to bankBalance, whatever is dated later', async () => {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  await seedTransaction(dependencies, { accountId, date: '2027-05-16', amount: -300_00 });

  await addBalanceAdjustment(dependencies, { accountId, bankBalance: 987_66 });

  expect(await readBalance(dependencies, accountId)).toBe(987_66);
});

it('adds no transaction when the balances already match', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });

  await addBalanceAdjustment(dependencies, { accountId, bankBalance: 1000_00 });

  expect(await readTransactions(dependencies)).toEqual([]);
});

it.each([
  ['checking', 'income'],
  ['credit', 'standard'],
] as const)('gives an inflow to a %s account the kind %s', async (type, kind) => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { type });

  await addBalanceAdjustment(dependencies, { accountId, bankBalance: 5_00 });

  expect(await readTransactions(dependencies)).toMatchObject([{ kind }]);
});

it('refuses a difference above MAX_AMOUNT', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: -1 });

  const result = await addBalanceAdjustment(dependencies, { accountId, bankBalance: MAX_AMOUNT });

  expect(result).toBe('tooLarge');
});
