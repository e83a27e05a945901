import { useId } from 'react';
import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { Category, CategoryGroup } from '@/lib/domain/ledger/category';
import { getCategoryUsage } from '@/lib/services/categories/getCategoryUsage';
import { listCategories, listCategoryGroups } from '@/lib/services/ledger/ledgerLists';

export type CategoryLists = { groups: CategoryGroup[]; categories: Category[] };

/** Each caller has its own query, so that a form never starts from another screen's stale result. */
export function useCategoryLists() {
  return useServiceQuery<CategoryLists>(['categoryLists', useId()], async (dependencies) => ({
    groups: await listCategoryGroups(dependencies),
    categories: await listCategories(dependencies),
  }));
}

export function useCategoryUsage(categoryId: string) {
  return useServiceQuery(['categoryUsage', categoryId], (dependencies) =>
    getCategoryUsage(dependencies, categoryId),
  );
}
