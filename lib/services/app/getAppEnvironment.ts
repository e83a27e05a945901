import { selectOptionalSettings } from '@/lib/db/repositories/ledger/settings';
import type { AppEnvironment } from '@/lib/domain/appEnvironment';
import { createDefaultSettings } from '@/lib/domain/ledger/settings';
import { findCurrency } from '@/lib/domain/money/currencies';
import type { Dependencies } from '../dependencies';

/** Before onboarding, the settings are unsaved defaults in the device's currency. */
export async function getAppEnvironment({
  database,
  clock,
  getLocale,
}: Dependencies): Promise<AppEnvironment> {
  const storedSettings = await database.runExclusive(selectOptionalSettings);
  const today = clock.getToday();
  const locale = getLocale();
  const defaultCurrency = findCurrency(locale.currencyCode)?.code ?? 'USD';
  return {
    settings: storedSettings ?? createDefaultSettings(defaultCurrency, today),
    today,
    locale,
  };
}
