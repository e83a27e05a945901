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

  it('tells an unnamed amount from its balance by arithmetic', () => {
    const { mapping } = readCsvText(`
      2027-03-14,Bakery,-96.90,-3.10
      2027-03-15,Kiosk,-98.90,-2.00`);

    expect(mapping).toMatchObject({ balanceCol: 2, amountCol: 3 });
  });

  it('asks about the columns when two are equally like the amount', () => {
    expect(readCsvText('2027-03-14,Bakery,-3.10,-2.80').ambiguityKinds).toContain('columns');
  });

  it('reads the billed amount of a foreign purchase', () => {
    const { amounts } = readCsvText(`
      Date,Payee,Original amount,Currency,Amount
      2027-03-14,Hotel,-100.00,EUR,-108.00`);

    expect(amounts).toEqual([-108_00]);
  });

  it('prefers names to transaction types as the payee', () => {
    const { mapping } = readCsvText(`
      2027-03-14,CARD PAYMENT,Corner Bakery,-3.10
      2027-03-15,DIRECT DEBIT,City Power,-80.00`);

    expect(mapping.payeeCol).toBe(2);
  });

  it('does not read cardholder names as the payee', () => {
    const rows = ['Bakery', 'Kiosk', 'Grocer'].map((payee) => `2027-03-14,Card Holder,${payee},-3`);

    expect(readCsvText(`Date,Name,Description,Amount\n${rows.join('\n')}`).mapping.payeeCol).toBe(
      2,
    );
  });

  it('names the sender as the payee of an inflow', () => {
    const { payees } = readCsvText(`
      Date,Sender,Recipient,Amount
      2027-03-14,Holder,Bakery,-3.10
      2027-03-15,Acme,Holder,900.00`);

    expect(payees).toEqual(['Bakery', 'Acme']);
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

  it('asks about the columns when no balance shows whether a fee is included', () => {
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

  it('asks with a row of the file when both orders are valid', () => {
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

  it('settles the order from one row anywhere in a long file', () => {
    const text = `${AMBIGUOUS_ROW.repeat(300)}13/04/2027,Kiosk,-2\n${AMBIGUOUS_ROW.repeat(700)}`;

    expect(readCsvText(text)).toMatchObject({ mapping: { dateFormat: 'DMY' }, ambiguities: [] });
  });

  it('settles the order from another date column', () => {
    const text = 'Date,Value date,Payee,Amount\n12/04/2027,13/04/2027,Bakery,-3.10';

    expect(readCsvText(text)).toMatchObject({ dates: ['2027-04-12'], ambiguities: [] });
  });

  it('reads a two-digit year first when the other order spreads the rows over years', () => {
    const { dates } = readCsvText('27-03-14,Bakery,-3.10\n27-03-21,Kiosk,-2.00');

    expect(dates).toEqual(['2027-03-14', '2027-03-21']);
  });
});

describe('decimal separator', () => {
  const AMBIGUOUS_ROW = '2027-03-14;Rent;-1.250\n';

  it('asks when every amount is valid with either separator', () => {
    expect(readCsvText(AMBIGUOUS_ROW).ambiguities).toMatchObject([
      {
        kind: 'decimalSeparator',
        readings: [{ row: { amount: -1_25 } }, { row: { amount: -1250_00 } }],
      },
    ]);
  });

  it('settles the separator from one row anywhere in a long file', () => {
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
