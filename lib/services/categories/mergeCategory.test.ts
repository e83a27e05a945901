import { createBudgetLedger } from '@/test/database/budgetLedger';
import {
  seedAssignment,
  seedCategory,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
} from '@/test/database/seeds';
import { getBudgetMonth } from '../budget/getBudgetMonth';
import { getCategoryUsage } from './getCategoryUsage';
import { mergeCategory } from './mergeCategory';

const month = '2027-05';

it('moves transactions, split parts and rules to the destination', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  const destinationId = await seedCategory(dependencies, { name: 'Groceries' });
  await seedTransaction(dependencies, { accountId, categoryId });
  const parts = [-30_00, -20_00].map((amount) => ({ categoryId, amount }));
  await seedSplit(dependencies, { accountId, parts });
  await seedRecurringRule(dependencies, { accountId, categoryId, startDate: '2027-06-01' });

  await mergeCategory(dependencies, { sourceId: categoryId, destinationId });

  const usage = await getCategoryUsage(dependencies, destinationId);
  expect(usage).toMatchObject({ transactionCount: 2, ruleCount: 1 });
});

it('adds up the assignments of each month', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  const destinationId = await seedCategory(dependencies, { name: 'Groceries' });
  await seedAssignment(dependencies, { categoryId, month: '2027-04', assigned: 5_00 });
  await seedAssignment(dependencies, { categoryId, month, assigned: 100_00 });
  await seedAssignment(dependencies, { categoryId: destinationId, month, assigned: 20_00 });

  await mergeCategory(dependencies, { sourceId: categoryId, destinationId });

  const { categories } = await getBudgetMonth(dependencies, month);
  expect(categories).toMatchObject([{ name: 'Groceries', carriedOver: 5_00, assigned: 120_00 }]);
});
