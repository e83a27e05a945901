import { USD_NOTATION } from '@/test/amountNotation';
import { buildAccount } from '../ledger/account';
import { buildTransaction } from '../ledger/transaction';
import type { EntryContext } from './entryContext';
import { createEntrySchema } from './entrySchema';
import {
  createBlankPart,
  createBlankValues,
  createChoiceValue,
  toEntryValues,
  UNTRACKED_ACCOUNT,
  type EditedTransaction,
  type EntryValues,
} from './entryValues';
import type { KnownPayee } from './knownPayee';

const [CHECKING, CARD] = (['checking', 'credit'] as const).map((type) =>
  buildAccount({ id: type, name: type, type, openingBalance: 0, openingDate: '2027-01-01' }),
);

const CONTEXT: EntryContext = {
  accounts: [CHECKING, CARD],
  categories: [],
  defaultAccount: CHECKING,
  editedTransaction: undefined,
  options: { category: [], partCategory: [], account: [], transferAccount: [] },
  today: '2027-05-15',
  dateOrder: 'MDY',
  amountNotation: USD_NOTATION,
};

const BEAN_CART: KnownPayee = {
  payeeKey: 'bean cart',
  payee: 'Bean Cart',
  isInflow: false,
  categoryChoice: 'coffee',
  accountId: CARD.id,
  transferAccountId: null,
};

function parseEntry(values: Partial<EntryValues>, context: Partial<EntryContext> = {}) {
  const { data, error } = createEntrySchema({ ...CONTEXT, ...context }).safeParse({
    ...createBlankValues(undefined),
    amountText: '10',
    ...values,
  });
  const messages = (error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]);
  return { input: data, errors: Object.fromEntries(messages) };
}

function parseUnchangedEdit(fields: Partial<EditedTransaction>) {
  const editedTransaction = {
    ...buildTransaction({
      id: 'stored',
      accountId: CHECKING.id,
      date: '2027-05-01',
      amount: -10_00,
      source: 'import',
      createdAt: '2027-05-01T12:00:00.000Z',
    }),
    parts: [],
    transferAccountId: null,
    ...fields,
  };
  return parseEntry(toEntryValues(editedTransaction, CONTEXT.amountNotation), {
    editedTransaction,
  });
}

function buildSplitValues(...amountTexts: string[]): Partial<EntryValues> {
  return {
    category: createChoiceValue('split'),
    parts: amountTexts.map((amountText) => ({ ...createBlankPart(), amountText })),
  };
}

describe('defaults', () => {
  it('saves an amount alone as an expense today in the default account', () => {
    expect(parseEntry({}).input).toMatchObject({
      amount: -10_00,
      date: '2027-05-15',
      accountId: CHECKING.id,
    });
  });

  it('takes the usual category and account of a known payee', () => {
    expect(parseEntry({ knownPayee: BEAN_CART }).input).toMatchObject({
      categoryChoice: 'coffee',
      accountId: CARD.id,
    });
  });

  it('prefers a chosen account to the usual one', () => {
    const { input } = parseEntry({
      knownPayee: BEAN_CART,
      account: createChoiceValue(CHECKING.id),
    });

    expect(input?.accountId).toBe(CHECKING.id);
  });

  it('treats Income as an inflow unless a sign was chosen', () => {
    expect(parseEntry({ category: createChoiceValue('income') }).input?.amount).toBe(10_00);
  });

  it('preserves a chosen minus sign on Income', () => {
    const { input } = parseEntry({ category: createChoiceValue('income'), isInflow: false });

    expect(input?.amount).toBe(-10_00);
  });
});

describe('validation', () => {
  it.each([
    ['', 'Enter an amount.'],
    ['0.00', 'Enter an amount other than zero.'],
    ['10000000000', 'That amount is too large.'],
  ])('rejects the amount "%s"', (amountText, message) => {
    expect(parseEntry({ amountText }).errors).toEqual({ amountText: message });
  });

  it.each(['category', 'date', 'account'])('rejects unmatched text in %s', (name) => {
    const { errors } = parseEntry({ [name]: { selection: null, text: 'zzz' } });

    expect(Object.keys(errors)).toEqual([name]);
  });

  it.each([
    ['payee', 100],
    ['memo', 500],
  ])('limits %s to %d characters', (name, maxLength) => {
    const { errors } = parseEntry({ [name]: 'x'.repeat(maxLength + 1) });

    expect(errors).toEqual({ [name]: `Use ${maxLength} characters or fewer.` });
  });
});

describe('transfers', () => {
  const category = createChoiceValue('transfer');

  it.each([null, CHECKING.id])('rejects %s as the other account of checking', (selection) => {
    const { errors } = parseEntry({ category, transferAccount: createChoiceValue(selection) });

    expect(errors).toEqual({ transferAccount: 'Choose the other account.' });
  });

  it('saves one side when the other account is not tracked', () => {
    const { input } = parseEntry({
      category,
      transferAccount: createChoiceValue(UNTRACKED_ACCOUNT),
    });

    expect(input).toMatchObject({ categoryChoice: 'transfer', transferAccountId: undefined });
  });
});

describe('splits', () => {
  it('reads "7,85" in a part as 7.85', () => {
    expect(parseEntry(buildSplitValues('7,85', '2.15')).input?.parts).toMatchObject([
      { amount: -7_85 },
      { amount: -2_15 },
    ]);
  });

  it('reports a remainder at the last part', () => {
    expect(parseEntry(buildSplitValues('7', '2')).errors).toEqual({
      'parts.1.amountText': 'The parts must add up to the total.',
    });
  });
});

describe('editing', () => {
  it('accepts imported text that exceeds the limits', () => {
    expect(parseUnchangedEdit({ payee: 'x'.repeat(300), memo: 'x'.repeat(900) }).errors).toEqual(
      {},
    );
  });

  it('leaves an uncategorized refund uncategorized', () => {
    expect(parseUnchangedEdit({ amount: 90_00 }).input?.categoryChoice).toBe('uncategorized');
  });

  it('preserves a part whose sign is opposite to the total', () => {
    const parts = [-15_00, 5_00].map((amount, partIndex) => ({
      transactionId: 'stored',
      partIndex,
      categoryId: null,
      amount,
    }));

    const { input } = parseUnchangedEdit({ kind: 'split', parts });

    expect(input?.parts).toMatchObject([{ amount: -15_00 }, { amount: 5_00 }]);
  });
});
