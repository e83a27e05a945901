import {
  selectMonthlyActivity,
  selectUnbudgetedMonths,
} from '@/lib/db/repositories/budget/history';
import type { SqlConnection } from '@/lib/db/sqlConnection';
import type { AssignmentResult } from '@/lib/domain/budget/assignment';
import type { UnbudgetedSpending } from '@/lib/domain/budget/budgetOverview';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { negateAmount, sumField } from '@/lib/domain/money/money';
import type { Dependencies } from '../dependencies';
import { writeAssignments } from './writeAssignments';

async function loadUnbudgetedActivity(connection: SqlConnection, month: IsoMonth) {
  return selectMonthlyActivity(connection, await selectUnbudgetedMonths(connection, month));
}

/** Sums the categorized spending of the months before `month` that have no assignments. */
export async function getUnbudgetedSpending(
  { database }: Dependencies,
  month: IsoMonth,
): Promise<UnbudgetedSpending> {
  const rows = await database.runExclusive((connection) =>
    loadUnbudgetedActivity(connection, month),
  );
  return {
    monthCount: new Set(rows.map((row) => row.month)).size,
    spent: negateAmount(sumField(rows, 'activity')),
  };
}

/** Assigns each month before `month` that has no assignments what it spent, net of refunds. */
export function startBudgetingFrom(
  { database, crypto }: Dependencies,
  month: IsoMonth,
): Promise<AssignmentResult> {
  return database.runTransaction(async (connection) => {
    const rows = await loadUnbudgetedActivity(connection, month);
    const assignments = rows.map(({ activity, ...row }) => ({ ...row, assigned: -activity }));
    return writeAssignments(connection, assignments, crypto.createId);
  });
}
