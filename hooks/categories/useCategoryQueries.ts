import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { getCategoryUsage } from '@/lib/services/categories/deleteCategory';
import { listCategories, listCategoryGroups } from '@/lib/services/ledger/ledgerLists';
import type { Category, CategoryGroup } from '@/lib/domain/ledger/category';

export type CategoryLists = { groups: CategoryGroup[]; categories: Category[] };

export function useCategoryLists() {
  return useServiceQuery<CategoryLists>(['categoryLists'], async (dependencies) => ({
    groups: await listCategoryGroups(dependencies),
    categories: await listCategories(dependencies),
  }));
}

export function useCategoryUsage(categoryId: string) {
  return useServiceQuery(['categoryUsage', categoryId], (dependencies) =>
    getCategoryUsage(dependencies, categoryId),
  );
}
