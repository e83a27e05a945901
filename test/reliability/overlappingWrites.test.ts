import { addBalanceAdjustment } from '@/lib/services/accounts/addBalanceAdjustment';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import { confirmImport } from '@/lib/services/import/confirmImport';
import { undoImport } from '@/lib/services/import/importHistory';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import { changeCurrency, previewCurrencyChange } from '@/lib/services/settings/changeCurrency';
import { deleteTransactions } from '@/lib/services/transactions/deleteTransactions';
import { restoreTransactions } from '@/lib/services/transactions/restoreTransactions';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import { interceptStatements } from '@/test/database/faults';
import { readBalance, readTransactionDates, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule } from '@/test/database/seeds';
import { buildCsv, importCsv, listDailyLines, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { createBackupFile, openBackupFile, readBackupContents } from '../restoreBackupFile';

/** Enough for an import to write in several statements. */
const ROW_COUNT = 1200;
const LONG_CSV = buildCsv(...listDailyLines('2024-01-01', ROW_COUNT, 'METRO,-2.80'));

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
});

function saveExpense() {
  return saveTransaction(dependencies, {
    accountId,
    date: '2027-05-15',
    amount: -45_50,
    payee: 'Megamart',
    memo: '',
    categoryChoice: 'uncategorized',
  });
}

/** Starts `runSecond` while `runFirst` is writing the transactions table, and awaits both. */
function runOverlapping<First, Second>(
  runFirst: () => Promise<First>,
  runSecond: () => Promise<Second>,
) {
  const writeStarted = new Promise<void>((resolve) => {
    interceptStatements(dependencies.connection, (sql) => {
      if (/(INSERT INTO|UPDATE|DELETE FROM) transactions\b/.test(sql)) resolve();
    });
  });
  return Promise.all([runFirst(), writeStarted.then(runSecond)]);
}

function runTwice<Result>(runAction: () => Promise<Result>) {
  return Promise.all([runAction(), runAction()]);
}

describe('a save', () => {
  it('during an import preserves the rows of both', async () => {
    await runOverlapping(() => importCsv(dependencies, accountId, LONG_CSV), saveExpense);

    expect(await readTransactions(dependencies)).toHaveLength(ROW_COUNT + 1);
  });

  it('is not rolled back with a canceled import', async () => {
    const review = await reviewCsv(dependencies, accountId, LONG_CSV);
    const controller = new AbortController();
    function cancelAndSave() {
      controller.abort();
      return saveExpense();
    }

    await runOverlapping(
      () => expect(confirmImport(dependencies, review, controller)).rejects.toThrow('aborted'),
      cancelAndSave,
    );

    expect(await readTransactions(dependencies)).toMatchObject([{ payee: 'Megamart' }]);
  });

  it('is not rolled back with the validation of a backup', async () => {
    const bytes = await createBackupFile(dependencies);

    await runOverlapping(() => openBackupFile(dependencies, bytes), saveExpense);

    expect(await readBalance(dependencies, accountId)).toBe(954_50);
  });

  it('is not rounded by the preview of a currency change', async () => {
    await saveExpense();

    await runOverlapping(() => previewCurrencyChange(dependencies, 'JPY'), saveExpense);

    expect(await readBalance(dependencies, accountId)).toBe(909_00);
  });
});

describe('a catch-up', () => {
  beforeEach(() => seedRecurringRule(dependencies, { accountId, startDate: '2027-05-01' }));

  const runCatchUp = () => createDueTransactions(dependencies);

  async function prepareRestore() {
    const contents = await readBackupContents(dependencies, await createBackupFile(dependencies));
    return () => restoreBackup(dependencies, contents);
  }

  it('during a restore creates each occurrence once', async () => {
    await runOverlapping(await prepareRestore(), runCatchUp);

    expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01']);
  });

  it('that a restore follows loses no occurrence', async () => {
    await runOverlapping(runCatchUp, await prepareRestore());

    expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01']);
  });

  it('during the import of the same payment adds no second row', async () => {
    const csv = buildCsv('2027-05-03,OAK PROPERTY ACH,-1450.00');

    await runOverlapping(() => importCsv(dependencies, accountId, csv), runCatchUp);

    expect(await readTransactionDates(dependencies)).toEqual(['2027-05-03']);
  });
});

it('backs up the whole of an import that is being written', async () => {
  const [, bytes] = await runOverlapping(
    () => importCsv(dependencies, accountId, LONG_CSV),
    () => createBackupFile(dependencies),
  );

  expect(await openBackupFile(dependencies, bytes)).toMatchObject({
    summary: { transactionCount: ROW_COUNT },
  });
});

describe('a double tap', () => {
  it('imports a file once', async () => {
    await importCsv(dependencies, accountId, buildCsv('2027-05-01,KIOSK,-2.00'));

    await runTwice(() => importCsv(dependencies, accountId, buildCsv('2027-05-04,METRO,-2.80')));

    expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01', '2027-05-04']);
  });

  it('undoes one import', async () => {
    await importCsv(dependencies, accountId, buildCsv('2027-05-01,KIOSK,-2.00'));
    const { batchId } = await importCsv(
      dependencies,
      accountId,
      buildCsv('2027-05-04,METRO,-2.80'),
    );

    await runTwice(() => undoImport(dependencies, batchId));

    expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01']);
  });

  it('rescales amounts once', async () => {
    await runTwice(() => changeCurrency(dependencies, 'KWD'));

    expect(await readBalance(dependencies, accountId)).toBe(1000_000);
  });

  it('adds one balance adjustment', async () => {
    await runTwice(() => addBalanceAdjustment(dependencies, { accountId, bankBalance: 980_00 }));

    expect(await readTransactions(dependencies)).toMatchObject([{ amount: -20_00 }]);
  });

  it('restores a deleted transaction once, without an error', async () => {
    const deletedRows = await deleteTransactions(dependencies, [await saveExpense()]);

    await runTwice(() => restoreTransactions(dependencies, deletedRows));

    expect(await readBalance(dependencies, accountId)).toBe(954_50);
  });
});
