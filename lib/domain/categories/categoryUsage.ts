import type { MinorUnits } from '../money/money';

/** What deleting a category affects. */
export type CategoryUsage = {
  /** Includes each split that has a part in the category. */
  transactionCount: number;
  ruleCount: number;
  /** The sum over all months. */
  assignedTotal: MinorUnits;
};
