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

let ledger: TestDependencies;
let accountId: string;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(ledger);
});

const readImportedState = () =>
  Promise.all([readTransactions(ledger), listImportHistory(ledger), listBankProfiles(ledger)]);

it('records the batch with unreadable rows counted as skipped', async () => {
  await importCsv(
    ledger,
    accountId,
    buildCsv('2027-05-01,METRO,-2.80', '2027-05-02,METRO,0.00', '2027-05-03,METRO,-2.80'),
  );

  expect(await listImportHistory(ledger)).toMatchObject([
    { fileName: 'statement.csv', rowsImported: 2, rowsSkipped: 1 },
  ]);
});

it('stores a memo that has a line break whole', async () => {
  await importCsv(
    ledger,
    accountId,
    'Date,Payee,Memo,Amount\n2027-05-01,METRO,"Zone 1\nReturn",-2.80',
  );

  expect(await readTransactions(ledger)).toMatchObject([{ memo: 'Zone 1\nReturn' }]);
});

it('saves nothing when a statement fails after some rows were written', async () => {
  const review = await reviewCsv(
    ledger,
    accountId,
    buildCsv(...listDailyLines('2025-01-01', 600, 'METRO,-2.80')),
  );
  await ledger.connection.execAsync(`
    CREATE TEMP TRIGGER fail_insert BEFORE INSERT ON transactions WHEN NEW.date = '2026-08-01'
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

  await expect(confirmImport(ledger, review)).rejects.toThrow('disk is full');

  expect(await readImportedState()).toEqual([[], [], []]);
});

it('saves nothing when it is cancelled while writing rows', async () => {
  const review = await reviewCsv(ledger, accountId, RENT_CSV);
  const controller = new AbortController();
  function createIdAndAbort() {
    controller.abort();
    return ledger.crypto.createId();
  }
  const dependencies = { ...ledger, crypto: { ...ledger.crypto, createId: createIdAndAbort } };

  await expect(confirmImport(dependencies, review, controller)).rejects.toThrow('aborted');

  expect(await readImportedState()).toEqual([[], [], []]);
});

describe('when the ledger changes after review', () => {
  it('imports a selected duplicate once on a double tap', async () => {
    await importCsv(ledger, accountId, RENT_CSV);
    const review = setRowAction(await reviewCsv(ledger, accountId, RENT_CSV), 2, 'import');

    await Promise.all([confirmImport(ledger, review), confirmImport(ledger, review)]);

    expect(await readTransactions(ledger)).toHaveLength(2);
  });

  it('skips a row that another import has added', async () => {
    const review = await reviewCsv(ledger, accountId, RENT_CSV);
    const otherReview = await reviewCsv(ledger, accountId, RENT_CSV);
    await confirmReview(ledger, { ...otherReview, profile: review.profile });

    expect(await confirmReview(ledger, review)).toMatchObject({ rowsImported: 0, rowsSkipped: 1 });
  });

  it('matches a row that the user has saved', async () => {
    const review = await reviewCsv(ledger, accountId, RENT_CSV);
    await seedTransaction(ledger, { accountId, payee: 'Rent', amount: -1450_00 });

    await confirmReview(ledger, review);

    expect(await readTransactions(ledger)).toMatchObject([{ payee: 'Rent', date: '2027-05-14' }]);
  });

  it('matches the row that a catch-up has created for the matched occurrence', async () => {
    await seedRecurringRule(ledger, { accountId, startDate: '2027-05-16' });
    const review = await reviewCsv(ledger, accountId, RENT_CSV);
    ledger.clock.setToday('2027-05-16');
    await createDueTransactions(ledger);

    await confirmReview(ledger, review);

    expect(await readTransactions(ledger)).toMatchObject([{ payee: 'Rent', date: '2027-05-14' }]);
  });

  it('imports a row whose match has been deleted', async () => {
    const transactionId = await seedTransaction(ledger, { accountId, amount: -1450_00 });
    const review = await reviewCsv(ledger, accountId, RENT_CSV);
    await deleteTransactions(ledger, [transactionId]);

    await confirmReview(ledger, review);

    expect(await readTransactions(ledger)).toMatchObject([{ payee: 'OAK PROPERTY ACH' }]);
  });

  it('imports one side of a transfer whose other side has been deleted', async () => {
    const transactionId = await seedTransaction(ledger, {
      accountId: await seedAccount(ledger),
      amount: 1450_00,
    });
    const review = setTransferLinked(await reviewCsv(ledger, accountId, RENT_CSV), 2, true);
    await deleteTransactions(ledger, [transactionId]);

    await confirmReview(ledger, review);

    expect(await readTransactions(ledger)).toMatchObject([
      { kind: 'transfer', linkedTransactionId: null },
    ]);
  });

  it('keeps the choices that the user made', async () => {
    const categoryId = await seedCategory(ledger);
    const review = await reviewCsv(
      ledger,
      accountId,
      buildCsv('2027-05-01,METRO,-2.80', '2027-05-02,MEGAMART,-9.00'),
    );
    await seedAccount(ledger);

    await confirmReview(ledger, setRowCategory(setRowAction(review, 2, 'skip'), 3, categoryId));

    expect(await readTransactions(ledger)).toMatchObject([{ payee: 'MEGAMART', categoryId }]);
  });
});
