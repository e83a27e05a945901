import { z } from 'zod';
import type { IsoDate } from '../dates/dates';
import {
  createOptionalTypedAmountSchema,
  createTypedAmountSchema,
  dateSchema,
  nameSchema,
} from '../fieldSchemas';
import { ACCOUNT_TYPES, type Account, type AccountType } from '../ledger/account';
import { negateAmount, type MinorUnits } from '../money/money';
import { toTypedAmount, type AmountNotation } from '../money/typedAmount';

export type AccountInput = Pick<
  Account,
  'name' | 'type' | 'openingBalance' | 'openingDate' | 'minThreshold'
>;

export type AccountFormValues = Pick<Account, 'name' | 'type' | 'openingDate'> & {
  openingBalance: string;
  minThreshold: string;
};

/**
 * Converts between a ledger balance and the figure on a statement, in either direction. A credit
 * statement shows debt as a positive amount owed.
 */
export function convertStatementSign(amount: MinorUnits, accountType: AccountType): MinorUnits {
  return accountType === 'credit' ? negateAmount(amount) : amount;
}

/** A blank opening balance is 0, and a blank minimum balance is none. */
export function createAccountFormSchema(
  amountNotation: AmountNotation,
): z.ZodType<AccountInput, AccountFormValues> {
  return z
    .object({
      name: nameSchema,
      type: z.enum(ACCOUNT_TYPES),
      openingBalance: createOptionalTypedAmountSchema(amountNotation),
      openingDate: dateSchema,
      minThreshold: createOptionalTypedAmountSchema(amountNotation),
    })
    .refine(({ type, minThreshold }) => type !== 'credit' || (minThreshold ?? 0) <= 0, {
      path: ['minThreshold'],
      message: 'A card’s debt is negative. Tap +/− to make this a limit on what you owe.',
    })
    .transform((values) => ({
      ...values,
      openingBalance: convertStatementSign(values.openingBalance ?? 0, values.type),
    }));
}

export function createBlankAccountFormValues(today: IsoDate): AccountFormValues {
  return { name: '', type: 'checking', openingBalance: '', openingDate: today, minThreshold: '' };
}

export function toAccountFormValues(
  { name, type, openingBalance, openingDate, minThreshold }: AccountInput,
  amountNotation: AmountNotation,
): AccountFormValues {
  return {
    name,
    type,
    openingBalance: toTypedAmount(convertStatementSign(openingBalance, type), amountNotation),
    openingDate,
    minThreshold: minThreshold === null ? '' : toTypedAmount(minThreshold, amountNotation),
  };
}

/** Converts the figure that the user copies from the bank to a ledger balance. */
export function createBankBalanceSchema(
  amountNotation: AmountNotation,
  accountType: AccountType,
): z.ZodType<{ bankBalance: MinorUnits }, { bankBalance: string }> {
  return z.object({
    bankBalance: createTypedAmountSchema(amountNotation).transform((amount) =>
      convertStatementSign(amount, accountType),
    ),
  });
}
