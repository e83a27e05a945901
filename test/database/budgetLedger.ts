import type { IsoMonth } from '@/lib/domain/dates/months';
import type { Settings } from '@/lib/domain/ledger/settings';
import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';
import type { Dependencies } from '@/lib/services/dependencies';
import { createTestLedger } from '../testDependencies';
import { seedAccount, seedCategory } from './seeds';

/** Returns a zero-based ledger on 2027-05-15 with an empty account and the category Food. */
export async function createBudgetLedger(settings: Partial<Settings> = {}) {
  const dependencies = await createTestLedger({ settings: { method: 'zeroBased', ...settings } });
  const accountId = await seedAccount(dependencies);
  const categoryId = await seedCategory(dependencies);
  return { dependencies, accountId, categoryId };
}

/** Returns one amount per category, in display order. */
export async function readAssignedAmounts(dependencies: Dependencies, month: IsoMonth) {
  const { categories } = await getBudgetMonth(dependencies, month);
  return categories.map(({ assigned }) => assigned);
}
