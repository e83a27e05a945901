import type { Account } from '../ledger/account';
import type { BankProfile } from './bankProfile';

/**
 * Returns the likeliest of `accounts` for a file from a new bank: one of the file's type, and then
 * one that is not the default of a saved bank. `accounts` is not empty.
 */
export function inferTargetAccount(
  accounts: readonly Account[],
  profiles: readonly BankProfile[],
  { isCardFile }: { isCardFile: boolean },
): Account {
  const cards = accounts.filter(({ type }) => type === 'credit');
  const candidates =
    isCardFile && cards.length > 0 ? cards : accounts.filter(({ type }) => type !== 'cash');
  const defaultAccountIds = new Set(profiles.map(({ accountId }) => accountId));
  return candidates.find(({ id }) => !defaultAccountIds.has(id)) ?? candidates.at(0) ?? accounts[0];
}
