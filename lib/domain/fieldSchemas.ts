import { z } from 'zod';
import { isValidDate } from './dates/dates';
import { MAX_AMOUNT, type AmountError, type MinorUnits } from './money/money';
import { parseTypedAmount, type AmountNotation } from './money/typedAmount';

// The messages in this file are shown beside the field.

export const MAX_NAME_LENGTH = 40;

const AMOUNT_MESSAGES: Record<AmountError, string> = {
  invalid: 'Enter an amount.',
  tooLarge: 'That amount is too large.',
  tooManyDecimals: 'That’s too many decimals for this currency.',
};

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const dateSchema = z.string().refine(isValidDate, 'Choose a date between 1970 and 2100.');

const amountSchema = z
  .int()
  .min(-MAX_AMOUNT, AMOUNT_MESSAGES.tooLarge)
  .max(MAX_AMOUNT, AMOUNT_MESSAGES.tooLarge);

export const nonZeroAmountSchema = amountSchema.refine(
  (amount) => amount !== 0,
  'Enter an amount other than zero.',
);

function parseAmountField(
  text: string,
  amountNotation: AmountNotation,
  context: z.RefinementCtx,
): MinorUnits {
  const result = parseTypedAmount(text, amountNotation);
  if ('amount' in result) return result.amount;
  context.addIssue({ code: 'custom', message: AMOUNT_MESSAGES[result.error] });
  return z.NEVER;
}

/** Converts the text of an amount field to minor units. */
export function createTypedAmountSchema(
  amountNotation: AmountNotation,
): z.ZodType<MinorUnits, string> {
  return z.string().transform((text, context) => parseAmountField(text, amountNotation, context));
}

/** Converts the text of an amount field to minor units, and blank text to null. */
export function createOptionalTypedAmountSchema(
  amountNotation: AmountNotation,
): z.ZodType<MinorUnits | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) =>
      text === '' ? null : parseAmountField(text, amountNotation, context),
    );
}
