import { groupRules, summarizeMonth } from '@/lib/domain/recurring/overview';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { createDueTransactions } from './createDueTransactions';
import { getRecurringOverview } from './getRecurringOverview';

const TODAY = '2027-05-15';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: TODAY });
  accountId = await seedAccount(dependencies);
});

async function loadOverview(month = '2027-05') {
  await createDueTransactions(dependencies);
  return getRecurringOverview(dependencies, month);
}

it('leaves to pay only the bills after today', async () => {
  await seedRecurringRule(dependencies, {
    accountId,
    frequency: 'weekly',
    amount: -20_00,
    startDate: '2027-05-01',
  });

  const { entries } = await loadOverview();

  expect(summarizeMonth(entries)).toEqual({
    bills: 100_00,
    leftToPay: 40_00,
    income: 0,
    billCount: 5,
    paidBillCount: 3,
  });
});

it('uses the recorded amount of a paid bill', async () => {
  const recurringRuleId = await seedRecurringRule(dependencies, {
    accountId,
    amount: -140_00,
    startDate: '2027-06-14',
  });
  await seedTransaction(dependencies, { accountId, recurringRuleId, amount: -155_00 });

  const { entries } = await loadOverview();

  expect(summarizeMonth(entries).bills).toBe(155_00);
});

describe('a transfer', () => {
  beforeEach(async () => {
    const transferAccountId = await seedAccount(dependencies);
    await seedRecurringRule(dependencies, {
      accountId,
      transferAccountId,
      kind: 'transfer',
      startDate: '2027-05-07',
    });
  });

  it('is listed once', async () => {
    expect((await loadOverview()).entries).toHaveLength(1);
  });

  it('is neither a bill nor income', async () => {
    const { entries } = await loadOverview();

    expect(summarizeMonth(entries)).toMatchObject({ bills: 0, income: 0 });
  });
});

it('lists only the requested month’s occurrences', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-01' });

  const { entries } = await loadOverview('2027-08');

  expect(entries).toMatchObject([{ date: '2027-08-01', isPaid: false }]);
});

it('puts each rule in one group', async () => {
  await seedRecurringRule(dependencies, {
    accountId,
    payee: 'Pay',
    kind: 'income',
    amount: 1900_00,
    startDate: '2027-05-16',
  });
  await seedRecurringRule(dependencies, { accountId, payee: 'Power', startDate: '2027-05-18' });
  await seedRecurringRule(dependencies, { accountId, payee: 'Rent', startDate: '2027-06-01' });
  await seedRecurringRule(dependencies, {
    accountId,
    payee: 'Gym',
    startDate: TODAY,
    active: false,
  });
  await seedRecurringRule(dependencies, {
    accountId,
    payee: 'Loan',
    startDate: TODAY,
    endDate: TODAY,
  });

  const { rules } = await loadOverview();

  expect(groupRules(rules, TODAY)).toMatchObject({
    nextPayment: { payee: 'Power' },
    thisWeek: [{ payee: 'Pay' }],
    later: [{ payee: 'Rent' }],
    paused: [{ payee: 'Gym' }],
    ended: [{ payee: 'Loan' }],
  });
});
