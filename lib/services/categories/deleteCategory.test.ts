import { createBudgetLedger } from '@/test/database/budgetLedger';
import { readRules } from '@/test/database/ledgerState';
import {
  seedAssignment,
  seedCategory,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
} from '@/test/database/seeds';
import { getBudgetMonth } from '../budget/getBudgetMonth';
import { deleteCategory, mergeCategory } from './deleteCategory';
import { getCategoryUsage } from './getCategoryUsage';

const month = '2027-05';

function buildParts(categoryId: string) {
  return [
    { categoryId, amount: -30_00 },
    { categoryId, amount: -20_00 },
  ];
}

describe('deleting', () => {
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
    await seedSplit(dependencies, { accountId, parts: buildParts(categoryId) });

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
});

describe('merging', () => {
  it('moves transactions, split parts and rules to the destination', async () => {
    const { dependencies, accountId, categoryId } = await createBudgetLedger();
    const destinationId = await seedCategory(dependencies, { name: 'Groceries' });
    await seedTransaction(dependencies, { accountId, categoryId });
    await seedSplit(dependencies, { accountId, parts: buildParts(categoryId) });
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
});
