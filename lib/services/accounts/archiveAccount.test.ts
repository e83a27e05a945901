import { readRules } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { archiveAccount, unarchiveAccount } from './archiveAccount';
import { getAccountsOverview } from './getAccountsOverview';

it('pauses only the rules that pay from or into the archived account', async () => {
  const dependencies = await createTestLedger();
  const checkingId = await seedAccount(dependencies);
  const savingsId = await seedAccount(dependencies, { name: 'Savings' });
  const startDate = '2027-06-01';
  await seedRecurringRule(dependencies, { accountId: savingsId, payee: 'Fee', startDate });
  await seedRecurringRule(dependencies, { accountId: checkingId, payee: 'Rent', startDate });
  await seedRecurringRule(dependencies, {
    accountId: checkingId,
    payee: 'Saving',
    kind: 'transfer',
    transferAccountId: savingsId,
    startDate,
  });

  await archiveAccount(dependencies, savingsId);

  expect(await readRules(dependencies)).toMatchObject([
    { payee: 'Fee', active: false },
    { payee: 'Rent', active: true },
    { payee: 'Saving', active: false },
  ]);
});

it('takes an archived account out of the net balance', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 900_00 });

  await archiveAccount(dependencies, accountId);

  expect((await getAccountsOverview(dependencies)).netBalance).toBe(0);
});

it('returns an unarchived account to the net balance', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 900_00, archived: true });

  await unarchiveAccount(dependencies, accountId);

  expect((await getAccountsOverview(dependencies)).netBalance).toBe(900_00);
});
