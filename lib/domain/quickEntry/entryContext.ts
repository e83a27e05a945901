import type { DateOrder } from '../dates/dateOrder';
import type { IsoDate } from '../dates/dates';
import type { Account } from '../ledger/account';
import type { Category } from '../ledger/category';
import type { AmountNotation } from '../money/typedAmount';
import type { EditedTransaction } from './entryValues';

/** What the form reads from the ledger. */
export type EntryData = {
  /** The active accounts, and any archived one that `editedTransaction` uses. */
  accounts: Account[];
  /** Ordered by recent use. */
  categories: Category[];
  /** The account of the latest manual transaction, or else the first. */
  defaultAccount: Account;
  /** Undefined for a new transaction. */
  editedTransaction: EditedTransaction | undefined;
};

export type EntryUnavailableReason = 'noAccount' | 'transactionNotFound';

export type ChoiceOption = { value: string; label: string };

export type EntryOptions<Option extends ChoiceOption = ChoiceOption> = Record<
  'category' | 'partCategory' | 'account' | 'transferAccount',
  Option[]
>;

/** Everything besides its values that determines what the form saves. */
export type EntryContext = EntryData & {
  options: EntryOptions;
  today: IsoDate;
  dateOrder: DateOrder;
  amountNotation: AmountNotation;
};
