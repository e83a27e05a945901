import { injectWriteFailure } from '@/test/database/faults';
import {
  readBalance,
  readRules,
  readTransactionDates,
  readTransactions,
} from '@/test/database/ledgerState';
import { seedAccount, seedCategory, seedRecurringRule } from '@/test/database/seeds';
import {
  createTestDependencies,
  createTestLedger,
  type TestDependencies,
} from '@/test/testDependencies';
import { createDueTransactions } from './createDueTransactions';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies);
});

it('creates each missed month end through a leap February', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-12-31' });
  dependencies.clock.setToday('2028-04-01');

  await createDueTransactions(dependencies);

  expect(await readTransactionDates(dependencies)).toEqual([
    '2027-12-31',
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
  ]);
});

it('advances nextDate to the first occurrence after today', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-12-31' });
  dependencies.clock.setToday('2028-04-01');

  await createDueTransactions(dependencies);

  expect(await readRules(dependencies)).toMatchObject([{ nextDate: '2028-04-30' }]);
});

it('copies the rule into a transaction that is due today', async () => {
  const fields = {
    accountId,
    categoryId: await seedCategory(dependencies),
    payee: 'Gym',
    memo: 'Family plan',
    amount: -35_00,
  };
  const recurringRuleId = await seedRecurringRule(dependencies, {
    ...fields,
    startDate: '2027-05-15',
  });

  await createDueTransactions(dependencies);

  expect(await readTransactions(dependencies)).toMatchObject([
    { ...fields, recurringRuleId, source: 'recurring' },
  ]);
});

it('creates both linked sides of a transfer', async () => {
  const transferAccountId = await seedAccount(dependencies, { name: 'Savings' });
  await seedRecurringRule(dependencies, {
    accountId,
    transferAccountId,
    kind: 'transfer',
    amount: -300_00,
    startDate: '2027-05-07',
  });

  await createDueTransactions(dependencies);

  const [outflow, inflow] = await readTransactions(dependencies);
  expect(outflow.linkedTransactionId).toBe(inflow.id);
  expect(await readBalance(dependencies, transferAccountId)).toBe(300_00);
});

it('stops at the end date', async () => {
  await seedRecurringRule(dependencies, {
    accountId,
    startDate: '2027-02-01',
    endDate: '2027-03-01',
  });

  await createDueTransactions(dependencies);

  expect(await readTransactionDates(dependencies)).toEqual(['2027-02-01', '2027-03-01']);
});

it('ignores a paused rule', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-01', active: false });

  expect(await createDueTransactions(dependencies)).toBe(0);
});

it('creates each occurrence once when two catch-ups start together', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-04-01' });

  await Promise.all([createDueTransactions(dependencies), createDueTransactions(dependencies)]);

  expect(await readTransactionDates(dependencies)).toEqual(['2027-04-01', '2027-05-01']);
});

it('creates nothing twice when the clock is set back and then corrected', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-04-01' });

  for (const today of ['2027-05-15', '2027-03-20', '2027-05-15']) {
    dependencies.clock.setToday(today);
    await createDueTransactions(dependencies);
  }

  expect(await readTransactionDates(dependencies)).toEqual(['2027-04-01', '2027-05-01']);
});

it('stores no transaction when advancing the rule fails', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-04-01' });
  await injectWriteFailure(dependencies.connection, 'UPDATE', 'recurring_rules');

  await expect(createDueTransactions(dependencies)).rejects.toThrow('injected failure');

  expect(await readTransactions(dependencies)).toEqual([]);
});

it('opens no database transaction before onboarding', async () => {
  const freshInstall = createTestDependencies();
  const runTransaction = jest.spyOn(freshInstall.database, 'runTransaction');

  await createDueTransactions(freshInstall);

  expect(runTransaction).not.toHaveBeenCalled();
});
