import type { DeviceLocale } from '../deviceLocale';
import { getMinorUnitDigits } from './currencies';
import { divideRounded, toDecimalText, type MinorUnits } from './money';
import { OTHER_SEPARATORS } from './typedAmount';

export const MINUS_SIGN = '−';

const COMPACT_UNITS = [
  { exponent: 12, suffix: 'T' },
  { exponent: 9, suffix: 'B' },
  { exponent: 6, suffix: 'M' },
  { exponent: 3, suffix: 'k' },
];

export type MoneyFormatter = {
  /** "−$45.50" or "$45.50". */
  formatMoney: (amount: MinorUnits) => string;
  /** "−$45.50" or "+$45.50". Zero has no sign. */
  formatSignedMoney: (amount: MinorUnits) => string;
  /** "$2.5k", for chart axes. */
  formatCompactMoney: (amount: MinorUnits) => string;
  /** Adds the symbol and grouping to unsigned, partly typed text: "1234." is "$1,234.". */
  formatTypedMoney: (text: string) => string;
};

function createIntegerFormat(currency: string, languageTag: string): Intl.NumberFormat {
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  } as const;
  const localeFormat = new Intl.NumberFormat(`${languageTag}-u-nu-latn`, options);
  // Hermes on iOS ignores "nu-latn", so a locale such as ar-EG would use its own digits.
  return localeFormat.format(1).includes('1') ? localeFormat : new Intl.NumberFormat('en', options);
}

/** Returns the currency's code where `languageTag` has no symbol for it. */
export function getCurrencySymbol(currency: string, languageTag: string): string {
  return createIntegerFormat(currency, languageTag).format(1).replace('1', '').trim();
}

/** Takes the symbol and grouping from Intl, and the decimals from digit strings. */
export function createMoneyFormatter(
  currency: string,
  locale: Pick<DeviceLocale, 'languageTag' | 'decimalSeparator'>,
): MoneyFormatter {
  const minorUnitDigits = getMinorUnitDigits(currency);
  const integerFormat = createIntegerFormat(currency, locale.languageTag);
  // On iOS the region's decimal separator can be the character that languageTag groups with.
  const alternateGroupSeparator = OTHER_SEPARATORS[locale.decimalSeparator];

  function formatDecimalText(text: string, suffix = ''): string {
    const [integerDigits, fractionDigits] = text.split(/[.,]/);
    const fraction = fractionDigits === undefined ? '' : locale.decimalSeparator + fractionDigits;
    return integerFormat
      .format(Number(integerDigits))
      .replace(
        /\d(.*\d)?/,
        (groupedDigits) =>
          groupedDigits.replaceAll(locale.decimalSeparator, alternateGroupSeparator) +
          fraction +
          suffix,
      );
  }

  function formatMoney(amount: MinorUnits): string {
    const sign = amount < 0 ? MINUS_SIGN : '';
    return sign + formatDecimalText(toDecimalText(Math.abs(amount), minorUnitDigits));
  }

  function formatCompactMoney(amount: MinorUnits): string {
    const sign = amount < 0 ? MINUS_SIGN : '';
    const magnitude = Math.abs(amount);
    const unit = COMPACT_UNITS.find(
      ({ exponent }) => magnitude >= 10 ** (exponent + minorUnitDigits),
    );
    const text = unit
      ? toDecimalText(divideRounded(magnitude, 10 ** (unit.exponent + minorUnitDigits - 1)), 1)
      : toDecimalText(magnitude, minorUnitDigits);
    return sign + formatDecimalText(text.replace(/\.0+$/, ''), unit?.suffix);
  }

  return {
    formatMoney,
    formatSignedMoney: (amount) => (amount > 0 ? '+' : '') + formatMoney(amount),
    formatCompactMoney,
    formatTypedMoney: (text) => formatDecimalText(text),
  };
}
