import { createBudgetLedger } from '@/test/database/budgetLedger';
import { seedAssignment, seedCategory, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { getAutoAssignPlans } from './getAutoAssignPlans';

const month = '2027-05';

it('raises an assignment to its target', async () => {
  const dependencies = await createTestLedger();
  const categoryId = await seedCategory(dependencies, { targetAmount: 400_00 });
  await seedAssignment(dependencies, { categoryId, month, assigned: 150_00 });

  const { targets } = await getAutoAssignPlans(dependencies, month);

  expect(targets).toMatchObject([{ currentAmount: 150_00, nextAmount: 400_00 }]);
});

it('does not lower an assignment to its target', async () => {
  const dependencies = await createTestLedger();
  const categoryId = await seedCategory(dependencies, { targetAmount: 400_00 });
  await seedAssignment(dependencies, { categoryId, month, assigned: 450_00 });

  expect((await getAutoAssignPlans(dependencies, month)).targets).toEqual([]);
});

it('skips an archived category', async () => {
  const dependencies = await createTestLedger();
  await seedCategory(dependencies, { targetAmount: 400_00, archived: true });

  expect((await getAutoAssignPlans(dependencies, month)).targets).toEqual([]);
});

it('copies the previous month’s assignment', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month: '2027-04', assigned: 320_00 });

  const { previousMonth } = await getAutoAssignPlans(dependencies, month);

  expect(previousMonth).toMatchObject([{ nextAmount: 320_00 }]);
});

it('preserves an assignment for which no strategy has an amount', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month, assigned: 320_00 });

  const plans = await getAutoAssignPlans(dependencies, month);

  expect(plans).toEqual({ targets: [], previousMonth: [], averageSpent: [] });
});

it('averages the spending of only the three previous months', async () => {
  const { dependencies, accountId, categoryId } = await createBudgetLedger();
  for (const date of ['2027-01-31', '2027-02-01', '2027-04-30', '2027-05-01'])
    await seedTransaction(dependencies, { accountId, categoryId, date, amount: -100_00 });

  const { averageSpent } = await getAutoAssignPlans(dependencies, month);

  expect(averageSpent).toMatchObject([{ nextAmount: 66_67 }]);
});
