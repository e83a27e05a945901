import type { Category, CategoryGroup } from '../ledger/category';
import { usesPercentages, type BudgetMethod } from '../ledger/settings';

export type OnboardingChoices = {
  currency: string;
  method: BudgetMethod;
  hasStarterCategories: boolean;
};

type GroupTemplate = Pick<CategoryGroup, 'name' | 'targetPercent'> & {
  categories: Pick<Category, 'name' | 'icon'>[];
};

export const FIFTY_THIRTY_TWENTY_GROUPS: readonly GroupTemplate[] = [
  {
    name: 'Needs',
    targetPercent: 50,
    categories: [
      { name: 'Housing', icon: 'home' },
      { name: 'Groceries', icon: 'basket' },
      { name: 'Utilities', icon: 'flash' },
      { name: 'Transport', icon: 'bus' },
      { name: 'Health', icon: 'medkit' },
      { name: 'Insurance', icon: 'shield-checkmark' },
    ],
  },
  {
    name: 'Wants',
    targetPercent: 30,
    categories: [
      { name: 'Eating out', icon: 'restaurant' },
      { name: 'Shopping', icon: 'bag-handle' },
      { name: 'Subscriptions', icon: 'tv' },
      { name: 'Fun', icon: 'film' },
    ],
  },
  {
    name: 'Savings',
    targetPercent: 20,
    categories: [
      { name: 'Emergency fund', icon: 'umbrella' },
      { name: 'Vacation', icon: 'airplane' },
    ],
  },
];

const SINGLE_GROUP: GroupTemplate = { name: 'Everyday', targetPercent: 100, categories: [] };

/** Returns the groups and categories of a new ledger. There is always at least one group. */
export function buildStarterBudget(
  { method, hasStarterCategories }: OnboardingChoices,
  createId: () => string,
): { group: CategoryGroup; categories: Category[] }[] {
  const hasThreeGroups = hasStarterCategories || method === 'fiftyThirtyTwenty';
  const templates = hasThreeGroups ? FIFTY_THIRTY_TWENTY_GROUPS : [SINGLE_GROUP];
  return templates.map((template, groupIndex) => {
    const targetPercent = usesPercentages(method) ? template.targetPercent : null;
    const group = { id: createId(), name: template.name, targetPercent, sort: groupIndex };
    const categories = (hasStarterCategories ? template.categories : []).map((category, sort) => ({
      ...category,
      id: createId(),
      groupId: group.id,
      targetAmount: null,
      sort,
      archived: false,
    }));
    return { group, categories };
  });
}
