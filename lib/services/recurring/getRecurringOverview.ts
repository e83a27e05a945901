import { selectAccounts } from '@/lib/db/repositories/ledger/accounts';
import { selectCategories } from '@/lib/db/repositories/ledger/categories';
import { selectRecurringRules } from '@/lib/db/repositories/ledger/recurringRules';
import { selectRecordedOccurrences } from '@/lib/db/repositories/recurring/ruleHistory';
import { getMonthRange, type IsoMonth } from '@/lib/domain/dates/months';
import { listMonthEntries, type RecurringOverview } from '@/lib/domain/recurring/overview';
import type { Dependencies } from '../dependencies';

export function getRecurringOverview(
  { database, clock }: Dependencies,
  month: IsoMonth,
): Promise<RecurringOverview> {
  return database.runExclusive(async (connection) => {
    const rules = await selectRecurringRules(connection);
    const recordedOccurrences = await selectRecordedOccurrences(connection, getMonthRange(month));
    return {
      month,
      rules,
      entries: listMonthEntries(rules, recordedOccurrences, month, clock.getToday()),
      accounts: await selectAccounts(connection),
      categories: await selectCategories(connection),
    };
  });
}
