import {
  selectUncategorizedByPayee,
  updateClassifications,
} from '@/lib/db/repositories/transactions/classification';
import { toClassification, type CategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import type { Dependencies } from '../dependencies';

export type Categorization = { transactionIds: readonly string[]; categoryChoice: CategoryChoice };

export type UncategorizedMatches = {
  transactionIds: string[];
  /** Null when the rows belong to several payees. */
  payee: string | null;
};

/**
 * Returns the ids of the categorized rows. Splits and transfers with two sides are skipped, because
 * one category would discard their parts or their other side.
 */
export function categorizeTransactions(
  { database }: Dependencies,
  { transactionIds, categoryChoice }: Categorization,
): Promise<string[]> {
  return database.runTransaction((connection) =>
    updateClassifications(connection, transactionIds, toClassification(categoryChoice)),
  );
}

/** Returns the same payees' uncategorized rows that a saved categorization could also apply to. */
export async function findUncategorizedMatches(
  { database }: Dependencies,
  { transactionIds, categoryChoice }: Categorization,
): Promise<UncategorizedMatches | undefined> {
  if (categoryChoice === 'uncategorized' || categoryChoice === 'split') return undefined;
  const payeeRows = await database.runExclusive((connection) =>
    selectUncategorizedByPayee(connection, transactionIds),
  );
  const rows = payeeRows.filter(({ amount }) => categoryChoice !== 'income' || amount > 0);
  if (rows.length === 0) return undefined;
  const hasOnePayee = rows.every(({ payeeKey }) => payeeKey === rows[0].payeeKey);
  return { transactionIds: rows.map(({ id }) => id), payee: hasOnePayee ? rows[0].payee : null };
}
