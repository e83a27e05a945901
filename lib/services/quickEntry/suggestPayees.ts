import {
  selectFrequentPayeeKeys,
  selectMatchingPayeeKeys,
  selectPayeeHistory,
} from '@/lib/db/repositories/quickEntry/payees';
import { groupItems } from '@/lib/domain/collections';
import { toPayeeKey } from '@/lib/domain/payeeKey';
import { summarizePayee, type KnownPayee } from '@/lib/domain/quickEntry/knownPayee';
import type { Dependencies } from '../dependencies';

/** Returns the payees that match `text`, best first. Blank text gives the most frequent ones. */
export function suggestPayees({ database }: Dependencies, text: string): Promise<KnownPayee[]> {
  const prefix = toPayeeKey(text);
  return database.runExclusive(async (connection) => {
    const payeeKeys =
      prefix === ''
        ? await selectFrequentPayeeKeys(connection)
        : await selectMatchingPayeeKeys(connection, prefix);
    const history = await selectPayeeHistory(connection, payeeKeys);
    const rowsByKey = groupItems(history, (row) => row.payeeKey);
    return payeeKeys
      .map((payeeKey) => rowsByKey.get(payeeKey))
      .filter((rows) => rows !== undefined)
      .map(summarizePayee);
  });
}
