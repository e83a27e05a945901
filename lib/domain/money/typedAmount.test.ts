import {
  applyKeypadEdit,
  parseTypedAmount,
  toTypedAmount,
  type AmountNotation,
} from './typedAmount';

const NOTATIONS: Record<string, AmountNotation> = {
  USD: { minorUnitDigits: 2, decimalSeparator: '.' },
  EUR: { minorUnitDigits: 2, decimalSeparator: ',' },
  JPY: { minorUnitDigits: 0, decimalSeparator: '.' },
  KWD: { minorUnitDigits: 3, decimalSeparator: '.' },
};

it.each([
  ['7,85', 'USD', 7_85],
  ['7.85', 'EUR', 7_85],
  ['.5', 'USD', 50],
  ['12.', 'USD', 12_00],
  ['−42,10', 'EUR', -42_10],
  ['-0', 'USD', 0],
  ['1,000', 'USD', 1000_00],
  ['1,234.56', 'USD', 1234_56],
  ['1.234,56', 'EUR', 1234_56],
  ['1 234,56', 'EUR', 1234_56],
  ['32,500', 'JPY', 32_500],
  ['12,345', 'KWD', 12_345],
  ['9999999999.99', 'USD', 999_999_999_999],
])('parses "%s" in %s as %d', (text, currency, amount) => {
  expect(parseTypedAmount(text, NOTATIONS[currency])).toEqual({ amount });
});

it.each([
  ['', 'USD', 'invalid'],
  ['.', 'USD', 'invalid'],
  ['1e3', 'USD', 'invalid'],
  ['12.3.4', 'USD', 'invalid'],
  ['1.000', 'USD', 'tooManyDecimals'],
  ['1.5', 'JPY', 'tooManyDecimals'],
  ['10000000000', 'USD', 'tooLarge'],
])('rejects "%s" in %s as %s', (text, currency, error) => {
  expect(parseTypedAmount(text, NOTATIONS[currency])).toEqual({ error });
});

it('prefills a field with the device decimal separator', () => {
  expect(toTypedAmount(-1234_50, NOTATIONS.EUR)).toBe('-1234,50');
});

it.each([
  ['', ',', 'USD', '0.'],
  ['0', '05', 'USD', '5'],
  ['7', '7.', 'EUR', '7,'],
  ['1.5', '1.5.', 'USD', '1.5'],
  ['1.55', '1.555', 'USD', '1.55'],
  ['12', '12.', 'JPY', '12'],
  ['12', '12a', 'USD', '12'],
])(
  'resolves the keypad edit from "%s" to "%s" in %s as "%s"',
  (currentText, nextText, currency, expected) => {
    expect(applyKeypadEdit(currentText, nextText, NOTATIONS[currency])).toBe(expected);
  },
);
