import { createBankRowBuilder } from './bankRow';

const ROW = {
  lineNumber: 2,
  date: '2027-05-04',
  amount: -100_50,
  payee: 'City  METRO',
  memo: '',
  balance: null,
};

const { buildFingerprintText, buildBankRow } = createBankRowBuilder('account-1', 2);

it('preserves the fingerprint text that stored digests were computed from', () => {
  expect(buildFingerprintText(ROW)).toBe('2027-05-04\n-100.5\ncity metro\naccount-1');
});

it('uses the memo, on one line, for an empty payee', () => {
  expect(buildBankRow({ ...ROW, payee: '', memo: 'Monthly\nfee' }, '').payee).toBe('Monthly fee');
});

it('truncates a long payee between whole characters', () => {
  const prefix = 'a'.repeat(199);

  expect(buildBankRow({ ...ROW, payee: `${prefix}🍕` }, '').payee).toBe(prefix);
});
