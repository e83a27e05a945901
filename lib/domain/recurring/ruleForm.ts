import { z } from 'zod';
import type { IsoDate } from '../dates/dates';
import { createTypedAmountSchema, dateSchema, nonZeroAmountSchema } from '../fieldSchemas';
import { toCategoryChoice, toClassification } from '../ledger/categoryChoice';
import { FREQUENCIES } from '../ledger/recurringRule';
import { toTypedAmount, type AmountNotation } from '../money/typedAmount';
import { createMemoSchema, createPayeeSchema } from '../transactions/textSchemas';
import type { OpeningBalanceAnswers } from './backfill';
import type { RuleTemplate } from './ruleDraft';

// The messages in this file are shown beside the field.

const fieldsSchema = z.object({
  type: z.enum(['expense', 'income', 'transfer']),
  payee: z.string(),
  amount: z.string(),
  frequency: z.enum(FREQUENCIES),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  /** Read for an expense or income. */
  accountId: z.string(),
  categoryChoice: z.string(),
  /** Read for a transfer. Null is an account that is not in the ledger. */
  fromAccountId: z.string().nullable(),
  toAccountId: z.string().nullable(),
  memo: z.string(),
  openingBalanceAnswers: z.record(z.string(), z.boolean()),
});

export type RuleFormValues = z.input<typeof fieldsSchema>;
export type RuleFormOutput = {
  template: RuleTemplate;
  openingBalanceAnswers: OpeningBalanceAnswers;
};

type AccountFields = Pick<RuleFormValues, 'type' | 'accountId' | 'fromAccountId' | 'toAccountId'>;

/** Returns each account that the rule affects, with the sign of its amount. Outflow comes first. */
export function listAccountSides(fields: AccountFields): { accountId: string; sign: number }[] {
  const { type, accountId, fromAccountId, toAccountId } = fields;
  if (type !== 'transfer') return [{ accountId, sign: type === 'income' ? 1 : -1 }];
  return [
    ...(fromAccountId === null ? [] : [{ accountId: fromAccountId, sign: -1 }]),
    ...(toAccountId === null ? [] : [{ accountId: toAccountId, sign: 1 }]),
  ];
}

/** Reports a cross-field error even while another field is invalid. */
function buildIssue(fieldName: keyof RuleFormValues, message: string) {
  return { path: [fieldName], message, when: () => true };
}

export function createRuleFormSchema(
  amountNotation: AmountNotation,
  initialTemplate: RuleTemplate | null,
): z.ZodType<RuleFormOutput, RuleFormValues> {
  return fieldsSchema
    .extend({
      payee: createPayeeSchema(initialTemplate?.payee),
      memo: createMemoSchema(initialTemplate?.memo),
      amount: createTypedAmountSchema(amountNotation).pipe(nonZeroAmountSchema),
    })
    .refine(
      ({ type, payee }) => type === 'transfer' || payee !== '',
      buildIssue('payee', 'Enter a payee.'),
    )
    .refine(
      ({ type, fromAccountId, toAccountId }) =>
        type !== 'transfer' || fromAccountId !== toAccountId,
      buildIssue('toAccountId', 'Choose two different accounts.'),
    )
    .refine(
      ({ startDate, endDate }) => endDate === null || endDate >= startDate,
      buildIssue('endDate', 'Choose a date on or after the start date.'),
    )
    .transform((values) => {
      const { type, payee, memo, frequency, startDate, endDate, openingBalanceAnswers } = values;
      const sides = listAccountSides(values);
      const template: RuleTemplate = {
        ...toClassification(type === 'transfer' ? 'transfer' : values.categoryChoice),
        accountId: sides[0].accountId,
        transferAccountId: sides.at(1)?.accountId ?? null,
        amount: sides[0].sign * Math.abs(values.amount),
        payee,
        memo,
        frequency,
        startDate,
        endDate,
      };
      return { template, openingBalanceAnswers };
    });
}

/** `accountIds` lists the active accounts, and has at least one. */
export function createBlankRuleFormValues(
  accountIds: readonly string[],
  today: IsoDate,
): RuleFormValues {
  return {
    type: 'expense',
    payee: '',
    amount: '',
    frequency: 'monthly',
    startDate: today,
    endDate: null,
    accountId: accountIds[0],
    categoryChoice: 'uncategorized',
    fromAccountId: accountIds[0],
    toAccountId: accountIds.at(1) ?? null,
    memo: '',
    openingBalanceAnswers: {},
  };
}

export function toRuleFormValues(
  template: RuleTemplate,
  amountNotation: AmountNotation,
): RuleFormValues {
  const { kind, amount, accountId, transferAccountId } = template;
  const isInflow = amount > 0;
  const directionType = isInflow ? 'income' : 'expense';
  return {
    type: kind === 'transfer' ? 'transfer' : directionType,
    payee: template.payee,
    amount: toTypedAmount(Math.abs(amount), amountNotation),
    frequency: template.frequency,
    startDate: template.startDate,
    endDate: template.endDate,
    accountId,
    categoryChoice: kind === 'transfer' ? 'uncategorized' : toCategoryChoice(template),
    fromAccountId: isInflow ? transferAccountId : accountId,
    toAccountId: isInflow ? accountId : transferAccountId,
    memo: template.memo,
    openingBalanceAnswers: {},
  };
}
