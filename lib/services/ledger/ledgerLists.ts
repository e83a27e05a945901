import { selectAccounts } from '@/lib/db/repositories/ledger/accounts';
import { selectCategories } from '@/lib/db/repositories/ledger/categories';
import { selectCategoryGroups } from '@/lib/db/repositories/ledger/categoryGroups';
import type { Account } from '@/lib/domain/ledger/account';
import type { Category, CategoryGroup } from '@/lib/domain/ledger/category';
import type { Dependencies } from '../dependencies';

export function listAccounts({ database }: Dependencies): Promise<Account[]> {
  return database.runExclusive(selectAccounts);
}

export function listCategories({ database }: Dependencies): Promise<Category[]> {
  return database.runExclusive(selectCategories);
}

export function listCategoryGroups({ database }: Dependencies): Promise<CategoryGroup[]> {
  return database.runExclusive(selectCategoryGroups);
}
