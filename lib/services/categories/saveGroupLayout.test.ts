import { createBudgetLedger } from '@/test/database/budgetLedger';
import { seedAssignment, seedCategoryGroup } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { getAppEnvironment } from '../app/getAppEnvironment';
import { getBudgetMonth } from '../budget/getBudgetMonth';
import { listCategoryGroups } from '../ledger/ledgerLists';
import { saveGroupLayout } from './saveGroupLayout';

const NEW_GROUP = { id: 'new', name: 'Living', targetPercent: 100, categoryIds: [] };

it('stores the method', async () => {
  const dependencies = await createTestLedger();

  await saveGroupLayout(dependencies, { method: 'custom', groups: [NEW_GROUP] });

  expect((await getAppEnvironment(dependencies)).settings.method).toBe('custom');
});

it('preserves a category’s amounts when its group is replaced', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  await seedAssignment(dependencies, { categoryId, month: '2027-05', assigned: 150_00 });

  await saveGroupLayout(dependencies, {
    method: 'custom',
    groups: [{ ...NEW_GROUP, categoryIds: [categoryId] }],
  });

  const { groups } = await getBudgetMonth(dependencies, '2027-05');
  expect(groups).toMatchObject([{ name: 'Living', categories: [{ assigned: 150_00 }] }]);
});

it('renames and reorders stored groups under their ids', async () => {
  const dependencies = await createTestLedger();
  const first = { id: await seedCategoryGroup(dependencies), name: 'Bills' };
  const second = { id: await seedCategoryGroup(dependencies), name: 'Goals' };

  await saveGroupLayout(dependencies, {
    method: 'envelope',
    groups: [second, first].map((group) => ({ ...NEW_GROUP, ...group })),
  });

  expect(await listCategoryGroups(dependencies)).toMatchObject([second, first]);
});

it('rejects percentages that do not total 100', async () => {
  const dependencies = await createTestLedger();

  const result = saveGroupLayout(dependencies, {
    method: 'custom',
    groups: [{ ...NEW_GROUP, targetPercent: 99 }],
  });

  await expect(result).rejects.toThrow('must total 100');
});

it('rejects a layout that leaves a category without a group', async () => {
  const { dependencies } = await createBudgetLedger();

  const result = saveGroupLayout(dependencies, { method: 'custom', groups: [NEW_GROUP] });

  await expect(result).rejects.toThrow('FOREIGN KEY');
});
