import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { getAccountsOverview } from './getAccountsOverview';

it('nets cash against credit', async () => {
  const dependencies = await createTestLedger();
  await seedAccount(dependencies, { openingBalance: 2400_00 });
  await seedAccount(dependencies, { type: 'savings', openingBalance: 5000_00 });
  await seedAccount(dependencies, { type: 'credit', openingBalance: -650_00 });

  expect(await getAccountsOverview(dependencies)).toMatchObject({
    cash: { balance: 7400_00 },
    credit: { balance: -650_00 },
    netBalance: 6750_00,
  });
});

it('projects the net balance to the end of the month', async () => {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const accountId = await seedAccount(dependencies, { openingBalance: 900_00 });
  await seedRecurringRule(dependencies, { accountId, amount: 700_00, startDate: '2027-05-31' });

  expect((await getAccountsOverview(dependencies)).monthEndBalance).toBe(1600_00);
});

it('lists the closing balances from 30 days ago through today', async () => {
  const dependencies = await createTestLedger({ today: '2027-05-31' });
  const accountId = await seedAccount(dependencies, { openingBalance: 100_00 });
  for (const date of ['2027-05-01', '2027-05-02', '2027-05-31', '2027-06-01'])
    await seedTransaction(dependencies, { accountId, date, amount: -10_00 });

  const { history } = await getAccountsOverview(dependencies);

  expect(history.balances).toEqual([90_00, ...Array(29).fill(80_00), 70_00]);
});
