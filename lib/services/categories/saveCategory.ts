import {
  insertCategory,
  selectCategories,
  updateCategory,
} from '@/lib/db/repositories/ledger/categories';
import { selectCategoryGroups } from '@/lib/db/repositories/ledger/categoryGroups';
import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import type { SqlConnection } from '@/lib/db/sqlConnection';
import type { CategoryInput } from '@/lib/domain/categories/categoryInput';
import { isCategoryLimitReached } from '@/lib/domain/categories/categoryLimit';
import { nameSchema } from '@/lib/domain/fieldSchemas';
import type { Category } from '@/lib/domain/ledger/category';
import type { Dependencies } from '../dependencies';

type SaveCategoryResult = { status: 'saved'; categoryId: string } | { status: 'limitReached' };

const DEFAULT_FIELDS = { icon: 'pricetag', targetAmount: null, archived: false } as const;

async function loadFirstGroupId(connection: SqlConnection): Promise<string> {
  const [firstGroup] = await selectCategoryGroups(connection);
  if (!firstGroup) throw new Error('category_groups must have a row before a category is saved');
  return firstGroup.id;
}

/**
 * Creates, edits, archives or unarchives a category. Only this function enforces the free limit.
 */
export function saveCategory(
  { database, crypto }: Dependencies,
  input: CategoryInput,
): Promise<SaveCategoryResult> {
  return database.runTransaction(async (connection) => {
    const categories = await selectCategories(connection);
    const storedCategory = categories.find(({ id }) => id === input.id);
    if (input.id !== undefined && !storedCategory)
      throw new RangeError(`category id ${input.id} does not exist`);

    const groupId =
      input.groupId ?? storedCategory?.groupId ?? (await loadFirstGroupId(connection));
    const nextSort = Math.max(-1, ...categories.map(({ sort }) => sort)) + 1;
    const category: Category = {
      ...DEFAULT_FIELDS,
      ...storedCategory,
      ...input,
      id: input.id ?? crypto.createId(),
      name: nameSchema.parse(input.name),
      groupId,
      sort: groupId === storedCategory?.groupId ? storedCategory.sort : nextSort,
    };

    const becomesActive = !category.archived && (!storedCategory || storedCategory.archived);
    if (becomesActive && isCategoryLimitReached(categories, await selectSettings(connection)))
      return { status: 'limitReached' };

    if (storedCategory) await updateCategory(connection, category);
    else await insertCategory(connection, category);
    return { status: 'saved', categoryId: category.id };
  });
}
