import { selectDailyTotals } from '@/lib/db/repositories/reports/reportTotals';
import { shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';
import { negateAmount } from '@/lib/domain/money/money';
import { listCumulativeSpending, sumByMonth } from '@/lib/domain/reports/dailyTotals';
import { getHistoryRange, listHistoryMonths } from '@/lib/domain/reports/reportMonths';
import type { SpendingReport } from '@/lib/domain/reports/spendingReport';
import { getBudgetMonth } from '../budget/getBudgetMonth';
import type { Dependencies } from '../dependencies';

export async function getSpendingReport(
  dependencies: Dependencies,
  month: IsoMonth,
): Promise<SpendingReport> {
  const { database, clock } = dependencies;
  const budget = await getBudgetMonth(dependencies, month);
  const range = getHistoryRange(month);
  const { activity, income } = await database.runExclusive(async (connection) => ({
    activity: await selectDailyTotals(connection, { ...range, categoryChoice: 'spending' }),
    income: await selectDailyTotals(connection, { ...range, categoryChoice: 'income' }),
  }));
  const today = clock.getToday();
  const months = listHistoryMonths(month);
  return {
    budget,
    cumulativeSpending: listCumulativeSpending(activity, month, today),
    previousCumulativeSpending: listCumulativeSpending(activity, shiftMonth(month, -1), today),
    monthlyIncome: sumByMonth(income, months),
    monthlySpending: sumByMonth(activity, months).map(negateAmount),
  };
}
