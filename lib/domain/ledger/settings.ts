import type { IsoDate } from '../dates/dates';

export const BUDGET_METHODS = ['envelope', 'zeroBased', 'fiftyThirtyTwenty', 'custom'] as const;
export type BudgetMethod = (typeof BUDGET_METHODS)[number];

export type Settings = {
  /** An ISO 4217 code. */
  currency: string;
  method: BudgetMethod;
  alertsEnabled: boolean;
  premium: boolean;
  freeCategoryLimit: number;
  onboarded: boolean;
  /** The store is contacted at launch only when this or `premium` is true. */
  hasAttemptedPurchase: boolean;
  isAppLockEnabled: boolean;
  areAmountsHidden: boolean;
  lastBackupDate: IsoDate | null;
  /** The date of onboarding or of the latest dismissal of the backup reminder. */
  backupReminderBaseDate: IsoDate;
};

export function createDefaultSettings(currency: string, today: IsoDate): Settings {
  return {
    currency,
    method: 'envelope',
    alertsEnabled: true,
    premium: false,
    freeCategoryLimit: 15,
    onboarded: false,
    hasAttemptedPurchase: false,
    isAppLockEnabled: false,
    areAmountsHidden: false,
    lastBackupDate: null,
    backupReminderBaseDate: today,
  };
}

export function usesPercentages(method: BudgetMethod): boolean {
  return method === 'fiftyThirtyTwenty' || method === 'custom';
}
