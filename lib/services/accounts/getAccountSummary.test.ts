import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { getAccountSummary } from './getAccountSummary';

it('totals the inflow and the outflow of one day separately', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  await seedTransaction(dependencies, { accountId, amount: 1900_00 });
  await seedTransaction(dependencies, { accountId, amount: -45_50 });

  const summary = await getAccountSummary(dependencies, accountId);

  expect(summary?.history).toMatchObject({ inflow: 1900_00, outflow: -45_50 });
});

it('lists the next recurring transfer from another account as an inflow', async () => {
  const dependencies = await createTestLedger();
  const checkingId = await seedAccount(dependencies);
  const savingsId = await seedAccount(dependencies, { name: 'Savings' });
  await seedRecurringRule(dependencies, {
    accountId: checkingId,
    kind: 'transfer',
    transferAccountId: savingsId,
    amount: -300_00,
    startDate: '2027-06-07',
  });

  const summary = await getAccountSummary(dependencies, savingsId);

  expect(summary?.nextItems).toMatchObject([{ date: '2027-06-07', amount: 300_00 }]);
});

it.each([
  ['paused', { active: false }],
  ['ended', { endDate: '2027-05-01' }],
])('lists nothing for a rule that has %s', async (_state, fields) => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  await seedRecurringRule(dependencies, {
    accountId,
    startDate: '2027-05-01',
    nextDate: '2027-06-01',
    ...fields,
  });

  expect((await getAccountSummary(dependencies, accountId))?.nextItems).toEqual([]);
});

it('returns null for an account that does not exist', async () => {
  expect(await getAccountSummary(await createTestLedger(), 'missing')).toBeNull();
});
