import { createDateFormatter, type DateFormatter } from './dates/dateFormatter';
import type { IsoDate } from './dates/dates';
import type { DeviceLocale } from './deviceLocale';
import type { Settings } from './ledger/settings';
import { createMoneyFormatter, type MoneyFormatter } from './money/moneyFormatter';
import { getAmountNotation, type AmountNotation } from './money/typedAmount';

/** The values that every screen reads. */
export type AppEnvironment = { settings: Settings; today: IsoDate; locale: DeviceLocale };

export type Formatters = MoneyFormatter & DateFormatter & { amountNotation: AmountNotation };

const formatHiddenMoney = () => '••••';

const HIDDEN_MONEY_FORMATTER: Partial<MoneyFormatter> = {
  formatMoney: formatHiddenMoney,
  formatSignedMoney: formatHiddenMoney,
  formatCompactMoney: formatHiddenMoney,
};

/** While `areAmountsHidden` is set, only an amount that is being typed stays readable. */
export function createFormatters({ settings, today, locale }: AppEnvironment): Formatters {
  return {
    ...createMoneyFormatter(settings.currency, locale),
    ...(settings.areAmountsHidden ? HIDDEN_MONEY_FORMATTER : {}),
    ...createDateFormatter(locale.languageTag, today),
    amountNotation: getAmountNotation(settings.currency, locale.decimalSeparator),
  };
}
