import {
  selectAssignedByMonth,
  selectDailyTotals,
  selectTopPayees,
} from '@/lib/db/repositories/reports/reportTotals';
import { selectMatchedTransactions } from '@/lib/db/repositories/transactionList/matchedTransactions';
import { getMonthRange, type IsoMonth } from '@/lib/domain/dates/months';
import { negateAmount } from '@/lib/domain/money/money';
import type { CategoryReport } from '@/lib/domain/reports/categoryReport';
import { sumByMonth } from '@/lib/domain/reports/dailyTotals';
import { getHistoryRange, listHistoryMonths } from '@/lib/domain/reports/reportMonths';
import { getBudgetMonth } from '../budget/getBudgetMonth';
import type { Dependencies } from '../dependencies';

const TOP_PAYEE_COUNT = 5;
const LATEST_TRANSACTION_COUNT = 5;

/** Returns null when the category does not exist. */
export async function getCategoryReport(
  dependencies: Dependencies,
  { categoryId, month }: { categoryId: string; month: IsoMonth },
): Promise<CategoryReport | null> {
  const budget = await getBudgetMonth(dependencies, month);
  const category = budget.categories.find(({ id }) => id === categoryId);
  if (!category) return null;

  const months = listHistoryMonths(month);
  const historyCriteria = { ...getHistoryRange(month), categoryChoice: categoryId };
  const monthCriteria = { ...getMonthRange(month), categoryChoice: categoryId };
  return dependencies.database.runExclusive(async (connection) => {
    const assignedByMonth = await selectAssignedByMonth(connection, categoryId);
    const activity = await selectDailyTotals(connection, historyCriteria);
    return {
      month,
      budget,
      category,
      monthlyAssigned: months.map((historyMonth) => assignedByMonth.get(historyMonth) ?? 0),
      monthlySpending: sumByMonth(activity, months).map(negateAmount),
      topPayees: await selectTopPayees(connection, historyCriteria, TOP_PAYEE_COUNT),
      latestTransactions: await selectMatchedTransactions(
        connection,
        monthCriteria,
        LATEST_TRANSACTION_COUNT,
      ),
    };
  });
}
