import { readAllTables, seedFullLedger } from '@/test/database/fullLedger';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { buildCsv, importCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { changeCurrency, previewCurrencyChange } from './changeCurrency';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  accountId = await seedAccount(dependencies, { openingBalance: 500_00 });
});

async function readAmounts() {
  return (await readTransactions(dependencies)).map(({ amount }) => amount);
}

it.each([
  ['EUR', 500_00],
  ['KWD', 500_000],
  ['JPY', 500],
])('preserves a balance of 500 in %s', async (currency, expectedBalance) => {
  await changeCurrency(dependencies, currency);

  expect(await readBalance(dependencies, accountId)).toBe(expectedBalance);
});

it('rescales every money column', async () => {
  await seedFullLedger(dependencies);

  await changeCurrency(dependencies, 'KWD');

  expect(await readAllTables(dependencies)).toMatchObject({
    settings: [{ currency: 'KWD' }],
    accounts: [{ opening_balance: 5000_000, min_threshold: 50_000 }, { min_threshold: null }],
    categories: [{ target_amount: 400_000 }, { target_amount: null }],
    budget_entries: [{ assigned: 120_000 }],
    recurring_rules: [{ amount: -1000_000 }, { amount: -50_000 }],
    transactions: [-90_000, -200_000, 200_000, -1000_000].map((amount) => ({ amount })),
    split_parts: [{ amount: -60_000 }, { amount: -30_000 }],
    import_batches: [{ previous_opening_balance: 300_000 }],
    import_transaction_changes: [{ amount: -90_000 }],
  });
});

it('returns the same rows after changes that round nothing', async () => {
  await seedFullLedger(dependencies);
  const expectedTables = await readAllTables(dependencies);

  for (const currency of ['KWD', 'JPY', 'USD']) await changeCurrency(dependencies, currency);

  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});

it('rounds half away from zero, so the sides of a transfer stay opposite', async () => {
  const transferAccountId = await seedAccount(dependencies);
  await seedTransfer(dependencies, { accountId, transferAccountId, amount: -10_50 });

  await changeCurrency(dependencies, 'JPY');

  expect(await readAmounts()).toEqual([-11, 11]);
});

it('gives one minor unit to a transaction or rule that would round to zero', async () => {
  await seedTransaction(dependencies, { accountId, amount: 3 });
  await seedRecurringRule(dependencies, { accountId, amount: -49, startDate: '2027-06-01' });

  await changeCurrency(dependencies, 'JPY');

  expect(await readAllTables(dependencies)).toMatchObject({
    transactions: [{ amount: 1 }],
    recurring_rules: [{ amount: -1 }],
  });
});

it.each([
  { amounts: [-10_50, -20_50], expectedAmounts: [-11, -20], expectedTotal: -31 },
  { amounts: [-40, -40], expectedAmounts: [-1, -1], expectedTotal: -2 },
])(
  'rounds the parts $amounts to the total of their transaction',
  async ({ amounts, expectedAmounts, expectedTotal }) => {
    const parts = amounts.map((amount) => ({ amount, categoryId: null }));
    await seedSplit(dependencies, { accountId, parts });

    await changeCurrency(dependencies, 'JPY');

    expect(await readAllTables(dependencies)).toMatchObject({
      transactions: [{ amount: expectedTotal }],
      split_parts: expectedAmounts.map((amount) => ({ amount })),
    });
  },
);

it('refuses a result above the amount limit and changes nothing', async () => {
  await seedTransaction(dependencies, { accountId, amount: -1_000_000_000_00 });
  const expectedTables = await readAllTables(dependencies);

  const result = await changeCurrency(dependencies, 'KWD');

  expect(result).toEqual({ status: 'tooLarge', maxMagnitude: 1_000_000_000_00 });
  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});

it.each([{ currencies: ['KWD'] }, { currencies: ['JPY'] }, { currencies: ['JPY', 'USD'] }])(
  'imports no row twice after changing to $currencies',
  async ({ currencies }) => {
    const csv = buildCsv(
      '2027-05-01,Megamart,-45.50',
      '2027-05-02,Fuel Stop,-30.00',
      '2027-05-03,Payroll,900.00',
    );
    await importCsv(dependencies, accountId, csv);
    for (const currency of currencies) await changeCurrency(dependencies, currency);

    await importCsv(dependencies, accountId, csv);

    expect(await readAmounts()).toHaveLength(3);
  },
);

describe('previewCurrencyChange', () => {
  it('reports no rounding for whole amounts', async () => {
    expect(await previewCurrencyChange(dependencies, 'JPY')).toEqual({ status: 'exact' });
  });

  it('counts the rounded amounts', async () => {
    for (const amount of [-10_50, -10_50, -20])
      await seedTransaction(dependencies, { accountId, amount });

    expect(await previewCurrencyChange(dependencies, 'JPY')).toMatchObject({
      roundedCount: 3,
      raisedCount: 1,
    });
  });

  it('returns the resulting balances', async () => {
    for (const amount of [-10_50, -10_50, -20])
      await seedTransaction(dependencies, { accountId, amount });

    expect(await previewCurrencyChange(dependencies, 'JPY')).toMatchObject({
      balanceChanges: [{ balance: 478_80, newBalance: 477 }],
    });
  });

  it('changes nothing', async () => {
    await seedTransaction(dependencies, { accountId, amount: -10_50 });

    await previewCurrencyChange(dependencies, 'JPY');

    expect(await readAmounts()).toEqual([-10_50]);
  });
});
