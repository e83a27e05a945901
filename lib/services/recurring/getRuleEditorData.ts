import { selectAccountsWithBalances } from '@/lib/db/repositories/ledger/accounts';
import { selectCategories } from '@/lib/db/repositories/ledger/categories';
import type { RuleEditorData, RuleSource } from '@/lib/domain/recurring/ruleDraft';
import type { Dependencies } from '../dependencies';
import { loadRuleDraft } from './loadRuleDraft';

/** Returns null when the rule or transaction of `source` does not exist. */
export function getRuleEditorData(
  { database, clock }: Dependencies,
  source: RuleSource,
): Promise<RuleEditorData | null> {
  return database.runExclusive(async (connection) => {
    const today = clock.getToday();
    const draft = await loadRuleDraft(connection, source, today);
    if (!draft) return null;
    return {
      draft,
      accounts: await selectAccountsWithBalances(connection, today),
      categories: await selectCategories(connection),
    };
  });
}
