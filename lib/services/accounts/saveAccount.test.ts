import type { AccountInput } from '@/lib/domain/accounts/accountInput';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { listAccounts } from '../ledger/ledgerLists';
import { saveAccount } from './saveAccount';

const INPUT: AccountInput = {
  name: 'Checking',
  type: 'checking',
  openingBalance: 1000_00,
  openingDate: '2027-05-10',
  minThreshold: null,
};

it('starts a new account at its opening balance', async () => {
  const dependencies = await createTestLedger();

  const accountId = await saveAccount(dependencies, INPUT);

  expect(await readBalance(dependencies, accountId)).toBe(1000_00);
});

it('preserves the fields that the form does not edit', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { isOpeningBalanceBudgeted: true });

  await saveAccount(dependencies, { ...INPUT, accountId, name: 'Joint' });

  expect(await listAccounts(dependencies)).toMatchObject([
    { name: 'Joint', isOpeningBalanceBudgeted: true },
  ]);
});

it('takes the rows after an earlier opening date out of the opening balance', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, INPUT);
  for (const date of ['2027-05-01', '2027-05-02'])
    await seedTransaction(dependencies, { accountId, date, isIncludedInOpeningBalance: true });

  await saveAccount(dependencies, { ...INPUT, accountId, openingDate: '2027-05-01' });

  expect(await readTransactions(dependencies)).toMatchObject([
    { date: '2027-05-01', isIncludedInOpeningBalance: true },
    { date: '2027-05-02', isIncludedInOpeningBalance: false },
  ]);
});
