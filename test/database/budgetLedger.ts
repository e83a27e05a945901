import type { Settings } from '@/lib/domain/ledger/settings';
import { createTestLedger } from '../testDependencies';
import { seedAccount, seedCategory } from './seeds';

/** Returns a zero-based ledger on 2027-05-15 with an empty account and the category Food. */
export async function createBudgetLedger(settings: Partial<Settings> = {}) {
  const dependencies = await createTestLedger({ settings: { method: 'zeroBased', ...settings } });
  const accountId = await seedAccount(dependencies);
  const categoryId = await seedCategory(dependencies);
  return { dependencies, accountId, categoryId };
}
