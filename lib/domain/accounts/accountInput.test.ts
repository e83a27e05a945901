import { USD_NOTATION } from '@/test/amountNotation';
import {
  createAccountFormSchema,
  createBankBalanceSchema,
  createBlankAccountFormValues,
  toAccountFormValues,
  type AccountFormValues,
  type AccountInput,
} from './accountInput';

function parseForm(values: Partial<AccountFormValues>) {
  return createAccountFormSchema(USD_NOTATION).safeParse({
    ...createBlankAccountFormValues('2027-05-15'),
    name: 'Checking',
    ...values,
  });
}

it('stores the amount owed on a credit card as a negative balance', () => {
  expect(parseForm({ type: 'credit', openingBalance: '650' }).data?.openingBalance).toBe(-650_00);
});

it('reads a blank opening balance as zero', () => {
  expect(parseForm({ type: 'credit', openingBalance: '' }).data?.openingBalance).toBe(0);
});

it.each([
  ['', null],
  ['0', 0],
  ['−500', -500_00],
  ['7,85', 7_85],
])('reads the minimum balance "%s" as %p', (minThreshold, expected) => {
  expect(parseForm({ minThreshold }).data?.minThreshold).toBe(expected);
});

it('rejects a positive minimum on a credit card, which any debt would be below', () => {
  expect(parseForm({ type: 'credit', minThreshold: '500' }).error?.issues).toMatchObject([
    { path: ['minThreshold'] },
  ]);
});

it('rejects a blank name', () => {
  expect(parseForm({ name: '  ' }).error?.issues).toMatchObject([{ path: ['name'] }]);
});

it('leaves a credit card unchanged when its form is saved without edits', () => {
  const account: AccountInput = {
    name: 'Card',
    type: 'credit',
    openingBalance: -650_00,
    openingDate: '2027-04-01',
    minThreshold: -2000_00,
  };

  expect(parseForm(toAccountFormValues(account, USD_NOTATION)).data).toEqual(account);
});

it('reads the figure on a credit statement as debt', () => {
  const schema = createBankBalanceSchema(USD_NOTATION, 'credit');

  expect(schema.parse({ bankBalance: '350' })).toEqual({ bankBalance: -350_00 });
});
