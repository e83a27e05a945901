import { deleteCategoryRow } from '@/lib/db/repositories/ledger/categories';
import type { Dependencies } from '../dependencies';

/** Uncategorizes its transactions, split parts and rules, and deletes its assignments. */
export function deleteCategory({ database }: Dependencies, categoryId: string): Promise<void> {
  return database.runTransaction((connection) => deleteCategoryRow(connection, categoryId));
}
