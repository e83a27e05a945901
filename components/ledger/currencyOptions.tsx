import type { Option } from '@/components/ui/fields/OptionList';
import { SymbolTile } from '@/components/ui/layout/Tiles';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { CURRENCIES, findCurrency } from '@/lib/domain/money/currencies';
import { getCurrencySymbol } from '@/lib/domain/money/moneyFormatter';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR'];

function CurrencyTile({ currency }: { currency: string }) {
  const { languageTag } = useAppEnvironment().locale;
  return <SymbolTile symbol={getCurrencySymbol(currency, languageTag)} />;
}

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
      leading: <CurrencyTile currency={code} />,
      keywords: countries.join(' '),
    }));
}
