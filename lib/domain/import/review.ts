import type { BankProfile } from '../banks/bankProfile';
import type { SkippedRow } from '../csv/csvRow';
import type { DateRange, IsoDate } from '../dates/dates';
import type { AccountWithBalance } from '../ledger/account';
import type { DatedBalance } from '../ledger/datedBalance';
import type { MinorUnits } from '../money/money';
import type { BankRow } from './bankRow';
import type { OpeningInclusion } from './openingBalance';
import type { ReviewRow } from './reviewRows';

/** The contents of a file, read for one account. Lists are oldest first. */
export type Statement = {
  fileName: string;
  accountId: string;
  /** The currency in whose minor units the amounts were read. */
  currency: string;
  dateRange: DateRange;
  bankRows: readonly BankRow[];
  /** Empty for a file without balances. */
  bankBalances: readonly DatedBalance[];
  skippedRows: readonly SkippedRow[];
};

/** The bank's closing balance on `date`, less the ledger's. */
export type BalanceDifference = { date: IsoDate; difference: MinorUnits };

/** A statement against the ledger as it was at `ledgerVersion`. */
export type LedgerComparison = {
  ledgerVersion: number;
  today: IsoDate;
  account: AccountWithBalance;
  isFirstImport: boolean;
  /** One for each of the statement's `bankRows`. */
  rows: readonly ReviewRow[];
  /** One for each of the statement's `bankBalances`, before the import. */
  balanceDifferences: readonly BalanceDifference[];
};

/** A comparison and the user's choices so far. Nothing in it is saved yet. */
export type ImportReview = LedgerComparison & {
  statement: Statement;
  /** The id of the batch that confirming creates, so that a repeated confirmation is recognized. */
  batchId: string;
  /** The new or updated profile that confirming saves. */
  profile: BankProfile;
  openingInclusion: OpeningInclusion;
  /** Replaces the account's opening balance. */
  newOpeningBalance: MinorUnits | null;
};
