import type { IsoDate } from '../dates/dates';
import type { Account } from '../ledger/account';
import type { CategoryChoice } from '../ledger/categoryChoice';
import { negateAmount, sumAmounts, type MinorUnits } from '../money/money';
import { parseTypedAmount, type AmountNotation } from '../money/typedAmount';
import { defaultsToIncome } from '../transactions/transactionInput';
import type { EntryContext } from './entryContext';
import type { EntryValues } from './entryValues';

/** The form's values after defaults. An amount that is blank or invalid is 0. */
export type ResolvedEntry = {
  isInflow: boolean;
  amount: MinorUnits;
  categoryChoice: CategoryChoice;
  date: IsoDate;
  account: Account;
  /** An account id or UNTRACKED_ACCOUNT. Null while there is none to transfer with. */
  transferAccountId: string | null;
  partAmounts: MinorUnits[];
  /** `amount` less the total of `partAmounts`. */
  remainder: MinorUnits;
};

function toSignedAmount(text: string, isInflow: boolean, notation: AmountNotation): MinorUnits {
  const result = parseTypedAmount(text, notation);
  if ('error' in result) return 0;
  return isInflow ? result.amount : negateAmount(result.amount);
}

/**
 * Each field takes the user's choice, or else the known payee's usual value, or else its default.
 */
export function resolveEntry(values: EntryValues, context: EntryContext): ResolvedEntry {
  const { knownPayee } = values;
  const { accounts, defaultAccount, editedTransaction, amountNotation } = context;

  const accountId = values.account.selection ?? knownPayee?.accountId;
  const account = accounts.find(({ id }) => id === accountId) ?? defaultAccount;
  const transferAccountId =
    values.transferAccount.selection ?? knownPayee?.transferAccountId ?? null;

  const choice = values.category.selection ?? knownPayee?.categoryChoice ?? 'uncategorized';
  const isInflow = values.isInflow ?? (choice === 'income' || knownPayee?.isInflow === true);
  const amount = toSignedAmount(values.amountText, isInflow, amountNotation);
  const isDefaultIncome =
    choice === 'uncategorized' && defaultsToIncome(amount, account.type, editedTransaction);
  const partAmounts = values.parts.map(({ amountText, isReversed }) =>
    toSignedAmount(amountText, isInflow !== isReversed, amountNotation),
  );

  return {
    isInflow,
    amount,
    categoryChoice: isDefaultIncome ? 'income' : choice,
    date: values.date.selection ?? context.today,
    account,
    transferAccountId: transferAccountId === account.id ? null : transferAccountId,
    partAmounts,
    remainder: amount - sumAmounts(partAmounts),
  };
}
