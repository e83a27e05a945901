import type { IsoMonth } from '../dates/months';
import type { BudgetEntry } from '../ledger/category';
import type { MinorUnits } from '../money/money';

export type Assignment = Omit<BudgetEntry, 'id'>;

/** Saving `previousAssignments` undoes the change. */
export type AssignmentResult =
  { status: 'saved'; previousAssignments: Assignment[] } | { status: 'tooLarge' };

export type MonthlyActivity = { categoryId: string; month: IsoMonth; activity: MinorUnits };
