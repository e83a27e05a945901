import { createBudgetLedger, readAssignedAmounts } from '@/test/database/budgetLedger';
import { seedAssignment } from '@/test/database/seeds';
import { assignAmounts } from './assignAmounts';

const month = '2027-05';

it('replaces the assigned amount', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month, assigned: 100_00 });

  await assignAmounts(dependencies, [{ categoryId, month, assigned: 250_00 }]);

  expect(await readAssignedAmounts(dependencies, month)).toEqual([250_00]);
});

it('returns the assignments that undo the change', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month, assigned: 100_00 });

  const result = await assignAmounts(dependencies, [
    { categoryId, month, assigned: 250_00 },
    { categoryId, month: '2027-06', assigned: 250_00 },
  ]);

  expect(result).toMatchObject({ previousAssignments: [{ assigned: 100_00 }, { assigned: 0 }] });
});
