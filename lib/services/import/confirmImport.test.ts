import { setRowAction, setRowCategory, setTransferLinked } from '@/lib/domain/import/reviewEdits';
import { readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedRecurringRule,
  seedTransaction,
} from '@/test/database/seeds';
import { buildCsv, confirmReview, importCsv, listDailyLines, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { listBankProfiles } from '../banks/bankProfiles';
import { createDueTransactions } from '../recurring/createDueTransactions';
import { deleteTransactions } from '../transactions/deleteTransactions';
import { confirmImport } from './confirmImport';
import { listImportHistory } from './importHistory';

const RENT_CSV = buildCsv('2027-05-14,OAK PROPERTY ACH,-1450.00');

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies);
});

const readImportedState = () =>
  Promise.all([
    readTransactions(dependencies),
    listImportHistory(dependencies),
    listBankProfiles(dependencies),
  ]);

it('records the batch with unreadable rows counted as skipped', async () => {
  await importCsv(
    dependencies,
    accountId,
    buildCsv('2027-05-01,METRO,-2.80', '2027-05-02,METRO,0.00', '2027-05-03,METRO,-2.80'),
  );

  expect(await listImportHistory(dependencies)).toMatchObject([
    { fileName: 'statement.csv', rowsImported: 2, rowsSkipped: 1 },
  ]);
});

it('stores a memo that has a line break whole', async () => {
  await importCsv(
    dependencies,
    accountId,
    'Date,Payee,Memo,Amount\n2027-05-01,METRO,"Zone 1\nReturn",-2.80',
  );

  expect(await readTransactions(dependencies)).toMatchObject([{ memo: 'Zone 1\nReturn' }]);
});

it('saves nothing when a statement fails after some rows were written', async () => {
  const review = await reviewCsv(
    dependencies,
    accountId,
    buildCsv(...listDailyLines('2025-01-01', 600, 'METRO,-2.80')),
  );
  await dependencies.connection.execAsync(`
    CREATE TEMP TRIGGER fail_insert BEFORE INSERT ON transactions WHEN NEW.date = '2026-08-01'
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

  await expect(confirmImport(dependencies, review)).rejects.toThrow('disk is full');

  expect(await readImportedState()).toEqual([[], [], []]);
});

it('saves nothing when it is canceled while writing rows', async () => {
  const review = await reviewCsv(dependencies, accountId, RENT_CSV);
  const controller = new AbortController();
  function createIdAndAbort() {
    controller.abort();
    return dependencies.crypto.createId();
  }
  const abortingDependencies = {
    ...dependencies,
    crypto: { ...dependencies.crypto, createId: createIdAndAbort },
  };

  await expect(confirmImport(abortingDependencies, review, controller)).rejects.toThrow('aborted');

  expect(await readImportedState()).toEqual([[], [], []]);
});

describe('when the ledger changes after review', () => {
  it('imports a selected duplicate once on a double tap', async () => {
    await importCsv(dependencies, accountId, RENT_CSV);
    const review = setRowAction(await reviewCsv(dependencies, accountId, RENT_CSV), 2, 'import');

    await Promise.all([confirmImport(dependencies, review), confirmImport(dependencies, review)]);

    expect(await readTransactions(dependencies)).toHaveLength(2);
  });

  it('skips a row that another import has added', async () => {
    const review = await reviewCsv(dependencies, accountId, RENT_CSV);
    const otherReview = await reviewCsv(dependencies, accountId, RENT_CSV);
    await confirmReview(dependencies, { ...otherReview, profile: review.profile });

    expect(await confirmReview(dependencies, review)).toMatchObject({
      rowsImported: 0,
      rowsSkipped: 1,
    });
  });

  it('matches a row that the user has saved', async () => {
    const review = await reviewCsv(dependencies, accountId, RENT_CSV);
    await seedTransaction(dependencies, { accountId, payee: 'Rent', amount: -1450_00 });

    await confirmReview(dependencies, review);

    expect(await readTransactions(dependencies)).toMatchObject([
      { payee: 'Rent', date: '2027-05-14' },
    ]);
  });

  it('matches the row that a catch-up has created for the matched occurrence', async () => {
    await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-16' });
    const review = await reviewCsv(dependencies, accountId, RENT_CSV);
    dependencies.clock.setToday('2027-05-16');
    await createDueTransactions(dependencies);

    await confirmReview(dependencies, review);

    expect(await readTransactions(dependencies)).toMatchObject([
      { payee: 'Rent', date: '2027-05-14' },
    ]);
  });

  it('imports a row whose match has been deleted', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId, amount: -1450_00 });
    const review = await reviewCsv(dependencies, accountId, RENT_CSV);
    await deleteTransactions(dependencies, [transactionId]);

    await confirmReview(dependencies, review);

    expect(await readTransactions(dependencies)).toMatchObject([{ payee: 'OAK PROPERTY ACH' }]);
  });

  it('imports one side of a transfer whose other side has been deleted', async () => {
    const transactionId = await seedTransaction(dependencies, {
      accountId: await seedAccount(dependencies),
      amount: 1450_00,
    });
    const review = setTransferLinked(await reviewCsv(dependencies, accountId, RENT_CSV), 2, true);
    await deleteTransactions(dependencies, [transactionId]);

    await confirmReview(dependencies, review);

    expect(await readTransactions(dependencies)).toMatchObject([
      { kind: 'transfer', linkedTransactionId: null },
    ]);
  });

  it('preserves the choices that the user made', async () => {
    const categoryId = await seedCategory(dependencies);
    const review = await reviewCsv(
      dependencies,
      accountId,
      buildCsv('2027-05-01,METRO,-2.80', '2027-05-02,MEGAMART,-9.00'),
    );
    await seedAccount(dependencies);

    await confirmReview(
      dependencies,
      setRowCategory(setRowAction(review, 2, 'skip'), 3, categoryId),
    );

    expect(await readTransactions(dependencies)).toMatchObject([{ payee: 'MEGAMART', categoryId }]);
  });
});
