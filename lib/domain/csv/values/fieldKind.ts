import { isBlankAmount, splitAmountText } from './amountText';
import { isDateInAnyOrder } from './dateText';

export type FieldKind = 'blank' | 'date' | 'number' | 'text';

/** Five or six digits can be a date, but are far more often an amount or a reference. */
const SHORT_NUMBER_PATTERN = /^-?\d{1,7}(?:[.,]\d+)?$/;

export function getFieldKind(text: string): FieldKind {
  if (isBlankAmount(text)) return 'blank';
  if (SHORT_NUMBER_PATTERN.test(text)) return 'number';
  if (isDateInAnyOrder(text)) return 'date';
  return splitAmountText(text) ? 'number' : 'text';
}

export function hasDateAndNumber(kinds: readonly FieldKind[]): boolean {
  return kinds.includes('date') && kinds.includes('number');
}
