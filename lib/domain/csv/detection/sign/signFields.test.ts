import { readCsvText } from '@/test/readCsvText';

const CREDIT_ACCOUNT = { accountType: 'credit' } as const;

it.each([
  ['Debit', 'Credit'],
  ['S', 'H'],
  ['Af', 'Bij'],
  ['-', '+'],
  ['支出', '收入'],
  ['', 'CR'],
])('reads the direction labels %j and %j', (outflowLabel, inflowLabel) => {
  const result = readCsvText(`
    2027-03-14,Corner Bakery,3.10,${outflowLabel}
    2027-03-15,Acme Works,900.00,${inflowLabel}`);

  expect(result).toMatchObject({ amounts: [-3_10, 900_00], ambiguities: [] });
});

it('infers unknown direction labels from the running balance', () => {
  const result = readCsvText(`
    Date,Payee,Amount,Kind,Balance
    2027-03-14,Bakery,3.00,X,97.00
    2027-03-15,Acme,900.00,Y,997.00
    2027-03-16,Kiosk,2.00,X,995.00`);

  expect(result).toMatchObject({ amounts: [-3_00, 900_00, -2_00], ambiguities: [] });
});

it('reports a sign ambiguity for unknown labels without a balance', () => {
  const { ambiguities } = readCsvText(`
    Date,Payee,Amount,Kind
    2027-03-14,Bakery,3.00,X
    2027-03-15,Acme,900.00,Y
    2027-03-16,Kiosk,2.00,X`);

  expect(ambiguities).toMatchObject([
    {
      kind: 'sign',
      readings: [{ changes: { inflowLabel: 'Y' } }, { changes: { inflowLabel: 'X' } }],
    },
  ]);
});

it('does not read a card type as a direction', () => {
  const text = 'Date,Payee,Amount,Card type\n2027-03-14,Bakery,3.10,Credit';

  expect(readCsvText(text, CREDIT_ACCOUNT).amounts).toEqual([-3_10]);
});

it.each(['50.00 CR', '+50.00'])('reads unmarked amounts beside %s as outflows', (inflow) => {
  const { amounts } = readCsvText(`2027-03-14,Bakery,3.10\n2027-03-15,Acme,${inflow}`);

  expect(amounts).toEqual([-3_10, 50_00]);
});

it('inverts a card file whose purchases are positive and whose payment is negative', () => {
  const text = `
    2027-03-14,Bakery,3.10
    2027-03-15,Kiosk,2.00
    2027-03-16,Payment - thank you,-50.00`;

  expect(readCsvText(text, CREDIT_ACCOUNT)).toMatchObject({
    amounts: [-3_10, -2_00, 50_00],
    ambiguities: [],
  });
});

it('preserves the signs of a card file whose purchases are negative', () => {
  expect(readCsvText('2027-03-14,Bakery,-3.10', CREDIT_ACCOUNT).amounts).toEqual([-3_10]);
});

it('does not let transaction types override signs outside a card', () => {
  const { amounts } = readCsvText(`
    Date,Type,Payee,Amount
    2027-03-14,Credit transfer,Landlord,-800.00
    2027-03-15,Direct debit reversal,Gym,20.00`);

  expect(amounts).toEqual([-800_00, 20_00]);
});

it.each(['Charge', '-'])('does not read the lone label %j as a direction', (label) => {
  const { amounts } = readCsvText(`Date,Payee,Type,Amount\n2027-03-14,Acme,${label},900.00`);

  expect(amounts).toEqual([900_00]);
});

it('does not invert signed amounts that are all labeled as debits', () => {
  const { amounts } = readCsvText(`
    Date,Payee,Card,Amount
    2027-03-14,Bakery,Debit,-3.10
    2027-03-15,Acme,Debit,900.00
    2027-03-16,Tenant,Debit,400.00`);

  expect(amounts).toEqual([-3_10, 900_00, 400_00]);
});

it('finds the inflows of a card from its category column', () => {
  const text = `
    Date,Payee,Category,Amount
    2027-03-14,Grocer,Food,40.00
    2027-03-15,Grocer,Payments and Credits,-5.00`;

  expect(readCsvText(text, CREDIT_ACCOUNT).amounts).toEqual([-40_00, 5_00]);
});

it('reads a card file of one sign as spending, though its rows contain "payment"', () => {
  const text = '2027-03-14,Card payment Bakery,-3.10\n'.repeat(3);

  expect(readCsvText(text, CREDIT_ACCOUNT).amounts).toEqual([-3_10, -3_10, -3_10]);
});

it('reports a sign ambiguity for a card file in a checking account', () => {
  const { ambiguityKinds } = readCsvText(`
    2027-03-14,Bakery,3.10
    2027-03-15,Kiosk,2.00
    2027-03-16,Payment - thank you,-50.00`);

  expect(ambiguityKinds).toEqual(['sign']);
});

it('reports a sign ambiguity with a sample row when no amount has a sign', () => {
  expect(readCsvText('2027-03-14,Bakery,3.10').ambiguities).toMatchObject([
    {
      kind: 'sign',
      fieldValue: '3.10',
      readings: [{ row: { amount: -3_10 } }, { row: { amount: 3_10 } }],
    },
  ]);
});

it('orders unnamed debit and credit columns by the running balance', () => {
  const result = readCsvText(`
    2027-03-14,Bakery,,3.00,97.00
    2027-03-15,Acme,900.00,,997.00`);

  expect(result).toMatchObject({ mapping: { creditCol: 2, debitCol: 3 }, ambiguities: [] });
});

it('reports a sign ambiguity for two unnamed columns without a balance', () => {
  const { ambiguityKinds } = readCsvText('2027-03-14,Bakery,3.00,\n2027-03-15,Acme,,900.00');

  expect(ambiguityKinds).toEqual(['sign']);
});

it('reports a columns ambiguity when unsigned amounts move the balance both ways', () => {
  const { ambiguityKinds } = readCsvText(`
    Date,Payee,Amount,Balance
    2027-03-14,Bakery,3.00,97.00
    2027-03-15,Acme,900.00,997.00
    2027-03-16,Kiosk,2.00,995.00`);

  expect(ambiguityKinds).toContain('columns');
});
