import { encodeCsvText, parseCsvText } from '@/test/readCsvText';
import { completeTask } from '../../chunkedTask';
import { listEncodingSamples, type CsvEncoding } from '../csvEncodings';
import { listPreviewRecords, MAX_CSV_BYTE_COUNT } from '../csvFile';
import { parseCsvFile } from './parseCsvFile';

const HEADER = 'Date,Payee,Amount';
const CAFE_STATEMENT = `${HEADER}\n2027-03-14,Café,-3.10`;

function parseBytes(bytes: Uint8Array, encoding: CsvEncoding = 'utf-8') {
  return completeTask(parseCsvFile(Uint8Array.from(bytes), encoding));
}

function parseFields(text: string): string[][] {
  return parseCsvText(text).records.map(({ fields }) => fields);
}

describe('refused files', () => {
  it('refuses a file over 5 MB', () => {
    expect(parseBytes(new Uint8Array(MAX_CSV_BYTE_COUNT + 1))).toEqual({ error: 'fileTooLarge' });
  });

  it.each([
    ['a PDF', 'pdf', '%PDF-1.7'],
    ['an xlsx file', 'spreadsheet', 'PK\x03\x04'],
    ['an xls file', 'spreadsheet', '\xd0\xcf\x11\xe0'],
    ['an image', 'noTransactions', '\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01'],
    ['an empty file', 'noTransactions', ''],
    ['a header without rows', 'noTransactions', HEADER],
  ])('refuses %s as %s', (_, error, content) => {
    expect(parseBytes(Buffer.from(content, 'latin1'))).toEqual({ error });
  });
});

describe('encodings', () => {
  const latin1Bytes = Uint8Array.from(Buffer.from(CAFE_STATEMENT, 'latin1'));
  const expected = { file: { records: [{ fields: ['2027-03-14', 'Café', '-3.10'] }] } };

  it('follows a byte order mark over the requested encoding', () => {
    expect(parseBytes(Buffer.from(`\ufeff${CAFE_STATEMENT}`, 'utf16le'))).toMatchObject(expected);
  });

  it('decodes with the requested encoding', () => {
    expect(parseBytes(latin1Bytes, 'windows-1252')).toMatchObject(expected);
  });

  it('flags text that the encoding cannot decode', () => {
    expect(parseBytes(latin1Bytes)).toMatchObject({ file: { hasUndecodableText: true } });
  });

  it('flags undecodable text even when it hides every date', () => {
    const shiftJisBytes = Buffer.from('2027\x94\x4e3\x8c\x8e14\x93\xfa,SHOP,310', 'latin1');

    expect(parseBytes(shiftJisBytes)).toMatchObject({ file: { hasUndecodableText: true } });
  });

  it('samples each encoding around the first non-ASCII byte', () => {
    expect(listEncodingSamples(latin1Bytes)).toContainEqual({
      encoding: 'windows-1252',
      sample: expect.stringContaining('Café'),
    });
  });
});

describe('fields', () => {
  it.each([',', ';', '\t', '|'])('splits on %j', (delimiter) => {
    const fields = ['2027-03-14', 'Bakery', '-3.10'];

    expect(parseFields(fields.join(delimiter))).toEqual([fields]);
  });

  it('does not split on commas that outnumber the delimiter', () => {
    expect(parseFields('14.03.2027;Brot, Milch, Eier;-3,10')[0]).toHaveLength(3);
  });

  it('takes the delimiter from a sep= line', () => {
    expect(parseFields('sep=;\n2027-03-14;Bakery;-3')).toEqual([['2027-03-14', 'Bakery', '-3']]);
  });

  it.each(['\n', '\r\n', '\r'])('ends a line at %j', (lineEnding) => {
    expect(parseFields(`2027-03-14,Bakery,-3${lineEnding}2027-03-15,Kiosk,-2`)).toHaveLength(2);
  });

  it.each([
    ['a quoted delimiter', '"Nuts, Bolts"', 'Nuts, Bolts'],
    ['an unquoted delimiter', 'Nuts, Bolts', 'Nuts, Bolts'],
    ['a doubled quote', '"The ""Inn"""', 'The "Inn"'],
    ['an unescaped quote', '"The "Old" Inn"', 'The "Old" Inn'],
    ['a quoted line break', '"Corner\nShop"', 'Corner\nShop'],
    ['spaces around quotes', ' "Bakery" ', 'Bakery'],
    ['a formula wrapper', '="Bakery"', 'Bakery'],
    ['NUL', 'Bak\0ery', 'Bakery'],
  ])('reads a field with %s', (_, field, expected) => {
    const fields = parseFields(`${CAFE_STATEMENT}\n2027-03-15,${field},-2.00`);

    expect(fields[1]).toEqual(['2027-03-15', expected, '-2.00']);
  });

  it('joins an amount that an unquoted group separator splits', () => {
    expect(parseFields(`${CAFE_STATEMENT}\n2027-03-15,Rent,-1,250.00`)[1][2]).toBe('-1,250.00');
  });

  it('preserves the rows after a quote that never closes', () => {
    const fields = parseFields(`${HEADER}\n2027-03-14,"Bakery,-3\n2027-03-15,"Kiosk",-2`);

    expect(fields[1]).toEqual(['2027-03-15', 'Kiosk', '-2']);
  });

  it('splits a line that is quoted as a whole', () => {
    expect(parseFields('"2027-03-14,""Bakery"",-3"')).toEqual([['2027-03-14', 'Bakery', '-3']]);
  });
});

describe('table', () => {
  it('numbers records by physical line', () => {
    const { records } = parseCsvText(`${HEADER}\n2027-03-14,"A\nB",-3\n\n2027-03-15,Kiosk,-2`);

    expect(records.map(({ lineNumber }) => lineNumber)).toEqual([2, 5]);
  });

  it('finds the header below a summary table', () => {
    const file = parseCsvText(`Account,Date,Balance\n1234,2027-03-31,96.90\n${CAFE_STATEMENT}`);

    expect(file.header).toEqual(['Date', 'Payee', 'Amount']);
  });

  it('finds a header in an unknown language', () => {
    const file = parseCsvText('Tarehe,Maelezo,Kiasi\n2027-03-14,Duka,-3.10');

    expect(file.header).toEqual(['Tarehe', 'Maelezo', 'Kiasi']);
  });

  it('preserves a malformed first row of a file without a header', () => {
    expect(parseFields('2027-13-45,Bakery,-3.10\n2027-03-15,Kiosk,-2.00')).toHaveLength(2);
  });

  it('preserves transactions that precede the only header', () => {
    const fields = parseFields(`2027-03-13,Kiosk,-2.00\n${CAFE_STATEMENT}`);

    expect(fields[0]).toEqual(['2027-03-13', 'Kiosk', '-2.00']);
  });

  it('preserves a credit that precedes the only header and its debits', () => {
    const fields = parseFields(`
      2027-03-13,Acme,,900.00
      Date,Payee,Debit,Credit
      2027-03-14,Bakery,3.10,`);

    expect(fields[0]).toEqual(['2027-03-13', 'Acme', '', '900.00']);
  });

  it.each(['', ' '])('counts CRLF once wherever a chunk ends, with the padding %j', (padding) => {
    const text = `${CAFE_STATEMENT}${padding}${'\r\n'.repeat(40_000)}2027-03-15,Kiosk,-2`;

    expect(parseCsvText(text).records[1].lineNumber).toBe(40_002);
  });

  it('moves the rows below a second header into the columns of the first', () => {
    const fields = parseFields(`${CAFE_STATEMENT}\nDate,Card,Amount,Payee\n2027-03-15,99,-2,Kiosk`);

    expect(fields[1]).toEqual(['2027-03-15', 'Kiosk', '-2']);
  });

  it('previews ten rows from the start of the data', () => {
    const text = `${'Title\n'.repeat(12)}${HEADER}\n${'2027-03-14,Bakery,-3\n'.repeat(20)}`;

    const lineNumbers = listPreviewRecords(parseCsvText(text)).map(({ lineNumber }) => lineNumber);

    expect(lineNumbers).toEqual([14, 15, 16, 17, 18, 19, 20, 21, 22, 23]);
  });

  it('yields progress part way through a long file', () => {
    const bytes = encodeCsvText('2027-03-14,Bakery,-3.10\n'.repeat(3000));

    const progressValues = [...parseCsvFile(bytes, 'utf-8')];

    expect(progressValues.some((progress) => progress > 0 && progress < 1)).toBe(true);
  });
});

it('reads one record when a date follows a quoted line break', () => {
  const text = 'Date,Amount,Memo,Balance,Payee\n2027-03-14,-3.10,"Paid\n2027-03-13",96.90,Bakery';

  expect(parseFields(text)).toEqual([
    ['2027-03-14', '-3.10', 'Paid\n2027-03-13', '96.90', 'Bakery'],
  ]);
});
