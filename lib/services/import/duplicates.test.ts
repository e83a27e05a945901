import { updateTransaction } from '@/lib/db/repositories/ledger/transactions';
import { setRowAction } from '@/lib/domain/import/reviewEdits';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount } from '@/test/database/seeds';
import { buildCsv, confirmReview, importCsv, listDailyLines, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { saveSettings } from '../settings/saveSettings';
import { deleteTransactions } from '../transactions/deleteTransactions';

const FARE = '2027-05-04,METRO,-2.80';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  accountId = await seedAccount(dependencies);
});

async function countImported(...lines: string[]) {
  return (await importCsv(dependencies, accountId, buildCsv(...lines))).rowsImported;
}

it('imports two identical fares, and neither of them twice', async () => {
  expect([await countImported(FARE, FARE), await countImported(FARE, FARE)]).toEqual([2, 0]);
});

it('imports a third identical fare that a later file adds', async () => {
  await countImported(FARE, FARE);

  expect(await countImported(FARE, FARE, FARE)).toBe(1);
});

it('never pairs the daily fares of one file with those of the next', async () => {
  await countImported(...listDailyLines('2027-04-26', 5, 'METRO,-2.80'));
  await countImported(...listDailyLines('2027-05-01', 5, 'METRO,-2.80'));

  expect(await readTransactions(dependencies)).toHaveLength(10);
});

it('ignores the case, width and spacing of a payee', async () => {
  await countImported('2027-05-04,CITY METRO,-2.80');

  expect(await countImported('2027-05-04,Ｃｉｔｙ   Metro,-2.80')).toBe(0);
});

it('imports the same row into another account', async () => {
  await countImported(FARE);

  const result = await importCsv(dependencies, await seedAccount(dependencies), buildCsv(FARE));

  expect(result.rowsImported).toBe(1);
});

it('recognizes a row whose account, date, amount and payee the user has edited', async () => {
  await countImported(FARE);
  const [row] = await readTransactions(dependencies);
  const edits = {
    accountId: await seedAccount(dependencies),
    date: '2026-01-01',
    amount: -1,
    payee: 'Bus',
  };
  await dependencies.database.runTransaction((connection) =>
    updateTransaction(connection, { ...row, ...edits }),
  );

  expect(await countImported(FARE)).toBe(0);
});

it.each(['KWD', 'JPY'])('recognizes a row after the currency changes to %s', async (currency) => {
  await countImported('2027-05-04,MEGAMART,-120.00');
  await saveSettings(dependencies, { currency });

  expect(await countImported('2027-05-04,MEGAMART,-120.00')).toBe(0);
});

it('lists a deleted row unselected, beside an identical stored row', async () => {
  await countImported(FARE, FARE);
  await deleteTransactions(dependencies, [(await readTransactions(dependencies))[0].id]);

  const { rows } = await reviewCsv(dependencies, accountId, buildCsv(FARE, FARE));

  expect(rows).toMatchObject([
    { status: 'duplicate', action: 'skip' },
    { status: 'deleted', action: 'skip' },
  ]);
});

it('imports a row identical to a deleted one that the user has imported again', async () => {
  await countImported(FARE);
  await deleteTransactions(dependencies, [(await readTransactions(dependencies))[0].id]);
  const review = await reviewCsv(dependencies, accountId, buildCsv(FARE));
  await confirmReview(dependencies, setRowAction(review, 2, 'import'));

  expect(await countImported(FARE, FARE)).toBe(1);
});

it('imports a duplicate that the user selects', async () => {
  await countImported(FARE);
  const review = await reviewCsv(dependencies, accountId, buildCsv(FARE));

  await confirmReview(dependencies, setRowAction(review, 2, 'import'));

  expect(await readTransactions(dependencies)).toHaveLength(2);
});
