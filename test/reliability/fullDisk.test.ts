import { deleteAccount } from '@/lib/services/accounts/deleteAccount';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import { undoImport } from '@/lib/services/import/importHistory';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import { changeCurrency } from '@/lib/services/settings/changeCurrency';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import { FULL_DISK_ERROR, limitFreePages } from '@/test/database/faults';
import { readAllTables } from '@/test/database/fullLedger';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { buildCsv, confirmReview, importCsv, listDailyLines, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { createBackupFile, readBackupContents } from '../restoreBackupFile';

const STATEMENT_CSV = buildCsv(...listDailyLines('2026-06-01', 300, 'METRO,-1.20'));

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies);
  await seedTransaction(dependencies, { accountId });
});

/** Each function prepares the ledger, and returns a write that needs more than one new page. */
const WRITE_PREPARATIONS = {
  async 'an import'() {
    const review = await reviewCsv(dependencies, accountId, STATEMENT_CSV);
    return () => confirmReview(dependencies, review);
  },
  async 'a catch-up'() {
    await seedRecurringRule(dependencies, {
      accountId,
      frequency: 'weekly',
      startDate: '2025-01-01',
    });
    return () => createDueTransactions(dependencies);
  },
  async 'a transfer'() {
    const transfer = {
      accountId,
      transferAccountId: await seedAccount(dependencies),
      categoryChoice: 'transfer',
      date: '2027-05-15',
      amount: -300_00,
      payee: '',
      memo: 'x'.repeat(4096),
    };
    return () => saveTransaction(dependencies, transfer);
  },
  async 'a currency change'() {
    await importCsv(
      dependencies,
      accountId,
      buildCsv(...listDailyLines('2023-01-01', 1500, 'METRO,-1.20')),
    );
    // Leaves no page with room for longer integers.
    await dependencies.connection.execAsync('VACUUM');
    return () => changeCurrency(dependencies, 'KWD');
  },
  async 'a restore'() {
    const source = await createTestLedger();
    await importCsv(source, await seedAccount(source), STATEMENT_CSV);
    const contents = await readBackupContents(dependencies, await createBackupFile(source));
    return () => restoreBackup(dependencies, contents);
  },
};

describe.each(Object.entries(WRITE_PREPARATIONS))(
  '%s that fills the disk',
  (_description, prepareWrite) => {
    it('rejects and changes nothing', async () => {
      const runWrite = await prepareWrite();
      const expectedTables = await readAllTables(dependencies);
      await limitFreePages(dependencies.connection, 1);

      await expect(runWrite()).rejects.toThrow(FULL_DISK_ERROR);

      expect(await readAllTables(dependencies)).toEqual(expectedTables);
    });

    it('succeeds on the same connection once there is space', async () => {
      const runWrite = await prepareWrite();
      const previousTransactions = await readTransactions(dependencies);
      await limitFreePages(dependencies.connection, 1);
      await expect(runWrite()).rejects.toThrow(FULL_DISK_ERROR);

      await limitFreePages(dependencies.connection, 1000);
      await runWrite();

      expect(await readTransactions(dependencies)).not.toEqual(previousTransactions);
    });
  },
);

it('undoes an import without a free page', async () => {
  const { batchId } = await importCsv(dependencies, accountId, STATEMENT_CSV);
  await limitFreePages(dependencies.connection, 0);

  await undoImport(dependencies, batchId);

  expect(await readTransactions(dependencies)).toHaveLength(1);
});

it('deletes an account without a free page', async () => {
  await importCsv(dependencies, accountId, STATEMENT_CSV);
  await limitFreePages(dependencies.connection, 0);

  await deleteAccount(dependencies, accountId);

  expect(await readTransactions(dependencies)).toEqual([]);
});
