import { z } from 'zod';
import type { IsoDate } from '../dates/dates';
import type { AccountWithBalance } from '../ledger/account';
import { BUDGET_METHODS } from '../ledger/settings';
import { findCurrency } from '../money/currencies';
import type { BackupProblem } from './backupError';

/** The first line of a backup. Parsing drops every setting that belongs to the device. */
export const manifestSchema = z.object({
  createdDate: z.iso.date(),
  rowCount: z.int(),
  settings: z.object({
    currency: z.string().refine((code) => findCurrency(code) !== undefined),
    method: z.enum(BUDGET_METHODS),
    alertsEnabled: z.boolean(),
    areAmountsHidden: z.boolean(),
  }),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

/** The dates are null without transactions. */
export type TransactionSpan = {
  transactionCount: number;
  firstDate: IsoDate | null;
  lastDate: IsoDate | null;
};

export type BackupSummary = TransactionSpan & {
  createdDate: IsoDate;
  currency: string;
  /** With their balances on `createdDate`. */
  accounts: AccountWithBalance[];
  categoryCount: number;
  ruleCount: number;
};

/** `contents` is the payload after decryption. It stays compressed until it is restored. */
export type OpenedBackup =
  | { status: 'valid'; contents: Uint8Array; summary: BackupSummary }
  | { status: 'encrypted'; fileName: string; payload: Uint8Array }
  | { status: 'refused'; problem: BackupProblem };
