import type { Option } from '@/components/ui/fields/OptionList';
import type { IconName } from '@/components/ui/text/Icon';
import type { Account, AccountType } from '@/lib/domain/ledger/account';

export const ACCOUNT_TYPE_DISPLAY: Record<AccountType, { label: string; icon: IconName }> = {
  checking: { label: 'Checking', icon: 'business-outline' },
  savings: { label: 'Savings', icon: 'leaf-outline' },
  credit: { label: 'Credit card', icon: 'card-outline' },
  cash: { label: 'Cash', icon: 'cash-outline' },
};

/** The other side of a transfer with an account that is not in the ledger. */
export const UNTRACKED_ACCOUNT_DISPLAY = {
  label: 'Outside Tallyfern',
  icon: 'exit-outline',
} as const;

export function toAccountOption({ id, name, type }: Account): Option<string> {
  return { value: id, label: name, icon: ACCOUNT_TYPE_DISPLAY[type].icon };
}

/** Omits archived accounts, except the one that is already selected. */
export function listAccountOptions(
  accounts: readonly Account[],
  selectedId?: string | null,
): Option<string>[] {
  return accounts.filter(({ id, archived }) => !archived || id === selectedId).map(toAccountOption);
}
