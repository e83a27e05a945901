import { createBudgetLedger } from '@/test/database/budgetLedger';
import { seedAssignment, seedCategory, seedSplit, seedTransaction } from '@/test/database/seeds';
import { assignAmounts } from './assignAmounts';
import { getBudgetMonth } from './getBudgetMonth';
import { getUnbudgetedSpending, startBudgetingFrom } from './startBudgeting';

const month = '2027-05';

/** Food spent 300 in December and, in a split, 140 in March. */
async function createLedgerWithHistory() {
  const ledger = await createBudgetLedger();
  const { dependencies, accountId, categoryId } = ledger;
  await seedTransaction(dependencies, {
    accountId,
    categoryId,
    date: '2026-12-31',
    amount: -300_00,
  });
  const parts = [
    { categoryId, amount: -140_00 },
    { categoryId: null, amount: -40_00 },
  ];
  await seedSplit(dependencies, { accountId, date: '2027-03-01', parts });
  return ledger;
}

it('finds no unbudgeted spending in a ledger without transactions', async () => {
  const { dependencies } = await createBudgetLedger();

  expect(await getUnbudgetedSpending(dependencies, month)).toEqual({ monthCount: 0, spent: 0 });
});

it('sums the categorized spending before the month', async () => {
  const { dependencies, accountId, categoryId } = await createLedgerWithHistory();
  await seedTransaction(dependencies, { accountId, categoryId, date: '2027-05-01' });

  expect(await getUnbudgetedSpending(dependencies, month)).toEqual({
    monthCount: 2,
    spent: 440_00,
  });
});

it('carries nothing over from the unbudgeted months, refunds included', async () => {
  const { dependencies, accountId, categoryId } = await createLedgerWithHistory();
  await seedTransaction(dependencies, { accountId, categoryId, date: '2027-04-06', amount: 90_00 });

  await startBudgetingFrom(dependencies, month);

  expect((await getBudgetMonth(dependencies, month)).totals.carriedOver).toBe(0);
});

it('leaves a month unchanged when any category has an assignment in it', async () => {
  const { dependencies } = await createLedgerWithHistory();
  const categoryId = await seedCategory(dependencies, { name: 'Rent' });
  await seedAssignment(dependencies, { categoryId, month: '2027-03', assigned: 1_00 });

  await startBudgetingFrom(dependencies, month);

  expect((await getBudgetMonth(dependencies, '2027-03')).totals.assigned).toBe(1_00);
});

it('finds the same spending again after an undo', async () => {
  const { dependencies } = await createLedgerWithHistory();
  const result = await startBudgetingFrom(dependencies, month);
  if (result.status !== 'saved') throw new Error(`startBudgetingFrom returned ${result.status}`);

  await assignAmounts(dependencies, result.previousAssignments);

  expect((await getUnbudgetedSpending(dependencies, month)).spent).toBe(440_00);
});
