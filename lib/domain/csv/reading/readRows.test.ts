import { readCsvText } from '@/test/readCsvText';

const STATEMENT = 'Date;Payee;Amount\n2027-03-01;Grocer;-20\n2027-03-02;Kiosk;-2';

describe('amounts', () => {
  it.each([
    ['−42,10', -42_10],
    ['($18.25)', -18_25],
    ['$+60', 60_00],
    ['12.50-', -12_50],
    ['-1,234.56', -1234_56],
    ['-1.234,56 $', -1234_56],
    ['1\u202f234,56 kr', 1234_56],
    ["USD 1'234.56", 1234_56],
    ['Rs. 1,23,456.70', 123_456_70],
    ['US$.50', 50],
    ['12,-', 12_00],
    ['12.50 DR', -12_50],
    ['12.50 (Cr)', 12_50],
    ['-3.1000', -3_10],
    ['-45.499999999', -45_50],
    ['－１２．５０', -12_50],
  ])('reads %s as %d', (field, expected) => {
    expect(readCsvText(`${STATEMENT}\n2027-03-03;Bakery;${field}`).amounts[2]).toBe(expected);
  });

  it.each(['1e3', '99999999999999999', '12.3.4', '1.2345', 'about 5', '-5-', ''])(
    'skips %j as an invalid amount',
    (fieldValue) => {
      const { skippedRows } = readCsvText(`${STATEMENT}\n2027-03-03;Bakery;${fieldValue}`);

      expect(skippedRows).toEqual([{ lineNumber: 4, reason: 'invalidAmount', fieldValue }]);
    },
  );

  it.each(['3.10', '-3.10'])('reads a debit of %s as an outflow', (field) => {
    const { amounts } = readCsvText(`Date,Payee,Debit,Credit\n2027-03-14,Bakery,${field},0.00`);

    expect(amounts).toEqual([-3_10]);
  });

  it('reads a negative debit among positive ones as a reversal', () => {
    const { amounts } = readCsvText(`
      Date,Payee,Debit,Credit
      2027-03-14,Bakery,3.10,
      2027-03-15,Kiosk,2.00,
      2027-03-16,Kiosk,-2.00,`);

    expect(amounts).toEqual([-3_10, -2_00, 2_00]);
  });
});

describe('dates', () => {
  it.each([
    '2027-03-14',
    '14.03.2027',
    '3/14/27',
    '20270314',
    '14032027',
    '2027-03-14T23:30:00-08:00',
    '03/14/2027 11:30 PM',
    'Sun, March 14th, 2027',
    '14-MAR-27',
    '14. März 2027',
    '14 de marzo de 2027',
    '14 марта 2027 г.',
    '2027年3月14日',
    'R9.03.14',
    '116/03/14',
    '14/03/2570',
    '46460',
  ])('reads %s as March 14, 2027', (field) => {
    expect(readCsvText(`Date;Payee;Amount\n${field};Bakery;-3`).dates).toEqual(['2027-03-14']);
  });

  it.each(['31/31/2027', '2027-02-30', '1850-01-01', 'yesterday', ''])(
    'skips %j as an invalid date',
    (fieldValue) => {
      const { skippedRows } = readCsvText(`${STATEMENT}\n${fieldValue};Bakery;-3`);

      expect(skippedRows).toEqual([{ lineNumber: 4, reason: 'invalidDate', fieldValue }]);
    },
  );
});

describe('skipped rows', () => {
  it('skips a row whose Pending flag is true', () => {
    const { skippedRows } = readCsvText(`
      Date,Payee,Amount,Pending
      2027-03-13,Grocer,-20.00,false
      2027-03-14,Bakery,-6.00,false
      2027-03-15,Kiosk,-2.00,true`);

    expect(skippedRows).toMatchObject([{ reason: 'pending', fieldValue: 'true' }]);
  });

  it.each(['B/F', 'BALANCE B/FWD', 'Bal. c/d'])('omits the balance line "%s"', (label) => {
    const { rows } = readCsvText(`${STATEMENT}\n2027-03-03;${label};480`);

    expect(rows).toEqual(readCsvText(STATEMENT).rows);
  });

  it.each([
    ['zeroAmount', '2027-03-15,Kiosk,0.00,USD,Posted'],
    ['pending', '2027-03-15,Kiosk,-2.00,USD,Pending'],
    ['pending', 'Pending,Kiosk,-2.00,USD,'],
    ['declined', '2027-03-15,Kiosk,-2.00,USD,Declined'],
    ['otherCurrency', '2027-03-15,Kiosk,-€2.00,,Posted'],
    ['otherCurrency', '2027-03-15,Kiosk,-2.00,EUR,Posted'],
  ])('gives the reason %s for %s', (reason, line) => {
    const { skippedRows } = readCsvText(`
      Date,Payee,Amount,Currency,Status
      2027-03-14,Bakery,-3.10,USD,Posted
      ${line}`);

    expect(skippedRows).toMatchObject([{ lineNumber: 3, reason }]);
  });

  it('skips a row whose direction is neither in nor out', () => {
    const { skippedRows } = readCsvText(`
      Date,Payee,Amount,Type
      2027-03-14,Bakery,3.10,Debit
      2027-03-15,Acme,900.00,Credit
      2027-03-16,Savings,50.00,Transfer`);

    expect(skippedRows).toMatchObject([{ reason: 'unknownDirection', fieldValue: 'Transfer' }]);
  });
});

describe('lines that are not transactions', () => {
  it.each([
    ['an empty row', ';;'],
    ['a repeated header', 'Date;Payee;Amount'],
    ['a footer', 'Call us with any question'],
    ['a total', 'Total;;-22'],
    ['an unlabeled total', ';;-22'],
    ['a period balance', '2027-03-31;Balance at end of period;978'],
    ['a dated total', '2027-03-31;Total;-22'],
    ['a balance line', '2027-03-31;Ending balance as of 03/31/2027;978'],
  ])('neither reads nor lists %s', (_, line) => {
    expect(readCsvText(`${STATEMENT}\n${line}`)).toMatchObject({
      payees: ['Grocer', 'Kiosk'],
      skippedRows: [],
    });
  });

  it('reads a row without a payee whose payment method is "Balance"', () => {
    const { amounts } = readCsvText(`
      Date,Payee,Method,Amount
      2027-03-14,Bakery,Card,-3.10
      2027-03-15,,Balance,-2.00`);

    expect(amounts).toEqual([-3_10, -2_00]);
  });

  it.each(['Total', 'Balance Yoga', 'Opening balance fee'])('reads the payee %s', (payee) => {
    expect(readCsvText(`${STATEMENT}\n2027-03-03;${payee};-40`).payees).toContain(payee);
  });
});

it('reads a repeated payee named like a total, even when it equals the rows above it', () => {
  const { amounts } = readCsvText(`
    Date,Payee,Amount
    2027-03-01,Total Fitness,-35.00
    2027-03-02,Kiosk,-4.50
    2027-03-03,Kiosk,4.50
    2027-04-01,Total Fitness,-35.00`);

  expect(amounts).toHaveLength(4);
});
