import { selectCategories, updateGroupMembers } from '@/lib/db/repositories/ledger/categories';
import type { Dependencies } from '../dependencies';

/** Members of the group that `categoryIds` omits, such as archived ones, move to its end. */
export function reorderCategories(
  { database }: Dependencies,
  { groupId, categoryIds }: { groupId: string; categoryIds: readonly string[] },
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const memberIds = (await selectCategories(connection))
      .filter((category) => category.groupId === groupId)
      .map(({ id }) => id);
    await updateGroupMembers(connection, groupId, [...new Set([...categoryIds, ...memberIds])]);
  });
}
