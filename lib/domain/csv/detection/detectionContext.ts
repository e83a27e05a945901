import type { IsoDate } from '../../dates/dates';
import type { AccountType } from '../../ledger/account';

export type DetectionContext = {
  languageTag: string;
  currencyCode: string;
  accountType: AccountType;
  today: IsoDate;
};
