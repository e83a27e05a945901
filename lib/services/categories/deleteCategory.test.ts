import { createBudgetLedger } from '@/test/database/budgetLedger';
import { readRules } from '@/test/database/ledgerState';
import {
  seedAssignment,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
} from '@/test/database/seeds';
import { getBudgetMonth } from '../budget/getBudgetMonth';
import { deleteCategory } from './deleteCategory';

const month = '2027-05';

it('returns the assignments to "To assign"', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  await seedTransaction(dependencies, { accountId, kind: 'income', amount: 800_00 });
  await seedAssignment(dependencies, { categoryId, month, assigned: 150_00 });

  await deleteCategory(dependencies, categoryId);

  expect((await getBudgetMonth(dependencies, month)).toAssign).toBe(800_00);
});

it('does not turn a refund into income', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  await seedTransaction(dependencies, { accountId, categoryId, amount: -90_00 });
  await seedTransaction(dependencies, { accountId, categoryId, amount: 90_00 });

  await deleteCategory(dependencies, categoryId);

  const budget = await getBudgetMonth(dependencies, month);
  expect(budget).toMatchObject({ income: 0, uncategorized: { transactionCount: 2 } });
});

it('uncategorizes split parts', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  const parts = [-30_00, -20_00].map((amount) => ({ categoryId, amount }));
  await seedSplit(dependencies, { accountId, parts });

  await deleteCategory(dependencies, categoryId);

  expect((await getBudgetMonth(dependencies, month)).uncategorized.activity).toBe(-50_00);
});

it('uncategorizes recurring rules', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  await seedRecurringRule(dependencies, { accountId, categoryId, startDate: '2027-06-01' });

  await deleteCategory(dependencies, categoryId);

  const rules = await readRules(dependencies);
  expect(rules).toMatchObject([{ kind: 'standard', categoryId: null }]);
});
