import {
  setNewOpeningBalance,
  setOpeningInclusion,
  setRowAction,
} from '@/lib/domain/import/reviewEdits';
import { summarizeReview } from '@/lib/domain/import/reviewSummary';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { buildBalanceCsv, buildCsv, confirmReview, importCsv, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-06-15' });
});

const seedOpenedAccount = (openingBalance: number, openingDate = '2027-06-01') =>
  seedAccount(dependencies, { openingBalance, openingDate });

async function importAndReadBalance(accountId: string, csv: string) {
  await importCsv(dependencies, accountId, csv);
  return readBalance(dependencies, accountId);
}

describe('without a balance column', () => {
  const MARCH_CSV = buildCsv('2027-03-10,MEGAMART,-300.00');
  const OPENING_DAY_CSV = buildCsv('2027-06-01,MEGAMART,-50.00');

  it('preserves the entered balance through each import of earlier history', async () => {
    const accountId = await seedOpenedAccount(1000_00);

    const balances = [
      await importAndReadBalance(accountId, MARCH_CSV),
      await importAndReadBalance(accountId, buildCsv('2027-04-10,MEGAMART,-400.00')),
    ];

    expect(balances).toEqual([1000_00, 1000_00]);
  });

  it('counts earlier rows when the opening balance is 0', async () => {
    expect(await importAndReadBalance(await seedOpenedAccount(0), MARCH_CSV)).toBe(-300_00);
  });

  it('counts earlier rows when the user marks them as not included', async () => {
    const accountId = await seedOpenedAccount(1000_00);
    const review = await reviewCsv(dependencies, accountId, MARCH_CSV);

    await confirmReview(dependencies, setOpeningInclusion(review, 'before', false));

    expect(await readBalance(dependencies, accountId)).toBe(700_00);
  });

  it('counts rows on the opening date when importing on a later day', async () => {
    expect(await importAndReadBalance(await seedOpenedAccount(1000_00), OPENING_DAY_CSV)).toBe(
      950_00,
    );
  });

  it('includes rows on the opening date when importing on that day', async () => {
    dependencies.clock.setToday('2027-06-01');

    expect(await importAndReadBalance(await seedOpenedAccount(1000_00), OPENING_DAY_CSV)).toBe(
      1000_00,
    );
  });

  it('still counts a manual row of the opening date after it is matched', async () => {
    dependencies.clock.setToday('2027-06-01');
    const accountId = await seedOpenedAccount(1000_00);
    await seedTransaction(dependencies, { accountId, amount: -50_00 });

    expect(await importAndReadBalance(accountId, OPENING_DAY_CSV)).toBe(950_00);
  });

  it('includes a matched row that the bank dates before the opening date', async () => {
    const accountId = await seedOpenedAccount(1000_00);
    await seedTransaction(dependencies, { accountId, date: '2027-06-02', amount: -50_00 });

    expect(await importAndReadBalance(accountId, buildCsv('2027-05-30,MEGAMART,-50.00'))).toBe(
      1000_00,
    );
  });

  it('counts an included row that the bank dates after the opening date', async () => {
    const accountId = await seedOpenedAccount(1000_00);
    await seedTransaction(dependencies, {
      accountId,
      date: '2027-05-31',
      amount: -50_00,
      isIncludedInOpeningBalance: true,
    });

    expect(await importAndReadBalance(accountId, buildCsv('2027-06-02,MEGAMART,-50.00'))).toBe(
      950_00,
    );
  });
});

describe('with a balance column', () => {
  const LINES = [
    '2027-05-30,MEGAMART,-100.00,900.00',
    '2027-06-01,BEAN CART,-5.00,895.00',
    '2027-06-01,HILLTOP FUEL,-45.00,850.00',
    '2027-06-03,ACME PAYROLL,500.00,1350.00',
    '2027-06-04,SHOE BARN,-90.00,1260.00',
  ];
  const CSV = buildBalanceCsv(...LINES);

  it.each([
    ['before the first row', 1000_00],
    ['at the start of the opening date', 900_00],
    ['at the end of the opening date', 850_00],
  ])('recognizes an opening balance taken %s', async (_description, openingBalance) => {
    expect(await importAndReadBalance(await seedOpenedAccount(openingBalance), CSV)).toBe(1260_00);
  });

  it('reports agreement through the last day of a newest-first file', async () => {
    const csv = buildBalanceCsv(...[...LINES].reverse());

    const { verification } = await importCsv(dependencies, await seedOpenedAccount(900_00), csv);

    expect(verification).toEqual({ status: 'matches', date: '2027-06-04' });
  });

  it('stores the rows of a newest-first file in posting order', async () => {
    await importCsv(
      dependencies,
      await seedOpenedAccount(900_00),
      buildBalanceCsv(...[...LINES].reverse()),
    );

    const amounts = (await readTransactions(dependencies)).map(({ amount }) => amount);
    expect(amounts).toEqual([-100_00, -5_00, -45_00, 500_00, -90_00]);
  });

  it('reports the first day on which the ledger has a row that the bank lacks', async () => {
    const accountId = await seedOpenedAccount(900_00);
    await seedTransaction(dependencies, { accountId, date: '2027-06-03', amount: -12_00 });

    const { verification } = await importCsv(dependencies, accountId, CSV);

    expect(verification).toEqual({ status: 'differs', date: '2027-06-03', difference: 12_00 });
  });

  it('reports the difference that an unselected row leaves', async () => {
    const review = await reviewCsv(dependencies, await seedOpenedAccount(900_00), CSV);

    const { verification } = summarizeReview(setRowAction(review, 6, 'skip'));

    expect(verification).toEqual({ status: 'differs', date: '2027-06-04', difference: -90_00 });
  });

  it('offers the opening balance that a first import implies', async () => {
    const review = await reviewCsv(dependencies, await seedOpenedAccount(880_00), CSV);

    expect(summarizeReview(review).impliedOpeningBalance).toBe(900_00);
  });

  it('reaches the balance of the bank when the user takes that offer', async () => {
    const accountId = await seedOpenedAccount(0);
    const review = await reviewCsv(dependencies, accountId, CSV);

    await confirmReview(
      dependencies,
      setNewOpeningBalance(review, summarizeReview(review).impliedOpeningBalance),
    );

    expect(await readBalance(dependencies, accountId)).toBe(1260_00);
  });

  it('offers no opening balance on a later import', async () => {
    const accountId = await seedOpenedAccount(880_00);
    await importCsv(dependencies, accountId, CSV);

    expect(
      summarizeReview(await reviewCsv(dependencies, accountId, CSV)).impliedOpeningBalance,
    ).toBeNull();
  });
});
