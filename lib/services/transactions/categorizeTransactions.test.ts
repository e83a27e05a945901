import { readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { categorizeTransactions, findUncategorizedMatches } from './categorizeTransactions';

let dependencies: TestDependencies;
let accountId: string;
let categoryId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  accountId = await seedAccount(dependencies);
  categoryId = await seedCategory(dependencies);
});

function findMatches(transactionId: string, categoryChoice = categoryId) {
  return findUncategorizedMatches(dependencies, {
    transactionIds: [transactionId],
    categoryChoice,
  });
}

describe('categorizeTransactions', () => {
  it('gives the category to expenses and to income', async () => {
    const transactionIds = [
      await seedTransaction(dependencies, { accountId }),
      await seedTransaction(dependencies, { accountId, amount: 5_00, kind: 'income' }),
    ];

    await categorizeTransactions(dependencies, { transactionIds, categoryChoice: categoryId });

    expect(await readTransactions(dependencies)).toMatchObject([{ categoryId }, { categoryId }]);
  });

  it('skips splits and transfers with two sides', async () => {
    const transferAccountId = await seedAccount(dependencies);
    const parts = [-7_00, -3_00].map((amount) => ({ categoryId, amount }));
    const transactionIds = [
      await seedSplit(dependencies, { accountId, parts }),
      ...(await seedTransfer(dependencies, { accountId, transferAccountId })),
    ];

    const categorizedIds = await categorizeTransactions(dependencies, {
      transactionIds,
      categoryChoice: categoryId,
    });

    expect(categorizedIds).toEqual([]);
  });
});

describe('findUncategorizedMatches', () => {
  it('finds the uncategorized rows of the same payee, ignoring store numbers', async () => {
    const savedId = await seedTransaction(dependencies, {
      accountId,
      categoryId,
      payee: 'Megamart',
    });
    const matchId = await seedTransaction(dependencies, { accountId, payee: 'MEGAMART #0412' });
    await seedTransaction(dependencies, { accountId, payee: 'Bean Cart' });

    expect(await findMatches(savedId)).toEqual({
      transactionIds: [matchId],
      payee: 'MEGAMART #0412',
    });
  });

  it('does not match rows by a blank payee', async () => {
    const savedId = await seedTransaction(dependencies, { accountId, categoryId, payee: '' });
    await seedTransaction(dependencies, { accountId, payee: '' });

    expect(await findMatches(savedId)).toBeUndefined();
  });

  it('does not offer to mark expenses as income', async () => {
    const savedId = await seedTransaction(dependencies, {
      accountId,
      amount: 5_00,
      kind: 'income',
    });
    await seedTransaction(dependencies, { accountId, amount: -5_00 });

    expect(await findMatches(savedId, 'income')).toBeUndefined();
  });

  it('offers nothing after a category is removed', async () => {
    const savedId = await seedTransaction(dependencies, { accountId });

    expect(await findMatches(savedId, 'uncategorized')).toBeUndefined();
  });
});
