import type { AccountInput } from '@/lib/domain/accounts/accountInput';
import { setNewOpeningBalance, setTransferLinked } from '@/lib/domain/import/reviewEdits';
import { readBalance, readRules, readTransactions } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { buildCsv, confirmReview, importCsv, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { saveAccount } from '../accounts/saveAccount';
import { listAccounts } from '../ledger/ledgerLists';
import { createDueTransactions } from '../recurring/createDueTransactions';
import { listImportHistory, undoImport } from './importHistory';

const RENT_CSV = buildCsv('2027-05-14,OAK PROPERTY ACH,-1450.00');

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
});

async function readLedger() {
  return {
    transactions: await readTransactions(dependencies),
    accounts: await listAccounts(dependencies),
    rules: await readRules(dependencies),
    history: await listImportHistory(dependencies),
  };
}

async function importAndUndo(csv: string) {
  await undoImport(dependencies, (await importCsv(dependencies, accountId, csv)).batchId);
}

async function editAccount(changes: Partial<AccountInput>) {
  const [account] = await listAccounts(dependencies);
  await saveAccount(dependencies, { ...account, ...changes, accountId });
}

it('lets the same file import again in full', async () => {
  await importAndUndo(RENT_CSV);

  expect((await importCsv(dependencies, accountId, RENT_CSV)).rowsImported).toBe(1);
});

it('preserves the entered balance when included history is undone', async () => {
  await importAndUndo(buildCsv('2026-12-10,MEGAMART,-400.00'));

  expect(await readBalance(dependencies, accountId)).toBe(1000_00);
});

it('restores the dates and amounts of matched transfers on both sides', async () => {
  const transferAccountId = await seedAccount(dependencies);
  await seedRecurringRule(dependencies, {
    accountId,
    kind: 'transfer',
    transferAccountId,
    amount: -140_00,
    startDate: '2027-04-12',
  });
  await createDueTransactions(dependencies);
  const previousLedger = await readLedger();

  await importAndUndo(buildCsv('2027-04-14,AUTOPAY,-140.00', '2027-05-14,AUTOPAY,-155.00'));

  expect(await readLedger()).toEqual(previousLedger);
});

it('removes an early occurrence and restores nextDate', async () => {
  const transferAccountId = await seedAccount(dependencies);
  await seedRecurringRule(dependencies, {
    accountId,
    kind: 'transfer',
    transferAccountId,
    startDate: '2027-05-18',
  });
  const previousLedger = await readLedger();

  await importAndUndo(RENT_CSV);

  expect(await readLedger()).toEqual(previousLedger);
});

it('preserves an early occurrence, once, after its rule has advanced', async () => {
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-18' });
  const { batchId } = await importCsv(dependencies, accountId, RENT_CSV);
  dependencies.clock.setToday('2027-06-20');
  await createDueTransactions(dependencies);

  await undoImport(dependencies, batchId);
  await createDueTransactions(dependencies);

  expect(await readTransactions(dependencies)).toMatchObject([
    { date: '2027-05-18' },
    { date: '2027-06-18' },
  ]);
});

it('unlinks and preserves the row of another account, with its earlier kind', async () => {
  await seedTransaction(dependencies, {
    accountId: await seedAccount(dependencies),
    amount: 1450_00,
    kind: 'income',
  });
  const previousLedger = await readLedger();
  const review = setTransferLinked(await reviewCsv(dependencies, accountId, RENT_CSV), 2, true);

  await undoImport(dependencies, (await confirmReview(dependencies, review)).batchId);

  expect(await readLedger()).toEqual(previousLedger);
});

it('preserves a row that a later import of another account has linked', async () => {
  const { batchId } = await importCsv(dependencies, accountId, RENT_CSV);
  const cardId = await seedAccount(dependencies, { type: 'credit' });
  await importCsv(dependencies, cardId, buildCsv('2027-05-15,PAYMENT RECEIVED,1450.00'));

  await undoImport(dependencies, batchId);

  expect(await readTransactions(dependencies)).toMatchObject([
    { accountId: cardId, kind: 'transfer', linkedTransactionId: null },
  ]);
});

it('restores an opening balance that the import replaced', async () => {
  const review = setNewOpeningBalance(await reviewCsv(dependencies, accountId, RENT_CSV), 2000_00);

  await undoImport(dependencies, (await confirmReview(dependencies, review)).batchId);

  expect(await readBalance(dependencies, accountId)).toBe(1000_00);
});

it('preserves an opening balance that the user entered after the import', async () => {
  const review = setNewOpeningBalance(await reviewCsv(dependencies, accountId, RENT_CSV), 2000_00);
  const { batchId } = await confirmReview(dependencies, review);
  await editAccount({ openingBalance: 2400_00 });

  await undoImport(dependencies, batchId);

  expect(await readBalance(dependencies, accountId)).toBe(2400_00);
});

it('counts a matched row that an earlier opening date no longer includes', async () => {
  const fields = { accountId, date: '2026-12-20', amount: -40_00 };
  await seedTransaction(dependencies, { ...fields, isIncludedInOpeningBalance: true });
  const { batchId } = await importCsv(
    dependencies,
    accountId,
    buildCsv('2026-12-21,MEGAMART,-40.00'),
  );
  await editAccount({ openingDate: '2026-12-01' });

  await undoImport(dependencies, batchId);

  expect(await readBalance(dependencies, accountId)).toBe(960_00);
});

it('refuses an import that is not the newest of its account', async () => {
  const { batchId } = await importCsv(dependencies, accountId, RENT_CSV);
  await importCsv(dependencies, accountId, buildCsv('2027-05-15,METRO,-2.80'));

  expect(await undoImport(dependencies, batchId)).toBe(false);
});
