import { selectSplitParts } from '@/lib/db/repositories/ledger/splitParts';
import type { TransactionInput } from '@/lib/domain/transactions/transactionInput';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { saveTransaction } from './saveTransaction';

const BANK_FIELDS = { fingerprint: 'abc', bankPayeeKey: 'bank text', bankDate: '2027-05-15' };
const PARTS = [
  { categoryId: null, amount: -7_00 },
  { categoryId: null, amount: -3_00 },
];

let dependencies: TestDependencies;
let accountId: string;
let savingsId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies, {
    openingBalance: 1000_00,
    openingDate: '2027-01-01',
  });
  savingsId = await seedAccount(dependencies, { name: 'Savings', openingDate: '2027-01-01' });
});

function saveRow(fields: Partial<TransactionInput>) {
  return saveTransaction(dependencies, {
    accountId,
    date: '2027-05-15',
    amount: -10_00,
    payee: '',
    memo: '',
    categoryChoice: 'uncategorized',
    ...fields,
  });
}

function saveTransferToSavings(fields: Partial<TransactionInput>) {
  return saveRow({ categoryChoice: 'transfer', transferAccountId: savingsId, ...fields });
}

async function seedTransferToSavings() {
  const [transactionId] = await seedTransfer(dependencies, {
    accountId,
    transferAccountId: savingsId,
  });
  return transactionId;
}

async function readAccountRows(id: string) {
  return (await readTransactions(dependencies)).filter((row) => row.accountId === id);
}

function readParts(transactionId: string) {
  return dependencies.database.runExclusive((connection) =>
    selectSplitParts(connection, [transactionId]),
  );
}

describe('income and refunds', () => {
  it('marks an inflow without a category as income', async () => {
    await saveRow({ amount: 50_00 });

    expect(await readTransactions(dependencies)).toMatchObject([{ kind: 'income' }]);
  });

  it('leaves an inflow to a credit account uncategorized', async () => {
    const cardId = await seedAccount(dependencies, { type: 'credit' });

    await saveRow({ accountId: cardId, amount: 50_00 });

    expect(await readTransactions(dependencies)).toMatchObject([{ kind: 'standard' }]);
  });

  it('saves an inflow with a category as a refund', async () => {
    const categoryId = await seedCategory(dependencies);

    await saveRow({ amount: 50_00, categoryChoice: categoryId });

    expect(await readTransactions(dependencies)).toMatchObject([{ kind: 'standard', categoryId }]);
  });

  it('does not turn an edited uncategorized refund into income', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId, amount: 90_00 });

    await saveRow({ transactionId, amount: 95_00 });

    expect(await readTransactions(dependencies)).toMatchObject([{ kind: 'standard' }]);
  });

  it('marks an uncategorized expense as income when its sign is corrected', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId, amount: -90_00 });

    await saveRow({ transactionId, amount: 90_00 });

    expect(await readTransactions(dependencies)).toMatchObject([{ kind: 'income' }]);
  });
});

describe('editing', () => {
  it('preserves the bank fields of an imported row', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId, ...BANK_FIELDS });

    await saveRow({ transactionId, date: '2027-05-01', amount: -1_00, payee: 'Renamed' });

    expect(await readTransactions(dependencies)).toMatchObject([
      { payee: 'Renamed', ...BANK_FIELDS },
    ]);
  });

  it('rejects a transactionId that does not exist', async () => {
    await expect(saveRow({ transactionId: 'missing' })).rejects.toThrow('missing does not exist');
  });
});

describe('opening balance', () => {
  it('does not move the balance with an included row', async () => {
    await saveRow({ date: '2027-01-01', isIncludedInOpeningBalance: true });

    expect(await readBalance(dependencies, accountId)).toBe(1000_00);
  });

  it('does not include a row dated after the opening date', async () => {
    await saveRow({ date: '2027-01-02', isIncludedInOpeningBalance: true });

    expect(await readBalance(dependencies, accountId)).toBe(990_00);
  });

  it('includes the other side that an included row gains', async () => {
    const fields = { date: '2026-12-01', isIncludedInOpeningBalance: true };
    const transactionId = await seedTransaction(dependencies, { accountId, ...fields });

    await saveTransferToSavings({ transactionId, ...fields });

    expect(await readBalance(dependencies, savingsId)).toBe(0);
  });
});

describe('transfers', () => {
  it('creates two opposite rows that link to each other', async () => {
    const transactionId = await saveTransferToSavings({ amount: -250_00 });

    const [outflow, inflow] = await readTransactions(dependencies);
    expect(outflow).toMatchObject({ id: transactionId, linkedTransactionId: inflow.id });
    expect(inflow).toMatchObject({
      accountId: savingsId,
      amount: 250_00,
      linkedTransactionId: transactionId,
    });
  });

  it('creates one side without a transferAccountId', async () => {
    await saveRow({ categoryChoice: 'transfer' });

    expect(await readTransactions(dependencies)).toMatchObject([
      { kind: 'transfer', linkedTransactionId: null },
    ]);
  });

  it('rejects a transfer within one account', async () => {
    await expect(saveTransferToSavings({ accountId: savingsId })).rejects.toThrow('must differ');
  });

  it('changes the amount of both sides', async () => {
    const transactionId = await seedTransferToSavings();

    await saveTransferToSavings({ transactionId, amount: -30_00 });

    expect(await readTransactions(dependencies)).toMatchObject([
      { amount: -30_00 },
      { amount: 30_00 },
    ]);
  });

  it('preserves the date of the other side', async () => {
    const transactionId = await seedTransferToSavings();

    await saveTransferToSavings({ transactionId, date: '2027-05-13' });

    expect(await readAccountRows(savingsId)).toMatchObject([{ date: '2027-05-15' }]);
  });

  it('changes a memo that both sides shared', async () => {
    const transactionId = await seedTransferToSavings();

    await saveTransferToSavings({ transactionId, memo: 'Vacation' });

    expect(await readAccountRows(savingsId)).toMatchObject([{ memo: 'Vacation' }]);
  });

  it('moves the other side to a new transfer account', async () => {
    const walletId = await seedAccount(dependencies, { name: 'Wallet' });
    const transactionId = await seedTransferToSavings();

    await saveRow({ transactionId, categoryChoice: 'transfer', transferAccountId: walletId });

    expect(await readTransactions(dependencies)).toMatchObject([
      { accountId },
      { accountId: walletId, linkedTransactionId: transactionId },
    ]);
  });

  it('reverses a transfer whose accounts are swapped', async () => {
    const transactionId = await seedTransferToSavings();

    await saveRow({
      transactionId,
      categoryChoice: 'transfer',
      accountId: savingsId,
      transferAccountId: accountId,
    });

    expect(await readTransactions(dependencies)).toMatchObject([
      { accountId: savingsId, amount: -10_00 },
      { accountId, amount: 10_00 },
    ]);
  });
});

describe('splits', () => {
  it('stores the parts in order', async () => {
    const transactionId = await saveRow({ categoryChoice: 'split', parts: PARTS });

    expect(await readParts(transactionId)).toMatchObject(PARTS);
  });

  it('replaces the parts of an edited split', async () => {
    const transactionId = await seedSplit(dependencies, { accountId, parts: PARTS });
    const parts = [-1_00, -2_00, -7_00].map((amount) => ({ categoryId: null, amount }));

    await saveRow({ transactionId, categoryChoice: 'split', parts });

    expect(await readParts(transactionId)).toMatchObject(parts);
  });

  it('saves nothing when the parts do not total the amount', async () => {
    await expect(
      saveRow({ categoryChoice: 'split', parts: PARTS, amount: -11_00 }),
    ).rejects.toThrow('must total');

    expect(await readTransactions(dependencies)).toEqual([]);
  });

  it('rejects a single part', async () => {
    const parts = [{ categoryId: null, amount: -10_00 }];

    await expect(saveRow({ categoryChoice: 'split', parts })).rejects.toThrow('at least 2');
  });
});

describe('conversions', () => {
  it('adds the other side when a plain row becomes a transfer', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId });

    await saveTransferToSavings({ transactionId });

    expect(await readAccountRows(savingsId)).toMatchObject([
      { amount: 10_00, linkedTransactionId: transactionId },
    ]);
  });

  it('links an imported opposite row instead of adding a second one', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId });
    const importedId = await seedTransaction(dependencies, {
      accountId: savingsId,
      date: '2027-05-13',
      amount: 10_00,
      kind: 'income',
      ...BANK_FIELDS,
    });

    await saveTransferToSavings({ transactionId });

    expect(await readAccountRows(savingsId)).toMatchObject([
      { id: importedId, kind: 'transfer', linkedTransactionId: transactionId },
    ]);
  });

  it.each(['uncategorized', 'income', 'split', 'transfer'])(
    'removes the other side when a transfer is saved as %s without an account',
    async (categoryChoice) => {
      const transactionId = await seedTransferToSavings();

      await saveRow({ transactionId, categoryChoice, parts: PARTS });

      expect(await readTransactions(dependencies)).toMatchObject([
        { id: transactionId, linkedTransactionId: null },
      ]);
    },
  );

  it('preserves an imported other side as an uncategorized row', async () => {
    const [, transactionId] = await seedTransfer(dependencies, {
      accountId: savingsId,
      transferAccountId: accountId,
      amount: 10_00,
      ...BANK_FIELDS,
    });

    await saveRow({ transactionId });

    expect(await readAccountRows(savingsId)).toMatchObject([
      { kind: 'standard', linkedTransactionId: null },
    ]);
  });

  it('adds the parts when a plain row becomes a split', async () => {
    const categoryId = await seedCategory(dependencies);
    const transactionId = await seedTransaction(dependencies, { accountId, categoryId });

    await saveRow({ transactionId, categoryChoice: 'split', parts: PARTS });

    expect(await readParts(transactionId)).toMatchObject(PARTS);
  });

  it.each(['uncategorized', 'income', 'transfer'])(
    'removes the parts when a split becomes %s',
    async (categoryChoice) => {
      const transactionId = await seedSplit(dependencies, { accountId, parts: PARTS });

      await saveRow({ transactionId, categoryChoice, transferAccountId: savingsId });

      expect(await readParts(transactionId)).toEqual([]);
    },
  );
});
