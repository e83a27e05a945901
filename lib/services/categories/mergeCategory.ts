import { moveCategoryReferences } from '@/lib/db/repositories/categories/categoryReferences';
import { deleteCategoryRow } from '@/lib/db/repositories/ledger/categories';
import type { Dependencies } from '../dependencies';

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
