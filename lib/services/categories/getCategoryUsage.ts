import { selectCategoryUsage } from '@/lib/db/repositories/categories/categoryReferences';
import type { CategoryUsage } from '@/lib/domain/categories/categoryUsage';
import type { Dependencies } from '../dependencies';

export function getCategoryUsage(
  { database }: Dependencies,
  categoryId: string,
): Promise<CategoryUsage> {
  return database.runExclusive((connection) => selectCategoryUsage(connection, categoryId));
}
