import {
  selectCategorySums,
  selectLedgerSums,
  selectSplitSums,
} from '@/lib/db/repositories/budget/monthSums';
import { selectCategories } from '@/lib/db/repositories/ledger/categories';
import { selectCategoryGroups } from '@/lib/db/repositories/ledger/categoryGroups';
import { selectRecurringRules } from '@/lib/db/repositories/ledger/recurringRules';
import { buildBudgetMonth, type BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { sumScheduledIncome } from '@/lib/domain/budget/scheduledIncome';
import type { IsoMonth } from '@/lib/domain/dates/months';
import type { Dependencies } from '../dependencies';

/** Every figure counts the transactions through the end of `month`, future-dated ones too. */
export function getBudgetMonth({ database }: Dependencies, month: IsoMonth): Promise<BudgetMonth> {
  return database.runExclusive(async (connection) =>
    buildBudgetMonth({
      month,
      groups: await selectCategoryGroups(connection),
      categories: await selectCategories(connection),
      categorySums: await selectCategorySums(connection, month),
      splitSums: await selectSplitSums(connection, month),
      ledgerSums: await selectLedgerSums(connection, month),
      scheduledIncome: sumScheduledIncome(await selectRecurringRules(connection), month),
    }),
  );
}
