import { createBudgetLedger } from '@/test/database/budgetLedger';
import { seedCategory, seedCategoryGroup } from '@/test/database/seeds';
import { listCategories } from '../ledger/ledgerLists';
import { saveCategory } from './saveCategory';

it('appends a new category to the first group', async () => {
  const { dependencies } = await createBudgetLedger();
  await seedCategoryGroup(dependencies, { name: 'Wants' });

  await saveCategory(dependencies, { name: ' Pets ' });

  const [food, pets] = await listCategories(dependencies);
  expect(pets).toMatchObject({ name: 'Pets', groupId: food.groupId });
});

it('preserves the fields that an edit omits', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  const [storedCategory] = await listCategories(dependencies);

  await saveCategory(dependencies, { id: categoryId, name: 'Groceries' });

  expect(await listCategories(dependencies)).toEqual([{ ...storedCategory, name: 'Groceries' }]);
});

it('moves a category to the end of its new group', async () => {
  const { dependencies, categoryId } = await createBudgetLedger();
  const groupId = await seedCategoryGroup(dependencies, { name: 'Wants' });
  await seedCategory(dependencies, { name: 'Fun', groupId });

  await saveCategory(dependencies, { id: categoryId, name: 'Food', groupId });

  expect(await listCategories(dependencies)).toMatchObject([{ name: 'Fun' }, { name: 'Food' }]);
});

describe('at the free limit', () => {
  const SETTINGS = { freeCategoryLimit: 1 };

  it('refuses a new category', async () => {
    const { dependencies } = await createBudgetLedger(SETTINGS);

    expect(await saveCategory(dependencies, { name: 'Pets' })).toEqual({ status: 'limitReached' });
  });

  it('refuses to unarchive a category', async () => {
    const { dependencies } = await createBudgetLedger(SETTINGS);
    const id = await seedCategory(dependencies, { name: 'Pets', archived: true });

    const result = await saveCategory(dependencies, { id, name: 'Pets', archived: false });

    expect(result.status).toBe('limitReached');
  });

  it('accepts a new category after another is archived', async () => {
    const { dependencies, categoryId } = await createBudgetLedger(SETTINGS);
    await saveCategory(dependencies, { id: categoryId, name: 'Food', archived: true });

    expect((await saveCategory(dependencies, { name: 'Pets' })).status).toBe('saved');
  });

  it('accepts a new category with Premium', async () => {
    const { dependencies } = await createBudgetLedger({ ...SETTINGS, premium: true });

    expect((await saveCategory(dependencies, { name: 'Pets' })).status).toBe('saved');
  });

  it('accepts an edit to a category above the limit', async () => {
    const { dependencies } = await createBudgetLedger(SETTINGS);
    const id = await seedCategory(dependencies, { name: 'Pets' });

    expect((await saveCategory(dependencies, { id, name: 'Dog' })).status).toBe('saved');
  });
});
