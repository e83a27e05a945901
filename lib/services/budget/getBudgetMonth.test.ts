import { createBudgetLedger } from '@/test/database/budgetLedger';
import {
  seedAssignment,
  seedCategory,
  seedRecurringRule,
  seedSplit,
  seedTransaction,
} from '@/test/database/seeds';
import { getBudgetMonth } from './getBudgetMonth';

it('carries overspending forward without also reducing "To assign"', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  for (const month of ['2027-04', '2027-05']) {
    await seedTransaction(dependencies, {
      accountId,
      kind: 'income',
      date: `${month}-01`,
      amount: 200_00,
    });
    await seedAssignment(dependencies, { categoryId, month, assigned: 200_00 });
  }
  await seedTransaction(dependencies, {
    accountId,
    categoryId,
    date: '2027-04-30',
    amount: -230_00,
  });

  const budget = await getBudgetMonth(dependencies, '2027-05');

  expect(budget).toMatchObject({ toAssign: 0, categories: [{ available: 170_00 }] });
});

it('counts an inflow with a category as a refund, not as income', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  await seedTransaction(dependencies, { accountId, categoryId, amount: 90_00 });

  const budget = await getBudgetMonth(dependencies, '2027-05');

  expect(budget).toMatchObject({ income: 0, categories: [{ activity: 90_00 }] });
});

it('counts a transfer as neither income nor activity', async () => {
  const { dependencies, accountId } = await createBudgetLedger();
  const expectedBudget = await getBudgetMonth(dependencies, '2027-05');
  await seedTransaction(dependencies, { accountId, kind: 'transfer', amount: 300_00 });

  expect(await getBudgetMonth(dependencies, '2027-05')).toEqual(expectedBudget);
});

it('counts each split part in its own category', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  const parts = [
    { categoryId, amount: -140_00 },
    { categoryId: null, amount: -40_00 },
  ];
  await seedSplit(dependencies, { accountId, parts });

  const budget = await getBudgetMonth(dependencies, '2027-05');

  expect(budget).toMatchObject({
    categories: [{ activity: -140_00 }],
    uncategorized: { activity: -40_00, transactionCount: 1 },
  });
});

it('reports later assignments without subtracting them from "To assign"', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month: '2027-06', assigned: 80_00 });

  const budget = await getBudgetMonth(dependencies, '2027-05');

  expect(budget).toMatchObject({ toAssign: 0, assignedLater: 80_00 });
});

it('includes an archived category in its group’s subtotal', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  const archivedId = await seedCategory(dependencies, { name: 'Gym', archived: true });
  await seedAssignment(dependencies, { categoryId, month: '2027-05', assigned: 80_00 });
  await seedAssignment(dependencies, { categoryId: archivedId, month: '2027-05', assigned: 5_00 });

  const { groups } = await getBudgetMonth(dependencies, '2027-05');

  expect(groups).toMatchObject([{ assigned: 85_00, available: 85_00 }]);
});

describe('expected income', () => {
  const PAY_RULE = {
    kind: 'income',
    amount: 1900_00,
    frequency: 'biweekly',
    startDate: '2027-04-02',
    nextDate: '2027-05-28',
  } as const;

  it('adds the occurrences that are still due to the income received', async () => {
    const { dependencies, accountId } = await createBudgetLedger();
    await seedRecurringRule(dependencies, { ...PAY_RULE, accountId });
    await seedTransaction(dependencies, { accountId, kind: 'income', amount: 1950_00 });

    expect((await getBudgetMonth(dependencies, '2027-05')).expectedIncome).toBe(3850_00);
  });

  it('counts only the occurrences of the viewed month', async () => {
    const { dependencies, accountId } = await createBudgetLedger();
    await seedRecurringRule(dependencies, { ...PAY_RULE, accountId });

    expect((await getBudgetMonth(dependencies, '2027-10')).expectedIncome).toBe(5700_00);
  });

  it('ignores a paused rule', async () => {
    const { dependencies, accountId } = await createBudgetLedger();
    await seedRecurringRule(dependencies, { ...PAY_RULE, accountId, active: false });

    expect((await getBudgetMonth(dependencies, '2027-05')).expectedIncome).toBe(0);
  });
});
