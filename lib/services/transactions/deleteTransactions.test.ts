import { insertImportBatch } from '@/lib/db/repositories/import/importBatches';
import { selectSplitParts } from '@/lib/db/repositories/ledger/splitParts';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { deleteTransactions } from './deleteTransactions';
import { restoreTransactions } from './restoreTransactions';

const BANK_FIELDS = { fingerprint: 'abc', bankPayeeKey: 'metro', bankDate: '2027-05-04' };

let dependencies: TestDependencies;
let accountId: string;
let savingsId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  savingsId = await seedAccount(dependencies, { name: 'Savings' });
});

function readDeletedFingerprints() {
  return dependencies.connection.getAllAsync(
    'SELECT account_id AS accountId, date, fingerprint FROM deleted_fingerprints',
  );
}

function deleteRecord(tableName: string, id: string) {
  return dependencies.connection.runAsync(`DELETE FROM ${tableName} WHERE id = $id`, { id });
}

function seedSplitInCategory(categoryId: string) {
  const parts = [-7_00, -3_00].map((amount) => ({ categoryId, amount }));
  return seedSplit(dependencies, { accountId, parts });
}

async function seedImportBatch() {
  const { connection, crypto, clock } = dependencies;
  const id = crypto.createId();
  await insertImportBatch(connection, {
    id,
    accountId,
    profileId: null,
    fileName: 'may.csv',
    importedAt: clock.getTimestamp(),
    importDate: clock.getToday(),
    rowsImported: 1,
    rowsSkipped: 0,
    previousOpeningBalance: null,
  });
  return id;
}

describe('deleteTransactions', () => {
  it('returns the balance to its earlier value', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId, amount: -45_50 });

    await deleteTransactions(dependencies, [transactionId]);

    expect(await readBalance(dependencies, accountId)).toBe(1000_00);
  });

  it('deletes both sides of a transfer', async () => {
    const [outflowId] = await seedTransfer(dependencies, {
      accountId,
      transferAccountId: savingsId,
    });

    await deleteTransactions(dependencies, [outflowId]);

    expect(await readTransactions(dependencies)).toEqual([]);
  });

  it('records a fingerprint with the date that the bank wrote', async () => {
    const transactionId = await seedTransaction(dependencies, {
      accountId,
      date: '2027-05-10',
      ...BANK_FIELDS,
    });

    await deleteTransactions(dependencies, [transactionId]);

    expect(await readDeletedFingerprints()).toEqual([
      { accountId, date: '2027-05-04', fingerprint: 'abc' },
    ]);
  });

  it('ignores an id that does not exist', async () => {
    expect(await deleteTransactions(dependencies, ['missing'])).toEqual({
      transactions: [],
      splitParts: [],
    });
  });
});

describe('restoreTransactions', () => {
  it('restores the ids, sequences and links of a transfer after a later insert', async () => {
    const transferIds = await seedTransfer(dependencies, {
      accountId,
      transferAccountId: savingsId,
    });
    const expectedRows = await readTransactions(dependencies);
    const deletedRows = await deleteTransactions(dependencies, transferIds);
    await seedTransaction(dependencies, { accountId });

    await restoreTransactions(dependencies, deletedRows);

    expect((await readTransactions(dependencies)).slice(0, 2)).toEqual(expectedRows);
  });

  it('restores the parts of a split', async () => {
    const transactionId = await seedSplitInCategory(await seedCategory(dependencies));
    const expectedParts = await selectSplitParts(dependencies.connection, [transactionId]);
    const deletedRows = await deleteTransactions(dependencies, [transactionId]);

    await restoreTransactions(dependencies, deletedRows);

    expect(await selectSplitParts(dependencies.connection, [transactionId])).toEqual(expectedParts);
  });

  it('removes one record of a fingerprint that two deleted rows share', async () => {
    const firstId = await seedTransaction(dependencies, { accountId, ...BANK_FIELDS });
    const secondId = await seedTransaction(dependencies, { accountId, ...BANK_FIELDS });
    await deleteTransactions(dependencies, [firstId]);
    const deletedRows = await deleteTransactions(dependencies, [secondId]);

    await restoreTransactions(dependencies, deletedRows);

    expect(await readDeletedFingerprints()).toHaveLength(1);
  });

  it.each([
    ['categoryId', 'categories', () => seedCategory(dependencies)],
    [
      'recurringRuleId',
      'recurring_rules',
      () => seedRecurringRule(dependencies, { accountId, startDate: '2027-06-01' }),
    ],
    ['importBatchId', 'import_batches', seedImportBatch],
  ])('clears a %s that no longer exists', async (fieldName, tableName, seedRecord) => {
    const recordId = await seedRecord();
    const transactionId = await seedTransaction(dependencies, { accountId, [fieldName]: recordId });
    const deletedRows = await deleteTransactions(dependencies, [transactionId]);
    await deleteRecord(tableName, recordId);

    await restoreTransactions(dependencies, deletedRows);

    expect(await readTransactions(dependencies)).toMatchObject([{ [fieldName]: null }]);
  });

  it('clears the category of a part when it no longer exists', async () => {
    const categoryId = await seedCategory(dependencies);
    const transactionId = await seedSplitInCategory(categoryId);
    const deletedRows = await deleteTransactions(dependencies, [transactionId]);
    await deleteRecord('categories', categoryId);

    await restoreTransactions(dependencies, deletedRows);

    expect(await selectSplitParts(dependencies.connection, [transactionId])).toMatchObject([
      { categoryId: null },
      { categoryId: null },
    ]);
  });

  it('restores one side of a transfer whose other account no longer exists', async () => {
    const [outflowId] = await seedTransfer(dependencies, {
      accountId,
      transferAccountId: savingsId,
    });
    const deletedRows = await deleteTransactions(dependencies, [outflowId]);
    await deleteRecord('accounts', savingsId);

    await restoreTransactions(dependencies, deletedRows);

    expect(await readTransactions(dependencies)).toMatchObject([
      { id: outflowId, linkedTransactionId: null },
    ]);
  });
});
