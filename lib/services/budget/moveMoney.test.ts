import { TO_ASSIGN_ID } from '@/lib/domain/budget/moneyMove';
import { MAX_AMOUNT } from '@/lib/domain/money/money';
import { createBudgetLedger, readAssignedAmounts } from '@/test/database/budgetLedger';
import { seedAssignment, seedCategory } from '@/test/database/seeds';
import { moveMoney } from './moveMoney';

const month = '2027-05';

it('moves money between categories', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  const destinationId = await seedCategory(dependencies, { name: 'Rent' });
  await seedAssignment(dependencies, { categoryId, month, assigned: 100_00 });

  await moveMoney(dependencies, { month, sourceId: categoryId, destinationId, amount: 30_00 });

  expect(await readAssignedAmounts(dependencies, month)).toEqual([70_00, 30_00]);
});

it('returns carried-over money to "To assign" as a negative assignment', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month: '2027-04', assigned: 100_00 });

  await moveMoney(dependencies, {
    month,
    sourceId: categoryId,
    destinationId: TO_ASSIGN_ID,
    amount: 30_00,
  });

  expect(await readAssignedAmounts(dependencies, month)).toEqual([-30_00]);
});

it('moves nothing when the destination would exceed MAX_AMOUNT', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  const sourceId = await seedCategory(dependencies, { name: 'Rent' });
  await seedAssignment(dependencies, { categoryId, month, assigned: MAX_AMOUNT });

  const result = await moveMoney(dependencies, {
    month,
    sourceId,
    destinationId: categoryId,
    amount: 1,
  });

  expect(result).toEqual({ status: 'tooLarge' });
  expect(await readAssignedAmounts(dependencies, month)).toEqual([MAX_AMOUNT, 0]);
});
