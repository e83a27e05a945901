import { groupItems } from '../collections';
import type { Category } from '../ledger/category';
import { divideRounded, negateAmount, sumAmounts, sumField, type MinorUnits } from '../money/money';
import type { Assignment, MonthlyActivity } from './assignment';

export const AVERAGED_MONTH_COUNT = 3;

export type AutoAssignStrategy = 'targets' | 'previousMonth' | 'averageSpent';

export type AssignmentChange = {
  category: Category;
  currentAmount: MinorUnits;
  nextAmount: MinorUnits;
};

export type AutoAssignPlans = Record<AutoAssignStrategy, AssignmentChange[]>;

type AutoAssignSource = {
  categories: readonly Category[];
  assignments: readonly Assignment[];
  previousAssignments: readonly Assignment[];
  /** The activity of the AVERAGED_MONTH_COUNT months before the planned one. */
  recentActivity: readonly MonthlyActivity[];
};

function indexAmounts(assignments: readonly Assignment[]): Map<string, MinorUnits> {
  return new Map(assignments.map(({ categoryId, assigned }) => [categoryId, assigned]));
}

/** A strategy leaves a category unchanged when it has no positive amount to suggest for it. */
export function buildAutoAssignPlans(source: AutoAssignSource): AutoAssignPlans {
  const currentAmounts = indexAmounts(source.assignments);
  const previousAmounts = indexAmounts(source.previousAssignments);
  const activityByCategoryId = groupItems(source.recentActivity, ({ categoryId }) => categoryId);

  function listChanges(suggestAmount: (category: Category) => MinorUnits): AssignmentChange[] {
    return source.categories
      .filter(({ archived }) => !archived)
      .map((category) => ({
        category,
        currentAmount: currentAmounts.get(category.id) ?? 0,
        nextAmount: suggestAmount(category),
      }))
      .filter(({ currentAmount, nextAmount }) => nextAmount > 0 && nextAmount !== currentAmount);
  }

  function calculateAverageSpent({ id }: Category): MinorUnits {
    const activity = sumField(activityByCategoryId.get(id) ?? [], 'activity');
    return divideRounded(negateAmount(activity), AVERAGED_MONTH_COUNT);
  }

  return {
    targets: listChanges(({ targetAmount }) => targetAmount ?? 0).filter(
      ({ currentAmount, nextAmount }) => nextAmount > currentAmount,
    ),
    previousMonth: listChanges(({ id }) => previousAmounts.get(id) ?? 0),
    averageSpent: listChanges(calculateAverageSpent),
  };
}

/** Returns how much `changes` add to the month's assigned total. */
export function sumAssignmentChanges(changes: readonly AssignmentChange[]): MinorUnits {
  return sumAmounts(changes.map(({ currentAmount, nextAmount }) => nextAmount - currentAmount));
}
