import { deleteAccount } from '@/lib/services/accounts/deleteAccount';
import { saveAccount } from '@/lib/services/accounts/saveAccount';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import { mergeCategory } from '@/lib/services/categories/mergeCategory';
import { undoImport } from '@/lib/services/import/importHistory';
import { listAccounts } from '@/lib/services/ledger/ledgerLists';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import { changeCurrency } from '@/lib/services/settings/changeCurrency';
import { deleteTransactions } from '@/lib/services/transactions/deleteTransactions';
import { restoreTransactions } from '@/lib/services/transactions/restoreTransactions';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import { interceptStatements } from '@/test/database/faults';
import { readAllTables } from '@/test/database/fullLedger';
import { readTransactions } from '@/test/database/ledgerState';
import { createHousehold, type Household } from '@/test/household/createHousehold';
import { buildCsv, confirmReview, importCsv, reviewCsv } from '@/test/importCsv';
import { createBackupFile, readBackupContents } from '../restoreBackupFile';
import { waitForAlertDelivery } from '../waitForAlertDelivery';

type RunWrite = () => Promise<unknown>;

/** Confirming this review adds a row, matches one, links a transfer and advances a rule. */
async function reviewStatement({ dependencies, ids }: Household) {
  dependencies.clock.setToday('2027-05-12');
  await createDueTransactions(dependencies);
  await importCsv(dependencies, ids.Savings, buildCsv('2027-05-07,FROM CHECKING,300.00'));
  const csv = buildCsv(
    '2027-05-03,OAK PROPERTY ACH,-1450.00',
    '2027-05-07,SUNNY DAYCARE,-1100.00',
    '2027-05-07,TO SAVINGS,-300.00',
    '2027-05-12,ACME PAYROLL,1900.00',
  );
  return reviewCsv(dependencies, ids.Checking, csv);
}

async function listTransactionIds({ dependencies }: Household) {
  return (await readTransactions(dependencies)).map(({ id }) => id);
}

/** Each function prepares the household, and returns the write whose statements fail. */
const WRITE_PREPARATIONS: Record<string, (household: Household) => Promise<RunWrite>> = {
  async 'an import'(household) {
    const review = await reviewStatement(household);
    return () => confirmReview(household.dependencies, review);
  },
  async 'undoing an import'(household) {
    const { batchId } = await confirmReview(
      household.dependencies,
      await reviewStatement(household),
    );
    return () => undoImport(household.dependencies, batchId);
  },
  async 'a catch-up'({ dependencies }) {
    dependencies.clock.setToday('2027-07-01');
    return () => createDueTransactions(dependencies);
  },
  async 'a new transfer'({ dependencies, ids }) {
    return () => saveTransaction(dependencies, buildOverdrawingTransfer(ids));
  },
  async 'moving a transfer to another account'({ dependencies, ids }) {
    const transfer = buildOverdrawingTransfer(ids);
    const transactionId = await saveTransaction(dependencies, transfer);
    return () =>
      saveTransaction(dependencies, { ...transfer, transactionId, transferAccountId: ids.Card });
  },
  async 'a currency change that adds a digit'({ dependencies }) {
    return () => changeCurrency(dependencies, 'KWD');
  },
  async 'a currency change that rounds'({ dependencies }) {
    return () => changeCurrency(dependencies, 'JPY');
  },
  async 'deleting an account'({ dependencies, ids }) {
    return () => deleteAccount(dependencies, ids.Savings);
  },
  async 'deleting transactions'(household) {
    const transactionIds = await listTransactionIds(household);
    return () => deleteTransactions(household.dependencies, transactionIds);
  },
  async 'undoing a deletion'(household) {
    const rows = await deleteTransactions(
      household.dependencies,
      await listTransactionIds(household),
    );
    return () => restoreTransactions(household.dependencies, rows);
  },
  async 'merging categories'({ dependencies, ids }) {
    return () => mergeCategory(dependencies, { sourceId: ids.Food, destinationId: ids.Coffee });
  },
  async 'a restore'({ dependencies }) {
    const source = await createHousehold('2027-05-31');
    const contents = await readBackupContents(
      dependencies,
      await createBackupFile(source.dependencies),
    );
    dependencies.clock.setToday('2027-07-01');
    return () => restoreBackup(dependencies, contents);
  },
};

function buildOverdrawingTransfer(ids: Household['ids']) {
  return {
    accountId: ids.Checking,
    transferAccountId: ids.Savings,
    categoryChoice: 'transfer',
    date: '2027-04-30',
    amount: -5000_00,
    payee: '',
    memo: '',
  };
}

/** Checking has a minimum balance, so that every write also runs the statements of its alert. */
async function createMonitoredHousehold() {
  const household = await createHousehold('2027-04-30');
  const [checking] = await listAccounts(household.dependencies);
  await saveAccount(household.dependencies, {
    ...checking,
    accountId: checking.id,
    minThreshold: 0,
  });
  return household;
}

/**
 * Yields the outcome of `runWrite` with its first statement failing, then its second, to COMMIT.
 */
async function* failEachStatement({ dependencies }: Household, runWrite: RunWrite) {
  let failedSql: string | undefined;
  for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex += 1) {
    let statementCount = 0;
    const stopIntercepting = interceptStatements(dependencies.connection, (sql) => {
      if (statementCount++ !== failingIndex) return;
      failedSql = sql;
      throw new Error('injected failure');
    });
    const [outcome] = await Promise.allSettled([runWrite()]);
    stopIntercepting();
    if (statementCount <= failingIndex) throw new Error('runWrite must issue COMMIT');
    yield outcome;
  }
}

describe.each(Object.entries(WRITE_PREPARATIONS))('%s', (_description, prepareWrite) => {
  it('rejects and changes nothing, whichever statement fails', async () => {
    const household = await createMonitoredHousehold();
    const runWrite = await prepareWrite(household);
    const expectedTables = await readAllTables(household.dependencies);

    for await (const outcome of failEachStatement(household, runWrite)) {
      expect(outcome).toEqual({ status: 'rejected', reason: new Error('injected failure') });
      expect(await readAllTables(household.dependencies)).toEqual(expectedTables);
    }
  });

  it('ends with its only COMMIT', async () => {
    const household = await createMonitoredHousehold();
    const runWrite = await prepareWrite(household);
    const statements: string[] = [];
    interceptStatements(household.dependencies.connection, (sql) => statements.push(sql));

    await runWrite();

    expect(statements.slice(statements.indexOf('COMMIT'))).toEqual(['COMMIT']);
  });
});

it('notifies only for the retry that succeeds', async () => {
  const household = await createMonitoredHousehold();
  const { dependencies, ids } = household;
  const saveTransfer = () => saveTransaction(dependencies, buildOverdrawingTransfer(ids));
  for await (const outcome of failEachStatement(household, saveTransfer))
    expect(outcome.status).toBe('rejected');

  await saveTransfer();
  await waitForAlertDelivery();

  expect(dependencies.notifications.sentNotifications).toHaveLength(1);
});
