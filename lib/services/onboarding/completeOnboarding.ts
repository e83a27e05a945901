import { insertCategory } from '@/lib/db/repositories/ledger/categories';
import { insertCategoryGroup } from '@/lib/db/repositories/ledger/categoryGroups';
import { selectOptionalSettings, upsertSettings } from '@/lib/db/repositories/ledger/settings';
import { createDefaultSettings } from '@/lib/domain/ledger/settings';
import { buildStarterBudget, type OnboardingChoices } from '@/lib/domain/onboarding/starterBudget';
import type { Dependencies } from '../dependencies';

export function completeOnboarding(
  { database, clock, crypto }: Dependencies,
  choices: OnboardingChoices,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const storedSettings = await selectOptionalSettings(connection);
    if (storedSettings?.onboarded) return;

    const { currency, method } = choices;
    const defaultSettings = createDefaultSettings(currency, clock.getToday());
    await upsertSettings(connection, {
      ...defaultSettings,
      ...storedSettings,
      currency,
      method,
      onboarded: true,
    });
    for (const { group, categories } of buildStarterBudget(choices, crypto.createId)) {
      await insertCategoryGroup(connection, group);
      for (const category of categories) await insertCategory(connection, category);
    }
  });
}
