import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';

export const ACCOUNT_TYPES = ['checking', 'savings', 'credit', 'cash'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export type Account = {
  id: string;
  name: string;
  type: AccountType;
  /** As the user entered it. Debt is negative. */
  openingBalance: MinorUnits;
  openingDate: IsoDate;
  minThreshold: MinorUnits | null;
  archived: boolean;
  lastAlertState: 'ok' | 'below';
  /** The projected shortfall that has already been notified. */
  notifiedShortfallDate: IsoDate | null;
  /** Whether `startingBalance` adds to "To assign". */
  isOpeningBalanceBudgeted: boolean;
};

export type AccountWithBalance = Account & {
  /** `openingBalance` less the transactions that it already includes. */
  startingBalance: MinorUnits;
  /** `startingBalance` plus every transaction through the requested date. */
  balance: MinorUnits;
};

type RequiredFields = Pick<Account, 'id' | 'name' | 'type' | 'openingBalance' | 'openingDate'>;

export function buildAccount(fields: RequiredFields & Partial<Account>): Account {
  return {
    minThreshold: null,
    archived: false,
    lastAlertState: 'ok',
    notifiedShortfallDate: null,
    isOpeningBalanceBudgeted: false,
    ...fields,
  };
}

/** A negative balance is normal for a credit account. */
export function isOverdrawn({ type, balance }: AccountWithBalance): boolean {
  return type !== 'credit' && balance < 0;
}
