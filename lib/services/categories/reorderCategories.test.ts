import { seedCategory, seedCategoryGroup } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { listCategories } from '../ledger/ledgerLists';
import { reorderCategories } from './reorderCategories';

it('stores the given order, followed by the omitted members of the group', async () => {
  const dependencies = await createTestLedger();
  const groupId = await seedCategoryGroup(dependencies);
  const gymId = await seedCategory(dependencies, { name: 'Gym', archived: true });
  const foodId = await seedCategory(dependencies, { name: 'Food' });
  const rentId = await seedCategory(dependencies, { name: 'Rent' });

  await reorderCategories(dependencies, { groupId, categoryIds: [rentId, foodId] });

  const categories = await listCategories(dependencies);
  expect(categories.map(({ id }) => id)).toEqual([rentId, foodId, gymId]);
});
