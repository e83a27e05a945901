import type { Option } from '@/components/ui/fields/OptionList';
import type { BudgetMethod } from '@/lib/domain/ledger/settings';
import { CURRENCIES, findCurrency } from '@/lib/domain/money/currencies';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR'];

export const BUDGET_METHOD_OPTIONS: readonly Option<BudgetMethod>[] = [
  {
    value: 'envelope',
    label: 'Envelope',
    icon: 'mail-outline',
    description: 'Fill each category, and what’s left rolls into next month.',
  },
  {
    value: 'zeroBased',
    label: 'Zero-based',
    icon: 'scale-outline',
    description: 'Assign all your income until nothing is left without a job.',
  },
  {
    value: 'fiftyThirtyTwenty',
    label: '50/30/20',
    icon: 'pie-chart-outline',
    description: 'Aim for 50% of income on needs, 30% on wants and 20% saved.',
  },
  {
    value: 'custom',
    label: 'Custom',
    icon: 'options-outline',
    description: 'Name your own groups and give each a share of your income.',
  },
];

/** Lists `firstCode`, then the most used currencies, then the others. */
export function listCurrencyOptions(firstCode: string): Option<string>[] {
  const orderedCodes = new Set([
    firstCode,
    ...COMMON_CURRENCY_CODES,
    ...CURRENCIES.map(({ code }) => code),
  ]);
  return [...orderedCodes]
    .flatMap((code) => findCurrency(code) ?? [])
    .map(({ code, name, countries }) => ({
      value: code,
      label: name,
      description: code,
      keywords: countries.join(' '),
    }));
}
