import type { Option } from '@/components/ui/fields/OptionList';
import type { IconName } from '@/components/ui/text/Icon';
import type { Category, CategoryIcon } from '@/lib/domain/ledger/category';
import type { CategoryChoice } from '@/lib/domain/ledger/categoryChoice';

export type CategoryDisplay = { label: string; icon: IconName };

const UNCATEGORIZED_DISPLAY: CategoryDisplay = { label: 'Uncategorized', icon: 'help-outline' };

const BUILT_IN_DISPLAYS: Partial<Record<CategoryChoice, CategoryDisplay>> = {
  income: { label: 'Income', icon: 'briefcase-outline' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal-outline' },
  split: { label: 'Split', icon: 'git-branch-outline' },
};

export function getCategoryIconName(icon: CategoryIcon): IconName {
  return `${icon}-outline`;
}

export function getCategoryDisplay(
  choice: CategoryChoice,
  categories: readonly Category[],
): CategoryDisplay {
  const category = categories.find(({ id }) => id === choice);
  if (category) return { label: category.name, icon: getCategoryIconName(category.icon) };
  return BUILT_IN_DISPLAYS[choice] ?? UNCATEGORIZED_DISPLAY;
}

/** Lists the active categories and the built-in choices. A selected archived category stays. */
export function listCategoryOptions(
  categories: readonly Category[],
  selectedChoice?: CategoryChoice,
): Option<CategoryChoice>[] {
  const categoryIds = categories
    .filter(({ id, archived }) => !archived || id === selectedChoice)
    .map(({ id }) => id);
  return [...categoryIds, 'income', 'transfer', 'uncategorized'].map((choice) => ({
    value: choice,
    ...getCategoryDisplay(choice, categories),
  }));
}
