import * as fc from 'fast-check';
import { addDays, isValidDate, MAX_DATE, MIN_DATE, toDayNumber } from '@/lib/domain/dates/dates';
import { MAX_AMOUNT } from '@/lib/domain/money/money';
import { parseTypedAmount, toTypedAmount } from '@/lib/domain/money/typedAmount';
import { parseTypedDate } from '@/lib/domain/quickEntry/typedDate';
import { getFuzzOptions } from '@/test/propertyOptions';

const RUN_OPTIONS = getFuzzOptions(500);

const separatorArbitrary = fc.constantFrom('.' as const, ',' as const);
const notationArbitrary = fc.record({
  minorUnitDigits: fc.constantFrom(0, 2, 3),
  decimalSeparator: separatorArbitrary,
});
const dateArbitrary = fc.nat(toDayNumber(MAX_DATE)).map((dayCount) => addDays(MIN_DATE, dayCount));
const dateOrderArbitrary = fc.constantFrom('DMY' as const, 'MDY' as const, 'YMD' as const);
const tokenArbitrary = fc.constantFrom(
  ...['.', ',', '/', '-', '−', '+', ' ', "'", '$', 'e', '５', '½', '٣'],
  ...['0', '1', '2', '12', '29', '31', '000', '999', '1969', '2027', '2101', '999999999999'],
  ...['t', 'y', 'fri', 'feb', 'dec'],
);
const textArbitrary = fc.oneof(
  fc.string({ unit: tokenArbitrary, maxLength: 7 }),
  fc.string({ unit: 'binary' }),
);

describe('an amount field', () => {
  it('reads any amount, typed with either decimal key', () => {
    const amountArbitrary = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
    const property = fc.property(
      amountArbitrary,
      notationArbitrary,
      separatorArbitrary,
      (amount, notation, decimalSeparator) => {
        const text = toTypedAmount(amount, { ...notation, decimalSeparator });

        expect(parseTypedAmount(text, notation)).toEqual({ amount });
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });

  it('reads arbitrary text as a storable amount or as an error', () => {
    const property = fc.property(textArbitrary, notationArbitrary, (text, notation) => {
      const result = parseTypedAmount(text, notation);

      return (
        'error' in result ||
        (Number.isInteger(result.amount) && Math.abs(result.amount) <= MAX_AMOUNT)
      );
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

describe('a date field', () => {
  it('reads any date, typed in the order of the device', () => {
    const property = fc.property(
      dateArbitrary,
      dateArbitrary,
      dateOrderArbitrary,
      (date, today, dateOrder) => {
        const [year, month, day] = date.split('-').map(Number);
        const parts = { DMY: [day, month, year], MDY: [month, day, year], YMD: [year, month, day] };

        expect(parseTypedDate(parts[dateOrder].join('/'), today, dateOrder)).toBe(date);
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });

  it('reads arbitrary text as a valid date or as none', () => {
    const property = fc.property(textArbitrary, dateOrderArbitrary, (text, dateOrder) => {
      const date = parseTypedDate(text, '2028-01-31', dateOrder);

      return date === undefined || isValidDate(date);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
