import { updateGroupMembers } from '@/lib/db/repositories/ledger/categories';
import {
  deleteOtherCategoryGroups,
  insertCategoryGroup,
  selectCategoryGroups,
  updateCategoryGroup,
} from '@/lib/db/repositories/ledger/categoryGroups';
import { updateSettings } from '@/lib/db/repositories/ledger/settings';
import { hasValidPercents, type GroupLayout } from '@/lib/domain/categories/groupLayout';
import type { Dependencies } from '../dependencies';

function assertValidLayout(layout: GroupLayout): void {
  if (layout.groups.length === 0) throw new RangeError('layout.groups must not be empty');
  if (hasValidPercents(layout)) return;
  const percents = layout.groups.map(({ targetPercent }) => targetPercent).join(', ');
  throw new RangeError(`targetPercent must total 100 in ${layout.method}, received ${percents}`);
}

/**
 * Saves the budgeting method and replaces the groups. A group with an unknown id is created, and
 * a stored group that `layout` omits is deleted. No category or amount is removed.
 */
export function saveGroupLayout(
  { database, crypto }: Dependencies,
  layout: GroupLayout,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    assertValidLayout(layout);
    const storedIds = new Set((await selectCategoryGroups(connection)).map(({ id }) => id));
    const groups = layout.groups.map((group, sort) => ({
      ...group,
      id: storedIds.has(group.id) ? group.id : crypto.createId(),
      sort,
    }));
    for (const { categoryIds, ...group } of groups) {
      if (storedIds.has(group.id)) await updateCategoryGroup(connection, group);
      else await insertCategoryGroup(connection, group);
      await updateGroupMembers(connection, group.id, categoryIds);
    }
    await deleteOtherCategoryGroups(
      connection,
      groups.map(({ id }) => id),
    );
    await updateSettings(connection, { method: layout.method });
  });
}
