import type { Category } from '../ledger/category';
import type { Settings } from '../ledger/settings';
import { countItems } from '../statistics';

export function countActiveCategories(categories: readonly Category[]): number {
  return countItems(categories, ({ archived }) => !archived);
}

export function isCategoryLimitReached(
  categories: readonly Category[],
  { premium, freeCategoryLimit }: Settings,
): boolean {
  return !premium && countActiveCategories(categories) >= freeCategoryLimit;
}
