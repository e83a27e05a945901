import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedSplit, seedTransfer } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { createDueTransactions } from '../recurring/createDueTransactions';
import { deleteAccount } from './deleteAccount';
import { getAccountsOverview } from './getAccountsOverview';

async function createLedgerWithTwoAccounts() {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const checkingId = await seedAccount(dependencies, { openingBalance: 900_00 });
  const savingsId = await seedAccount(dependencies, { name: 'Savings' });
  return { dependencies, checkingId, savingsId };
}

async function createLedgerWithSavingsRule() {
  const { dependencies, savingsId } = await createLedgerWithTwoAccounts();
  await seedRecurringRule(dependencies, {
    accountId: savingsId,
    amount: 700_00,
    startDate: '2027-05-20',
  });
  return { dependencies, savingsId };
}

it('deletes the transactions of the account', async () => {
  const { dependencies, savingsId } = await createLedgerWithTwoAccounts();
  const part = { categoryId: null, amount: -5_00 };
  await seedSplit(dependencies, { accountId: savingsId, parts: [part, part] });

  await deleteAccount(dependencies, savingsId);

  expect(await readTransactions(dependencies)).toEqual([]);
});

it('preserves the other side of a transfer', async () => {
  const { dependencies, checkingId, savingsId } = await createLedgerWithTwoAccounts();
  await seedTransfer(dependencies, {
    accountId: checkingId,
    transferAccountId: savingsId,
    amount: -250_00,
  });

  await deleteAccount(dependencies, savingsId);

  expect(await readBalance(dependencies, checkingId)).toBe(650_00);
  expect(await readTransactions(dependencies)).toMatchObject([
    { accountId: checkingId, kind: 'transfer', linkedTransactionId: null },
  ]);
});

it('creates no further rows from a rule of the account', async () => {
  const { dependencies, savingsId } = await createLedgerWithSavingsRule();

  await deleteAccount(dependencies, savingsId);
  dependencies.clock.setToday('2027-08-01');
  await createDueTransactions(dependencies);

  expect(await readTransactions(dependencies)).toEqual([]);
});

it('takes a rule of the account out of the forecast', async () => {
  const { dependencies, savingsId } = await createLedgerWithSavingsRule();

  await deleteAccount(dependencies, savingsId);

  expect((await getAccountsOverview(dependencies)).monthEndBalance).toBe(900_00);
});

it('takes a recurring transfer into the account out of the forecast', async () => {
  const { dependencies, checkingId, savingsId } = await createLedgerWithTwoAccounts();
  await seedRecurringRule(dependencies, {
    accountId: checkingId,
    kind: 'transfer',
    transferAccountId: savingsId,
    startDate: '2027-05-20',
  });

  await deleteAccount(dependencies, savingsId);

  expect((await getAccountsOverview(dependencies)).monthEndBalance).toBe(900_00);
});
