import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { loadProjectedAccounts } from './loadProjectedAccounts';

const TODAY = '2027-05-15';

it('projects the balance through the last day of the month', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 2000_00 });
  await seedTransaction(dependencies, { accountId, date: '2027-05-31', amount: -100_00 });
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-06-01' });

  const [account] = await loadProjectedAccounts(dependencies.connection, TODAY);

  expect(account.monthEndBalance).toBe(1900_00);
});

it('returns the warning while alerts are off', async () => {
  const dependencies = await createTestLedger({ settings: { alertsEnabled: false } });
  const accountId = await seedAccount(dependencies, {
    openingBalance: 2000_00,
    minThreshold: 200_00,
  });
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-06-03', amount: -1450_00 });

  const [account] = await loadProjectedAccounts(dependencies.connection, TODAY);

  expect(account.warning).toEqual({ kind: 'projected', date: '2027-07-03' });
});
