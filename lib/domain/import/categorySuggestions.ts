import type { AccountType } from '../ledger/account';
import { toCategoryChoice, type CategoryChoice } from '../ledger/categoryChoice';
import { getDefaultKind } from '../ledger/transaction';
import type { BankRow } from './bankRow';

/** The choice on the newest categorized inflow and outflow of each payee key. */
export type PayeeHistory = {
  inflowChoices: ReadonlyMap<string, CategoryChoice>;
  outflowChoices: ReadonlyMap<string, CategoryChoice>;
};

/** A first inflow from a payee that the user has paid is a refund to the same category. */
export function suggestCategory(
  { payeeKey, amount }: BankRow,
  { inflowChoices, outflowChoices }: PayeeHistory,
  accountType: AccountType,
): CategoryChoice {
  const inflowChoice = amount > 0 ? inflowChoices.get(payeeKey) : undefined;
  return (
    inflowChoice ??
    outflowChoices.get(payeeKey) ??
    toCategoryChoice({ kind: getDefaultKind(amount, accountType), categoryId: null })
  );
}
