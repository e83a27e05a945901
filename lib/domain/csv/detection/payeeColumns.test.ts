import { readCsvText } from '@/test/readCsvText';

it('prefers names to transaction types', () => {
  const { mapping } = readCsvText(`
    2027-03-14,CARD PAYMENT,Corner Bakery,-3.10
    2027-03-15,DIRECT DEBIT,City Power,-80.00`);

  expect(mapping.payeeCol).toBe(2);
});

it('prefers names to labeled reference numbers', () => {
  const { payees } = readCsvText('2027-03-14,Reference: AT27073001200001,-3.10,Corner Bakery');

  expect(payees).toEqual(['Corner Bakery']);
});

it('prefers one-word names to the remittance text after them', () => {
  const { payees } = readCsvText(`
    2027-03-14,Bakery,Rye loaf,-3.10
    2027-03-15,Kiosk,Morning paper,-2.00`);

  expect(payees).toEqual(['Bakery', 'Kiosk']);
});

it('reads a description that a short file repeats as the payee', () => {
  const { payees } = readCsvText(`
    Date,Description,Memo,Amount
    2027-03-14,Corner Bakery,Rye loaf,-3.10
    2027-03-15,Corner Bakery,Two rolls,-2.00`);

  expect(payees).toEqual(['Corner Bakery', 'Corner Bakery']);
});

it('does not read cardholder names as the payee', () => {
  const rows = ['Bakery', 'Kiosk', 'Grocer'].map((payee) => `2027-03-14,Card Holder,${payee},-3`);

  const { mapping } = readCsvText(`Date,Name,Description,Amount\n${rows.join('\n')}`);

  expect(mapping.payeeCol).toBe(2);
});

it('reads varied names beside an empty counterparty column', () => {
  const { payees } = readCsvText(`
    Date,Name,Ultimate recipient,Memo,Amount
    2027-03-14,Bakery,,Rye loaf,-3.10
    2027-03-15,Kiosk,,Morning paper,-2.00`);

  expect(payees).toEqual(['Bakery', 'Kiosk']);
});

it('prefers a full description that contains the names of a half-empty column', () => {
  const { payees } = readCsvText(`
    Date,Description,Merchant,Amount
    2027-03-14,BAKERY 0412,Bakery,-3.10
    2027-03-15,Payment,,50.00`);

  expect(payees).toEqual(['BAKERY 0412', 'Payment']);
});

it('names the sender as the payee of an inflow', () => {
  const { payees } = readCsvText(`
    Date,Sender,Recipient,Amount
    2027-03-14,Holder,Bakery,-3.10
    2027-03-15,Acme,Holder,900.00`);

  expect(payees).toEqual(['Bakery', 'Acme']);
});

it('recognizes a header word whose accented letters were lost', () => {
  const text = 'Datum;Auftraggeber;Empf\ufffdnger;Betrag\n14.03.2027;Inhaber;Kiosk;-2,00';

  expect(readCsvText(text).payees).toEqual(['Kiosk']);
});
