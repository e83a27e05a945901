import type { BudgetFigures, BudgetMonth, CategoryBudget } from '@/lib/domain/budget/budgetMonth';

const ZERO_FIGURES: BudgetFigures = {
  carriedOver: 0,
  assigned: 0,
  activity: 0,
  previousActivity: 0,
  available: 0,
};

export function buildTestCategory(fields: Partial<CategoryBudget>): CategoryBudget {
  return {
    id: 'food',
    groupId: 'needs',
    name: 'Food',
    icon: 'basket',
    targetAmount: null,
    sort: 0,
    archived: false,
    ...ZERO_FIGURES,
    ...fields,
  };
}

/** Derives no figure from `fields.categories`. */
export function buildTestBudget(fields: Partial<BudgetMonth>): BudgetMonth {
  return {
    month: '2027-05',
    categories: [],
    groups: [],
    totals: ZERO_FIGURES,
    uncategorized: { activity: 0, previousActivity: 0, transactionCount: 0 },
    income: 0,
    expectedIncome: 0,
    earlierIncome: 0,
    budgetedStartingBalance: 0,
    assignedEarlier: 0,
    assignedLater: 0,
    toAssign: 0,
    ...fields,
  };
}
