import * as fc from 'fast-check';
import { getFuzzOptions } from '@/test/propertyOptions';
import { encodeCsvText, readCsvFile, readCsvText } from '@/test/readCsvText';
import { completeTask } from '../chunkedTask';
import { addDays, isValidDate } from '../dates/dates';
import { MAX_AMOUNT, toDecimalText } from '../money/money';
import { CSV_ENCODINGS, type CsvEncoding } from './csvEncodings';
import { DATE_FORMATS } from './csvMapping';
import { parseCsvFile } from './parsing/parseCsvFile';
import { scanRecords } from './parsing/scanRecords';
import { splitLines } from './parsing/splitLines';
import { parseNumeral, splitAmountText } from './values/amountText';
import { parseDate } from './values/dateText';

const RUN_OPTIONS = getFuzzOptions(200);

const delimiterArbitrary = fc.constantFrom(',', ';', '\t');
const separatorArbitrary = fc.constantFrom('.' as const, ',' as const);
const tokenArbitrary = fc.constantFrom(
  ...[',', ';', '\t', '"', "'", ' ', '-', '+', '.', '/', ':', '(', ')', '$', 'é', '年'],
  ...['0', '1', '12', '999', '2027', '3.10', '2027-03-14', '03/04/27'],
  ...['Date', 'Amount', 'Debit', 'Credit', 'Balance', 'Fee', 'CR', 'EUR', 'Mar', 'Bakery'],
);
const valueArbitrary = fc.string({ unit: tokenArbitrary, maxLength: 6 });

function writeCsv(rows: string[][], delimiter: string): string {
  const quoteField = (field: string) =>
    /[",;\t\n]/.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
  return rows.map((fields) => fields.map(quoteField).join(delimiter)).join('\r\n');
}

function expectOnlyValidRows(bytes: Uint8Array, encoding: CsvEncoding): void {
  const result = completeTask(parseCsvFile(bytes, encoding));
  const rows = 'error' in result ? [] : readCsvFile(result.file).rows;
  const invalidRows = rows.filter(
    ({ date, amount }) => !isValidDate(date) || !Number.isSafeInteger(amount) || amount === 0,
  );
  expect(invalidRows).toEqual([]);
}

it('scans the fields that were written', () => {
  const field = fc.string({ unit: fc.oneof(tokenArbitrary, fc.constant('\n')) });
  const table = fc.array(fc.array(field, { minLength: 2 }), { minLength: 1 });

  fc.assert(
    fc.property(table, delimiterArbitrary, (rows, delimiter) => {
      const lines = completeTask(splitLines(writeCsv(rows, delimiter)));
      const records = [...scanRecords(lines, delimiter)];

      expect(records.map(({ fields }) => fields)).toEqual(rows);
    }),
    RUN_OPTIONS,
  );
});

it('reads the transactions that were written, in any column order', () => {
  const transaction = fc.record({
    date: fc.nat(700).map((dayCount) => addDays('2026-01-01', dayCount)),
    payee: fc.constantFrom('Bakery', 'Nuts, Bolts', 'The "Inn"', 'Café\nNoël', 'Shop; 24'),
    amount: fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }).filter((amount) => amount !== 0),
  });

  fc.assert(
    fc.property(
      fc.array(transaction, { minLength: 1 }),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      delimiterArbitrary,
      separatorArbitrary,
      (transactions, columnOrder, delimiter, separator) => {
        const rows = transactions.map(({ date, payee, amount }) => {
          const magnitude = toDecimalText(Math.abs(amount), 2).replace('.', separator);
          return amount < 0 ? [date, payee, magnitude, ''] : [date, payee, '', magnitude];
        });
        const table = [['Date', 'Payee', 'Debit', 'Credit'], ...rows].map((fields) =>
          columnOrder.map((index) => fields[index]),
        );

        expect(readCsvText(writeCsv(table, delimiter)).rows).toMatchObject(transactions);
      },
    ),
    RUN_OPTIONS,
  );
});

it('reads only valid rows from an arbitrary table', () => {
  const row = fc.array(fc.oneof(tokenArbitrary, valueArbitrary)).map((fields) => fields.join(','));

  fc.assert(
    fc.property(fc.array(row), (lines) =>
      expectOnlyValidRows(encodeCsvText(lines.join('\n')), 'utf-8'),
    ),
    RUN_OPTIONS,
  );
});

it('reads only valid rows from arbitrary bytes', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ size: 'medium' }),
      fc.constantFrom(...CSV_ENCODINGS),
      expectOnlyValidRows,
    ),
    RUN_OPTIONS,
  );
});

it.each(['"', '"a,', '"a\n', ',', '1,', '1 ', '\n'])('finishes on a long run of %j', (unit) => {
  const text = `2027-03-14,Bakery,-3.10\n${unit.repeat(20_000)}`;

  expect(readCsvText(text).amounts).toEqual([-3_10]);
});

it('parses arbitrary text as a safe integer amount or as none', () => {
  fc.assert(
    fc.property(valueArbitrary, separatorArbitrary, (text, separator) => {
      const amountText = splitAmountText(text);
      const amount = amountText && parseNumeral(amountText.numeral, separator, 2);

      expect(amount === undefined || Number.isSafeInteger(amount)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

it('parses arbitrary text as a valid date or as none', () => {
  fc.assert(
    fc.property(valueArbitrary, fc.constantFrom(...DATE_FORMATS), (text, dateOrder) => {
      const date = parseDate(text, dateOrder);

      expect(date === undefined || isValidDate(date)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});
