import { createMoneyFormatter, getCurrencySymbol } from './moneyFormatter';

const US_LOCALE = { languageTag: 'en-US', decimalSeparator: '.' } as const;

it.each([
  ['USD', -1234_50, '−$1,234.50'],
  ['USD', 0, '$0.00'],
  ['USD', Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91'],
  ['JPY', 83_350, '¥83,350'],
  ['KWD', 12_340, 'KWD\u00a012.340'],
])('formats %s %d as %s', (currency, amount, expected) => {
  expect(createMoneyFormatter(currency, US_LOCALE).formatMoney(amount)).toBe(expected);
});

it('follows the locale for separators and symbol position', () => {
  const { formatMoney } = createMoneyFormatter('EUR', {
    languageTag: 'de-DE',
    decimalSeparator: ',',
  });

  expect(formatMoney(1234_50)).toBe('1.234,50\u00a0€');
});

it('never groups digits with the decimal separator of the region', () => {
  const { formatMoney } = createMoneyFormatter('EUR', {
    languageTag: 'en-US',
    decimalSeparator: ',',
  });

  expect(formatMoney(1234_50)).toBe('€1.234,50');
});

it('preserves the decimals when Intl ignores the numbering system, as on iOS', () => {
  const { NumberFormat } = Intl;
  const numberFormatSpy = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((tag, options) => new NumberFormat(String(tag).split('-u-')[0], options));
  const { formatMoney } = createMoneyFormatter('USD', { ...US_LOCALE, languageTag: 'ar-EG' });
  numberFormatSpy.mockRestore();

  expect(formatMoney(45_50)).toBe('$45.50');
});

it('adds a plus sign to a signed inflow', () => {
  expect(createMoneyFormatter('USD', US_LOCALE).formatSignedMoney(5_00)).toBe('+$5.00');
});

it.each([
  [500_00, '$500'],
  [2500_00, '$2.5k'],
  [-4000_00, '−$4k'],
  [120_000_000_00, '$120M'],
])('abbreviates %d as %s', (amount, expected) => {
  expect(createMoneyFormatter('USD', US_LOCALE).formatCompactMoney(amount)).toBe(expected);
});

it('preserves a trailing separator in partly typed text', () => {
  expect(createMoneyFormatter('USD', US_LOCALE).formatTypedMoney('1234.')).toBe('$1,234.');
});

it.each([
  ['USD', 'en-US', '$'],
  ['EUR', 'de-DE', '€'],
  ['CHF', 'en-US', 'CHF'],
])('gives %s in %s the symbol %s', (currency, languageTag, expectedSymbol) => {
  expect(getCurrencySymbol(currency, languageTag)).toBe(expectedSymbol);
});
