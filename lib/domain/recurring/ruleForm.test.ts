import { USD_NOTATION } from '@/test/amountNotation';
import {
  createBlankRuleFormValues,
  createRuleFormSchema,
  toRuleFormValues,
  type RuleFormValues,
} from './ruleForm';

const schema = createRuleFormSchema(USD_NOTATION, null);

function buildValues(fields: Partial<RuleFormValues>): RuleFormValues {
  const blankValues = createBlankRuleFormValues(['checking', 'savings'], '2027-05-15');
  return { ...blankValues, payee: 'Rent', amount: '7,85', ...fields };
}

const VALID_CASES: [string, Partial<RuleFormValues>, object][] = [
  [
    'an expense',
    { categoryChoice: 'housing' },
    { kind: 'standard', categoryId: 'housing', amount: -7_85 },
  ],
  ['income', { type: 'income', categoryChoice: 'income' }, { kind: 'income', amount: 7_85 }],
  [
    'a transfer',
    { type: 'transfer', payee: '' },
    { kind: 'transfer', accountId: 'checking', transferAccountId: 'savings', amount: -7_85 },
  ],
  [
    'a transfer from an untracked account',
    { type: 'transfer', fromAccountId: null },
    { accountId: 'savings', transferAccountId: null, amount: 7_85 },
  ],
];

it.each(VALID_CASES)('builds the template of %s', (_title, fields, expectedFields) => {
  expect(schema.parse(buildValues(fields)).template).toMatchObject(expectedFields);
});

it.each(VALID_CASES)('leaves %s unchanged when it is saved without edits', (_title, fields) => {
  const { template } = schema.parse(buildValues(fields));

  expect(schema.parse(toRuleFormValues(template, USD_NOTATION)).template).toEqual(template);
});

it.each<[Partial<RuleFormValues>, string[]]>([
  [{ amount: '0' }, ['amount']],
  [{ amount: '', payee: ' ' }, ['amount', 'payee']],
  [{ payee: 'x'.repeat(101) }, ['payee']],
  [{ endDate: '2027-05-14' }, ['endDate']],
  [{ type: 'transfer', toAccountId: 'checking' }, ['toAccountId']],
  [{ type: 'transfer', fromAccountId: null, toAccountId: null }, ['toAccountId']],
])('rejects %j with errors on %j', (fields, expectedFieldNames) => {
  const { error } = schema.safeParse(buildValues(fields));

  expect(error?.issues.map(({ path }) => path[0])).toEqual(expectedFieldNames);
});
