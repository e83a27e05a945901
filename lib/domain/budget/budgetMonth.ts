import { groupItems } from '../collections';
import type { IsoMonth } from '../dates/months';
import type { Category, CategoryGroup } from '../ledger/category';
import { negateAmount, sumField, type MinorUnits } from '../money/money';

/** Activity in the viewed month, in the month before it, and in all months before it. */
type ActivitySums = {
  activity: MinorUnits;
  previousActivity: MinorUnits;
  earlierActivity: MinorUnits;
};

/** One category's assignments and the activity of its unsplit transactions. */
export type CategorySums = ActivitySums & {
  categoryId: string;
  assigned: MinorUnits;
  assignedEarlier: MinorUnits;
  assignedLater: MinorUnits;
};

/** The activity of one category's split parts. A null `categoryId` is uncategorized. */
export type SplitSums = ActivitySums & { categoryId: string | null };

export type LedgerSums = {
  income: MinorUnits;
  earlierIncome: MinorUnits;
  budgetedStartingBalance: MinorUnits;
  /** Excludes split parts. */
  uncategorizedActivity: MinorUnits;
  /** Excludes split parts. */
  previousUncategorizedActivity: MinorUnits;
  /** Includes each split that has an uncategorized part. */
  uncategorizedCount: number;
};

/** `available` is `carriedOver + assigned + activity`. Spending is negative activity. */
export type BudgetFigures = {
  carriedOver: MinorUnits;
  assigned: MinorUnits;
  activity: MinorUnits;
  previousActivity: MinorUnits;
  available: MinorUnits;
};

export type CategoryBudget = Category & BudgetFigures;
export type GroupBudget = CategoryGroup & BudgetFigures & { categories: CategoryBudget[] };

export type BudgetMonth = {
  month: IsoMonth;
  /** Every category in display order, archived ones too. */
  categories: CategoryBudget[];
  groups: GroupBudget[];
  /** The sum over `categories`. */
  totals: BudgetFigures;
  uncategorized: { activity: MinorUnits; previousActivity: MinorUnits; transactionCount: number };
  income: MinorUnits;
  /** `income` plus the recurring income that is still due in the month. */
  expectedIncome: MinorUnits;
  earlierIncome: MinorUnits;
  budgetedStartingBalance: MinorUnits;
  assignedEarlier: MinorUnits;
  /** Does not reduce `toAssign`. */
  assignedLater: MinorUnits;
  toAssign: MinorUnits;
};

type BudgetSource = {
  month: IsoMonth;
  groups: readonly CategoryGroup[];
  categories: readonly Category[];
  categorySums: readonly CategorySums[];
  splitSums: readonly SplitSums[];
  ledgerSums: LedgerSums;
  scheduledIncome: MinorUnits;
};

const NO_ACTIVITY: ActivitySums = { activity: 0, previousActivity: 0, earlierActivity: 0 };

function sumFigures(categories: readonly BudgetFigures[]): BudgetFigures {
  return {
    carriedOver: sumField(categories, 'carriedOver'),
    assigned: sumField(categories, 'assigned'),
    activity: sumField(categories, 'activity'),
    previousActivity: sumField(categories, 'previousActivity'),
    available: sumField(categories, 'available'),
  };
}

function buildCategoryBudgets(source: BudgetSource): CategoryBudget[] {
  const sumsById = new Map(source.categorySums.map((sums) => [sums.categoryId, sums]));
  const splitSumsById = new Map(source.splitSums.map((sums) => [sums.categoryId, sums]));
  return source.categories.map((category) => {
    const sums = sumsById.get(category.id);
    if (!sums) throw new RangeError(`categorySums has no entry for categoryId ${category.id}`);
    const splitSums = splitSumsById.get(category.id) ?? NO_ACTIVITY;
    const carriedOver = sums.assignedEarlier + sums.earlierActivity + splitSums.earlierActivity;
    const activity = sums.activity + splitSums.activity;
    return {
      ...category,
      carriedOver,
      assigned: sums.assigned,
      activity,
      previousActivity: sums.previousActivity + splitSums.previousActivity,
      available: carriedOver + sums.assigned + activity,
    };
  });
}

export function buildBudgetMonth(source: BudgetSource): BudgetMonth {
  const { month, categorySums, splitSums, ledgerSums, scheduledIncome } = source;
  const { income, earlierIncome, budgetedStartingBalance } = ledgerSums;
  const categories = buildCategoryBudgets(source);
  const categoriesByGroupId = groupItems(categories, ({ groupId }) => groupId);
  const totals = sumFigures(categories);
  const assignedEarlier = sumField(categorySums, 'assignedEarlier');
  const uncategorizedParts = splitSums.find(({ categoryId }) => categoryId === null) ?? NO_ACTIVITY;
  return {
    month,
    categories,
    groups: source.groups.map((group) => {
      const groupCategories = categoriesByGroupId.get(group.id) ?? [];
      return { ...group, ...sumFigures(groupCategories), categories: groupCategories };
    }),
    totals,
    uncategorized: {
      activity: ledgerSums.uncategorizedActivity + uncategorizedParts.activity,
      previousActivity:
        ledgerSums.previousUncategorizedActivity + uncategorizedParts.previousActivity,
      transactionCount: ledgerSums.uncategorizedCount,
    },
    income,
    expectedIncome: income + scheduledIncome,
    earlierIncome,
    budgetedStartingBalance,
    assignedEarlier,
    assignedLater: sumField(categorySums, 'assignedLater'),
    toAssign: budgetedStartingBalance + earlierIncome + income - assignedEarlier - totals.assigned,
  };
}

/** Returns the month's spending net of refunds, categorized or not. */
export function getTotalSpent({ totals, uncategorized }: BudgetMonth): MinorUnits {
  return negateAmount(totals.activity + uncategorized.activity);
}
