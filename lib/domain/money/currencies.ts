import { data as isoCurrencies } from 'currency-codes';

export type Currency = { code: string; name: string; minorUnitDigits: number; countries: string[] };

// ISO 4217 also lists funds, metals and test codes, which no household account holds.
const NON_CASH_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

export const CURRENCIES: readonly Currency[] = [
  ...isoCurrencies,
  // Missing from currency-codes 2.2.
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2, countries: ['Curaçao', 'Sint Maarten'] },
]
  .filter(({ code }) => !NON_CASH_CODES.has(code))
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    minorUnitDigits: digits,
    countries,
  }));

export function findCurrency(currencyCode: string | null): Currency | undefined {
  return CURRENCIES.find(({ code }) => code === currencyCode);
}

export function getMinorUnitDigits(currencyCode: string): number {
  const currency = findCurrency(currencyCode);
  if (!currency) throw new RangeError(`currencyCode must be in ISO 4217, received ${currencyCode}`);
  return currency.minorUnitDigits;
}
