import { parseTypedDate } from './typedDate';

const SATURDAY = '2027-01-09';

it.each([
  ['today', '2027-01-09'],
  [' Yesterday ', '2027-01-08'],
  ['y', '2027-01-08'],
  ['tom', '2027-01-10'],
])('reads "%s" relative to today as %s', (text, expected) => {
  expect(parseTypedDate(text, SATURDAY, 'MDY')).toBe(expected);
});

it.each([
  ['fri', '2027-01-08'],
  ['saturday', '2027-01-09'],
  ['sun', '2027-01-03'],
])('reads the weekday "%s" as its latest occurrence, %s', (text, expected) => {
  expect(parseTypedDate(text, SATURDAY, 'MDY')).toBe(expected);
});

it('reads one number as a day of the current month', () => {
  expect(parseTypedDate('3', SATURDAY, 'DMY')).toBe('2027-01-03');
});

it.each([
  ['1/3', 'MDY', '2027-01-03'],
  ['1/3', 'DMY', '2027-03-01'],
  ['1.3.', 'DMY', '2027-03-01'],
  ['1/3', 'YMD', '2027-01-03'],
  ['1/3/26', 'MDY', '2026-01-03'],
  ['1.3.99', 'DMY', '1999-03-01'],
  ['26/1/3', 'YMD', '2026-01-03'],
] as const)('reads "%s" in the order %s as %s', (text, dateOrder, expected) => {
  expect(parseTypedDate(text, SATURDAY, dateOrder)).toBe(expected);
});

describe.each(['MDY', 'DMY', 'YMD'] as const)('in the order %s', (dateOrder) => {
  it.each(['2027-02-03', 'feb 3', '3 February', 'Feb 3, 2027'])(
    'reads "%s" as February 3',
    (text) => {
      expect(parseTypedDate(text, SATURDAY, dateOrder)).toBe('2027-02-03');
    },
  );
});

it('uses the previous year for a date that is more than six months ahead', () => {
  expect(parseTypedDate('12/30', SATURDAY, 'MDY')).toBe('2026-12-30');
});

it.each(['', '/', 'soon', '0', '32', '2/30', '13/1', 'jan feb', '1/1/1969', '1/1/2101', '1/2/3/4'])(
  'rejects "%s"',
  (text) => {
    expect(parseTypedDate(text, SATURDAY, 'MDY')).toBeUndefined();
  },
);
