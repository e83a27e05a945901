import type { Category } from '../ledger/category';
import type { Settings } from '../ledger/settings';

export function countActiveCategories(categories: readonly Category[]): number {
  return categories.filter(({ archived }) => !archived).length;
}

export function isCategoryLimitReached(
  categories: readonly Category[],
  { premium, freeCategoryLimit }: Settings,
): boolean {
  return !premium && countActiveCategories(categories) >= freeCategoryLimit;
}
