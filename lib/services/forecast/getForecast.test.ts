import { ALL_ACCOUNTS_ID, scopeForecast } from '@/lib/domain/forecast/forecast';
import {
  seedAccount,
  seedRecurringRule,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { getForecast } from './getForecast';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies, { openingBalance: 2000_00 });
});

async function readForecast(scopeId = accountId) {
  return scopeForecast(await getForecast(dependencies), scopeId);
}

describe('the projection', () => {
  it('adds future transactions and occurrences to the current balance', async () => {
    await seedTransaction(dependencies, { accountId, date: '2027-05-15', amount: -100_00 });
    await seedTransaction(dependencies, { accountId, date: '2027-05-20', amount: -50_00 });
    await seedRecurringRule(dependencies, {
      accountId,
      startDate: '2027-06-01',
      endDate: '2027-06-01',
    });

    expect((await readForecast()).projection).toMatchObject([
      { date: '2027-05-15', balance: 1900_00 },
      { date: '2027-05-20', balance: 1850_00 },
      { date: '2027-06-01', balance: 400_00 },
    ]);
  });

  it('counts an overdue occurrence today', async () => {
    await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-01' });

    expect((await readForecast()).projection[0]).toMatchObject({
      date: '2027-05-15',
      balance: 550_00,
    });
  });

  it('omits a transfer between two accounts from the combined projection', async () => {
    const transferAccountId = await seedAccount(dependencies, { openingBalance: 500_00 });
    await seedRecurringRule(dependencies, {
      accountId,
      transferAccountId,
      kind: 'transfer',
      startDate: '2027-06-01',
    });
    await seedTransfer(dependencies, { accountId, transferAccountId, date: '2027-05-20' });

    expect((await readForecast(ALL_ACCOUNTS_ID)).projection).toEqual([
      { date: '2027-05-15', balance: 2500_00, items: [] },
    ]);
  });

  it('omits archived accounts', async () => {
    await seedAccount(dependencies, { openingBalance: 500_00, archived: true });

    expect((await readForecast(ALL_ACCOUNTS_ID)).currentBalance).toBe(2000_00);
  });
});

describe('everyday spending', () => {
  const readEverydayAmount = async () => (await readForecast()).everydayAmount;

  it('is zero with 29 days of history', async () => {
    await seedTransaction(dependencies, { accountId, date: '2027-04-17', amount: -300_00 });

    expect(await readEverydayAmount()).toBe(0);
  });

  it('averages at most the last 90 days', async () => {
    await seedTransaction(dependencies, { accountId, date: '2027-02-14', amount: -999_00 });
    await seedTransaction(dependencies, { accountId, date: '2027-02-15', amount: -900_00 });

    expect(await readEverydayAmount()).toBe(-300_00);
  });

  describe('with ten purchases of 30.00 in 30 days of history', () => {
    beforeEach(async () => {
      for (let index = 0; index < 10; index += 1)
        await seedTransaction(dependencies, { accountId, date: '2027-04-16', amount: -30_00 });
    });

    it('excludes a single purchase that is larger than a month of the others', async () => {
      await seedTransaction(dependencies, { accountId, payee: 'Roofer', amount: -5000_00 });

      expect(await readEverydayAmount()).toBe(-300_00);
    });

    it('includes a single purchase that is not larger than a month of the others', async () => {
      await seedTransaction(dependencies, { accountId, payee: 'Dentist', amount: -300_00 });

      expect(await readEverydayAmount()).toBe(-600_00);
    });

    it('includes a single card payment of any size', async () => {
      const transferAccountId = await seedAccount(dependencies, { type: 'credit' });
      await seedTransfer(dependencies, { accountId, transferAccountId, amount: -5000_00 });

      expect(await readEverydayAmount()).toBe(-5300_00);
    });
  });

  describe('with 300.00 spent in 30 days of history', () => {
    beforeEach(() =>
      seedTransaction(dependencies, { accountId, date: '2027-04-16', amount: -300_00 }),
    );

    it('subtracts a refund', async () => {
      await seedTransaction(dependencies, { accountId, amount: 40_00 });

      expect(await readEverydayAmount()).toBe(-260_00);
    });

    it('excludes income', async () => {
      await seedTransaction(dependencies, { accountId, amount: 900_00, kind: 'income' });

      expect(await readEverydayAmount()).toBe(-300_00);
    });

    it('excludes a transfer to savings', async () => {
      const transferAccountId = await seedAccount(dependencies, { type: 'savings' });
      await seedTransfer(dependencies, { accountId, transferAccountId, amount: -500_00 });

      expect(await readEverydayAmount()).toBe(-300_00);
    });

    it('includes a card payment', async () => {
      const transferAccountId = await seedAccount(dependencies, { type: 'credit' });
      await seedTransfer(dependencies, { accountId, transferAccountId, amount: -500_00 });

      expect(await readEverydayAmount()).toBe(-800_00);
    });

    it('excludes a row that is linked to a rule', async () => {
      const recurringRuleId = await seedRecurringRule(dependencies, {
        accountId,
        startDate: '2027-06-01',
      });
      await seedTransaction(dependencies, { accountId, recurringRuleId });

      expect(await readEverydayAmount()).toBe(-300_00);
    });

    it.each([
      ['payee', { payee: 'RENT 05/01', amount: -1400_00 }],
      ['amount', { payee: 'OAK PROPERTY ACH', amount: -1450_00 }],
    ])('excludes a row with the %s of a rule', async (_, fields) => {
      await seedRecurringRule(dependencies, {
        accountId,
        startDate: '2027-06-01',
        payee: 'Rent',
        amount: -1450_00,
      });
      await seedTransaction(dependencies, { accountId, ...fields });

      expect(await readEverydayAmount()).toBe(-300_00);
    });
  });
});
