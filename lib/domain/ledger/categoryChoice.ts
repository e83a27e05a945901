import type { RecurringRule } from './recurringRule';
import type { Transaction } from './transaction';

/** The value of a category field: a category id, "income", "transfer" or "uncategorized". */
export type CategoryChoice = string;

export type Classification = Pick<RecurringRule, 'kind' | 'categoryId'>;

/** Returns "split" for a split, which has a display name but is not a selectable choice. */
export function toCategoryChoice({
  kind,
  categoryId,
}: Pick<Transaction, 'kind' | 'categoryId'>): CategoryChoice {
  return kind === 'standard' ? (categoryId ?? 'uncategorized') : kind;
}

export function toClassification(choice: CategoryChoice): Classification {
  if (choice === 'income' || choice === 'transfer') return { kind: choice, categoryId: null };
  return { kind: 'standard', categoryId: choice === 'uncategorized' ? null : choice };
}
