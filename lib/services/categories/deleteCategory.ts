import {
  moveCategoryReferences,
  selectCategoryUsage,
} from '@/lib/db/repositories/categories/categoryReferences';
import { deleteCategoryRow } from '@/lib/db/repositories/ledger/categories';
import type { CategoryUsage } from '@/lib/domain/categories/categoryUsage';
import type { Dependencies } from '../dependencies';

export function getCategoryUsage(
  { database }: Dependencies,
  categoryId: string,
): Promise<CategoryUsage> {
  return database.runExclusive((connection) => selectCategoryUsage(connection, categoryId));
}

/** Uncategorizes its transactions, split parts and rules, and deletes its assignments. */
export function deleteCategory({ database }: Dependencies, categoryId: string): Promise<void> {
  return database.runTransaction((connection) => deleteCategoryRow(connection, categoryId));
}

/** Moves everything in the category `sourceId` to `destinationId`, then deletes the source. */
export function mergeCategory(
  { database }: Dependencies,
  { sourceId, destinationId }: { sourceId: string; destinationId: string },
): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (sourceId === destinationId)
      throw new RangeError(`destinationId must differ from sourceId, received ${sourceId} twice`);
    await moveCategoryReferences(connection, { sourceId, destinationId });
    await deleteCategoryRow(connection, sourceId);
  });
}
