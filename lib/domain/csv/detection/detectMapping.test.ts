import { readCsvText } from '@/test/readCsvText';

describe('columns', () => {
  it.each([
    'Saldo;Betrag;Verwendungszweck;Empfänger;Buchungstag',
    'Solde;Montant;Communication;Bénéficiaire;Date',
    'Остаток;Сумма;Назначение;Получатель;Дата',
    '残高;金額;メモ;摘要;日付',
  ])('maps the header %s', (header) => {
    const { mapping } = readCsvText(`${header}\n96.90;-3.10;Bread;Bakery;2027-03-14`);

    expect(mapping).toMatchObject({
      balanceCol: 0,
      amountCol: 1,
      memoCol: 2,
      payeeCol: 3,
      dateCol: 4,
    });
  });

  it('distinguishes an unnamed amount from its balance by arithmetic', () => {
    const { mapping } = readCsvText(`
      2027-03-14,Bakery,-96.90,-3.10
      2027-03-15,Kiosk,-98.90,-2.00`);

    expect(mapping).toMatchObject({ balanceCol: 2, amountCol: 3 });
  });

  it('reports a columns ambiguity when two columns score equally as the amount', () => {
    expect(readCsvText('2027-03-14,Bakery,-3.10,-2.80').ambiguityKinds).toContain('columns');
  });

  it('reads the billed amount of a foreign purchase', () => {
    const { amounts } = readCsvText(`
      Date,Payee,Original amount,Currency,Amount
      2027-03-14,Hotel,-100.00,EUR,-108.00`);

    expect(amounts).toEqual([-108_00]);
  });

  it('prefers debit and credit columns to an unsigned copy of them', () => {
    const { amounts } = readCsvText(`
      Date,Payee,Amount (USD),Debit,Credit
      2027-03-14,Bakery,3.10,3.10,
      2027-03-15,Acme,900.00,,900.00`);

    expect(amounts).toEqual([-3_10, 900_00]);
  });

  it('prefers the amount that no foreign currency precedes', () => {
    const { amounts } = readCsvText('2027-03-14,Hotel,EUR,-100.00,Card,-108.00,USD');

    expect(amounts).toEqual([-108_00]);
  });

  it('skips a foreign row when the debit and the credit each have a currency column', () => {
    const { skippedRows } = readCsvText(`
      Date,Payee,Debit,Debit currency,Credit,Credit currency
      2027-03-14,Acme,,,900.00,USD
      2027-03-15,Hotel,100.00,EUR,,`);

    expect(skippedRows).toMatchObject([{ lineNumber: 3, reason: 'otherCurrency' }]);
  });

  it('lists unreadable amounts instead of reading the balance as the amount', () => {
    const { skippedRows } = readCsvText(
      'Date,Payee,Amount,Balance\n2027-03-14,Bakery,-3.1E+00,96.90',
    );

    expect(skippedRows).toMatchObject([{ reason: 'invalidAmount', fieldValue: '-3.1E+00' }]);
  });

  it('does not date a row by the statement period', () => {
    const { dates } = readCsvText(`
      Start date,End date,Date,Payee,Amount
      2027-03-01,2027-03-31,2027-03-14,Bakery,-3.10`);

    expect(dates).toEqual(['2027-03-14']);
  });

  it('does not date a row by a reference that starts with a date', () => {
    const { dates } = readCsvText('20270316,-3.10,Bakery,2027.03.14 1234567890');

    expect(dates).toEqual(['2027-03-16']);
  });

  it.each([
    ['a total could be the amount', 'Date,Payee,Amount,Total\n2027-03-14,Bakery,-3.10,96.90'],
    ['numbers lie beyond the header', 'Date,Payee,Amount\n2027-03-14,Bakery,1042,-3.10'],
    ['a decimal comma could split the amounts', '2027-03-14,Bakery,-3,10'],
    [
      'the amount is labeled with another currency',
      'Date,Payee,Currency,Amount,Local amount\n2027-03-14,Hotel,EUR,-100.00,-108.00',
    ],
  ])('reports a columns ambiguity when %s', (_, text) => {
    expect(readCsvText(text).ambiguityKinds).toContain('columns');
  });
});

describe('fees', () => {
  const buildStatement = (balance: string) => `
    Date,Payee,Amount,Fee,Balance
    2027-03-14,Bakery,-3.10,0.00,500.00
    2027-03-15,Cash machine,-100.00,2.00,${balance}`;

  it('adds a fee to the amount', () => {
    expect(readCsvText(buildStatement('398.00')).amounts[1]).toBe(-102_00);
  });

  it('does not add a fee that the balance shows to be included', () => {
    expect(readCsvText(buildStatement('400.00')).amounts[1]).toBe(-100_00);
  });

  it('reports a columns ambiguity when no balance shows whether a fee is included', () => {
    expect(readCsvText(buildStatement('')).ambiguityKinds).toEqual(['columns']);
  });
});

describe('balances', () => {
  it('converts a balance from before each row', () => {
    const { balances } = readCsvText(`
      2027-03-14,Bakery,100.00,-3.10
      2027-03-15,Kiosk,96.90,-2.00`);

    expect(balances).toEqual([96_90, 94_90]);
  });

  it('states the amount owed on a card as a negative balance', () => {
    const text = 'Date,Payee,Debit,Credit,Balance\n2027-03-14,Bakery,3.10,,103.10';

    expect(readCsvText(text, { accountType: 'credit' }).balances).toEqual([-103_10]);
  });
});

describe('date order', () => {
  const AMBIGUOUS_ROW = '03/04/2027,Bakery,-3.10\n';

  it('reports an ambiguity with a sample row when both orders are valid', () => {
    expect(readCsvText(AMBIGUOUS_ROW).ambiguities).toMatchObject([
      {
        kind: 'dateOrder',
        fieldValue: '03/04/2027',
        readings: [
          { changes: { dateFormat: 'MDY' }, row: { date: '2027-03-04' } },
          { changes: { dateFormat: 'DMY' }, row: { date: '2027-04-03' } },
        ],
      },
    ]);
  });

  it('preselects the order of the locale', () => {
    expect(readCsvText(AMBIGUOUS_ROW, { languageTag: 'en-GB' }).dates).toEqual(['2027-04-03']);
  });

  it('does not preselect an order that dates rows in the future', () => {
    const context = { languageTag: 'en-GB', today: '2027-03-10' };

    expect(readCsvText(AMBIGUOUS_ROW, context).dates).toEqual(['2027-03-04']);
  });

  it('resolves the order from one row anywhere in a long file', () => {
    const text = `${AMBIGUOUS_ROW.repeat(300)}13/04/2027,Kiosk,-2\n${AMBIGUOUS_ROW.repeat(700)}`;

    expect(readCsvText(text)).toMatchObject({ mapping: { dateFormat: 'DMY' }, ambiguities: [] });
  });

  it('reads a two-digit year first when the other order spreads the rows over years', () => {
    const { dates } = readCsvText('27-03-14,Bakery,-3.10\n27-03-21,Kiosk,-2.00');

    expect(dates).toEqual(['2027-03-14', '2027-03-21']);
  });
});

describe('decimal separator', () => {
  const AMBIGUOUS_ROW = '2027-03-14;Rent;-1.250\n';

  it('reports an ambiguity when every amount is valid with either separator', () => {
    expect(readCsvText(AMBIGUOUS_ROW).ambiguities).toMatchObject([
      {
        kind: 'decimalSeparator',
        readings: [{ row: { amount: -1_25 } }, { row: { amount: -1250_00 } }],
      },
    ]);
  });

  it('resolves the separator from one row anywhere in a long file', () => {
    const text = `${AMBIGUOUS_ROW.repeat(300)}2027-03-15;Kiosk;-2.5\n${AMBIGUOUS_ROW.repeat(700)}`;

    expect(readCsvText(text)).toMatchObject({ mapping: { decimalSep: '.' }, ambiguities: [] });
  });

  it('reads three digits as a group in a currency without decimals', () => {
    expect(readCsvText(AMBIGUOUS_ROW, { currencyCode: 'JPY' })).toMatchObject({
      amounts: [-1250],
      ambiguities: [],
    });
  });

  it('preselects three digits as decimals in a currency with three', () => {
    expect(readCsvText(AMBIGUOUS_ROW, { currencyCode: 'KWD' }).mapping.decimalSep).toBe('.');
  });
});
