import { selectMonthlyActivity } from '@/lib/db/repositories/budget/history';
import { selectAssignments } from '@/lib/db/repositories/ledger/budgetEntries';
import { selectCategories } from '@/lib/db/repositories/ledger/categories';
import {
  AVERAGED_MONTH_COUNT,
  buildAutoAssignPlans,
  type AutoAssignPlans,
} from '@/lib/domain/budget/autoAssign';
import { listMonths, shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';
import type { Dependencies } from '../dependencies';

export function getAutoAssignPlans(
  { database }: Dependencies,
  month: IsoMonth,
): Promise<AutoAssignPlans> {
  const previousMonth = shiftMonth(month, -1);
  const averagedMonths = listMonths(shiftMonth(month, -AVERAGED_MONTH_COUNT), previousMonth);
  return database.runExclusive(async (connection) =>
    buildAutoAssignPlans({
      categories: await selectCategories(connection),
      assignments: await selectAssignments(connection, [month]),
      previousAssignments: await selectAssignments(connection, [previousMonth]),
      recentActivity: await selectMonthlyActivity(connection, averagedMonths),
    }),
  );
}
