import { setRowAction } from '@/lib/domain/import/reviewEdits';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { readRules, readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
} from '@/test/database/seeds';
import { buildCsv, confirmReview, importCsv, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { createDueTransactions } from '../recurring/createDueTransactions';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-28' });
  accountId = await seedAccount(dependencies);
});

const importLines = (...lines: string[]) => importCsv(dependencies, accountId, buildCsv(...lines));

async function listMatchedPayees(...lines: string[]) {
  const { rows } = await reviewCsv(dependencies, accountId, buildCsv(...lines));
  return rows.map(({ match }) => match?.payee);
}

async function seedDueRule(fields: Pick<RecurringRule, 'startDate'> & Partial<RecurringRule>) {
  const ruleId = await seedRecurringRule(dependencies, { accountId, ...fields });
  await createDueTransactions(dependencies);
  return ruleId;
}

describe('a manual row', () => {
  const seedFare = (date: string, payee = 'Metro') =>
    seedTransaction(dependencies, { accountId, date, payee, amount: -2_80 });

  it('preserves its payee, category and memo, and takes the date of the bank', async () => {
    const userFields = { payee: 'Gym', categoryId: await seedCategory(dependencies), memo: 'May' };
    await seedTransaction(dependencies, {
      accountId,
      date: '2027-05-08',
      amount: -35_00,
      ...userFields,
    });

    await importLines('2027-05-10,FITCO DD,-35.00');

    expect(await readTransactions(dependencies)).toMatchObject([
      { ...userFields, date: '2027-05-10' },
    ]);
  });

  it('pairs with one bank row only', async () => {
    await seedFare('2027-05-04');

    const result = await importLines('2027-05-04,METRO,-2.80', '2027-05-05,METRO,-2.80');

    expect(result).toMatchObject({ rowsImported: 1, rowsSkipped: 1 });
  });

  it('pairs with the nearest bank row, not the first', async () => {
    await seedFare('2027-05-05');

    expect(await listMatchedPayees('2027-05-02,METRO,-2.80', '2027-05-06,BUS,-2.80')).toEqual([
      undefined,
      'Metro',
    ]);
  });

  it('prefers the same payee among equally near rows', async () => {
    await seedFare('2027-05-04', 'Bean Cart');
    await seedFare('2027-05-06', 'Metro');

    expect(await listMatchedPayees('2027-05-05,METRO 0412,-2.80')).toEqual(['Metro']);
  });

  it.each([
    ['2027-05-02', undefined],
    ['2027-05-03', 'Metro'],
    ['2027-05-17', 'Metro'],
    ['2027-05-18', undefined],
  ])('is matched only within 7 days (bank date %s)', async (date, expectedPayee) => {
    await seedFare('2027-05-10');

    expect(await listMatchedPayees(`${date},METRO,-2.80`)).toEqual([expectedPayee]);
  });

  it('is not matched a second time by a later file', async () => {
    await seedFare('2027-05-04');
    await importLines('2027-05-04,METRO,-2.80');

    expect(await listMatchedPayees('2027-05-05,METRO,-2.80')).toEqual([undefined]);
  });

  it('stays as it is after "Not the same"', async () => {
    await seedFare('2027-05-04');
    const review = await reviewCsv(dependencies, accountId, buildCsv('2027-05-05,BUS,-2.80'));

    await confirmReview(dependencies, setRowAction(review, 2, 'import'));

    expect(await readTransactions(dependencies)).toMatchObject([
      { payee: 'Metro', fingerprint: null },
      { payee: 'BUS' },
    ]);
  });
});

describe('a recurring row', () => {
  const APRIL_BILL = '2027-04-14,CITY POWER 0414,-140.00';
  const seedPowerRule = (fields: Partial<RecurringRule> = {}) =>
    seedDueRule({ payee: 'Power', amount: -140_00, startDate: '2027-04-14', ...fields });

  it('is one expense with the bank row that follows it', async () => {
    await seedDueRule({ payee: 'Gym', amount: -35_00, startDate: '2027-05-08' });

    await importLines('2027-05-10,FITCO DD,-35.00');

    expect(await readTransactions(dependencies)).toMatchObject([
      { payee: 'Gym', date: '2027-05-10' },
    ]);
  });

  it('takes another amount from the payee that matched its rule before', async () => {
    await seedPowerRule();
    await importLines(APRIL_BILL);

    await importLines('2027-05-14,CITY POWER 0514,-155.00');

    expect(await readTransactions(dependencies)).toMatchObject([
      { amount: -140_00 },
      { amount: -155_00 },
    ]);
  });

  it('infers that payee from an earlier row of the same file', async () => {
    await seedPowerRule();

    expect(await listMatchedPayees(APRIL_BILL, '2027-05-14,CITY POWER,-155.00')).toEqual([
      'Power',
      'Power',
    ]);
  });

  it('takes no other amount from a payee that has not matched its rule', async () => {
    await seedPowerRule();

    expect(await listMatchedPayees('2027-05-14,CITY POWER,-155.00')).toEqual([undefined]);
  });

  it('does not match a refund from its payee', async () => {
    await seedPowerRule();
    await importLines(APRIL_BILL);

    expect(await listMatchedPayees('2027-05-14,CITY POWER,20.00')).toEqual([undefined]);
  });

  it('prefers its known payee to a nearer row that has its amount', async () => {
    await seedPowerRule();
    await importLines(APRIL_BILL);

    expect(
      await listMatchedPayees('2027-05-14,ATM,-140.00', '2027-05-16,CITY POWER,-155.00'),
    ).toEqual([undefined, 'Power']);
  });

  it('preserves its amount when it is split', async () => {
    const recurringRuleId = await seedPowerRule({ endDate: '2027-04-14' });
    const parts = [-100_00, -40_00].map((amount) => ({ categoryId: null, amount }));
    await seedSplit(dependencies, { accountId, recurringRuleId, date: '2027-05-14', parts });
    await importLines(APRIL_BILL);

    expect(await listMatchedPayees('2027-05-14,CITY POWER,-155.00')).toEqual([undefined]);
  });

  it('gives both sides of a transfer the amount of the bank', async () => {
    await seedPowerRule({ kind: 'transfer', transferAccountId: await seedAccount(dependencies) });

    await importLines(APRIL_BILL, '2027-05-14,CITY POWER,-155.00');

    expect((await readTransactions(dependencies)).slice(2)).toMatchObject([
      { amount: -155_00 },
      { amount: 155_00 },
    ]);
  });
});

describe('the next occurrence of a rule', () => {
  const EARLY_RENT = '2027-05-28,OAK PROPERTY ACH,-1450.00';

  it('is created from a bank row that precedes it', async () => {
    const recurringRuleId = await seedDueRule({ startDate: '2027-06-01' });

    await importLines(EARLY_RENT);

    expect(await readTransactions(dependencies)).toMatchObject([
      { payee: 'Rent', date: '2027-05-28', recurringRuleId },
    ]);
  });

  it('advances the rule', async () => {
    await seedDueRule({ startDate: '2027-06-01' });

    await importLines(EARLY_RENT);

    expect(await readRules(dependencies)).toMatchObject([{ nextDate: '2027-07-01' }]);
  });

  it('is not matched more than 7 days early', async () => {
    await seedDueRule({ startDate: '2027-06-05' });

    expect(await listMatchedPayees(EARLY_RENT)).toEqual([undefined]);
  });

  it('is not matched while the rule is paused', async () => {
    await seedDueRule({ startDate: '2027-06-01', active: false });

    expect(await listMatchedPayees(EARLY_RENT)).toEqual([undefined]);
  });

  it('is matched from the receiving account of a transfer', async () => {
    const senderId = await seedAccount(dependencies);
    await seedDueRule({
      accountId: senderId,
      kind: 'transfer',
      transferAccountId: accountId,
      amount: -300_00,
      startDate: '2027-06-01',
    });

    await importLines('2027-05-27,BANK FEE,-1.00', '2027-05-28,FROM CHECKING,300.00');

    expect((await readTransactions(dependencies)).slice(1)).toMatchObject([
      { accountId, amount: 300_00, date: '2027-05-28' },
      { accountId: senderId, amount: -300_00, date: '2027-06-01' },
    ]);
  });
});
