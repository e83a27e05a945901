import { seedAccount, seedCategory, seedSplit, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { getTransactionTotals } from './getTransactionTotals';

async function createLedgerWithEveryKind() {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  const categoryId = await seedCategory(dependencies, { id: 'food' });
  await seedTransaction(dependencies, { accountId, categoryId, amount: -160_00 });
  await seedTransaction(dependencies, { accountId, amount: -9_00 });
  await seedTransaction(dependencies, { accountId, kind: 'income', amount: 1900_00 });
  await seedTransaction(dependencies, { accountId, kind: 'transfer', amount: -300_00 });
  await seedSplit(dependencies, {
    accountId,
    parts: [
      { categoryId, amount: -140_00 },
      { categoryId: null, amount: -40_00 },
    ],
  });
  return dependencies;
}

it.each([
  ['food', 2, -300_00],
  ['uncategorized', 2, -49_00],
  ['spending', 3, -349_00],
  ['income', 1, 1900_00],
])(
  'totals the rows and split parts that count as %s',
  async (categoryChoice, transactionCount, total) => {
    const dependencies = await createLedgerWithEveryKind();

    const totals = await getTransactionTotals(dependencies, { categoryChoice });

    expect(totals).toEqual({ transactionCount, total });
  },
);
