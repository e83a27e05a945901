import { encodeCsvText, readCsvText } from '@/test/readCsvText';

import { fitsMapping } from './fitsMapping';

function fitsMappingOf(savedText: string, text: string): boolean {
  return fitsMapping(encodeCsvText(text), readCsvText(savedText).mapping);
}

describe('a mapping with a header', () => {
  const SAVED_TEXT = 'Date,Payee,Amount\n03/14/2027,Bakery,-3.10';

  it.each([
    ['a later statement', 'Date,Payee,Amount\n04/02/2027,Kiosk,-2.00'],
    ['a re-saved statement', 'April\nDATE;PAYEE;AMOUNT;\n04/02/2027;Kiosk;-2;'],
  ])('fits %s', (_, text) => {
    expect(fitsMappingOf(SAVED_TEXT, text)).toBe(true);
  });

  it.each([
    ['column order', 'Date,Amount,Payee\n04/02/2027,-2.00,Kiosk'],
    ['date order', 'Date,Payee,Amount\n14/04/2027,Kiosk,-2.00'],
    ['decimal separator', 'Date;Payee;Amount\n04/02/2027;Kiosk;-2,00'],
  ])('does not fit another %s', (_, text) => {
    expect(fitsMappingOf(SAVED_TEXT, text)).toBe(false);
  });
});

describe('a mapping without a header', () => {
  const SAVED_TEXT = '03/14/2027,Bakery,-3.10';

  it('fits a later statement', () => {
    expect(fitsMappingOf(SAVED_TEXT, '04/02/2027,Kiosk,-2.00')).toBe(true);
  });

  it('does not fit another column order', () => {
    expect(fitsMappingOf(SAVED_TEXT, '04/02/2027,-2.00,Kiosk')).toBe(false);
  });
});
