import type { IsoMonth } from '../dates/months';
import { negateAmount, type AmountResult } from '../money/money';
import { parseTypedAmount, type AmountNotation } from '../money/typedAmount';

/** The assigned amount that is being typed. */
export type AssignmentDraft = {
  categoryId: string;
  month: IsoMonth;
  /** Unsigned keypad text. Undefined until the first key press. */
  text?: string;
  isNegative?: boolean;
  error?: string;
};

/** Returns undefined when nothing was typed. Text that was cleared is zero. */
export function parseDraftAmount(
  { text, isNegative }: AssignmentDraft,
  amountNotation: AmountNotation,
): AmountResult | undefined {
  if (text === undefined) return undefined;
  const result = parseTypedAmount(text || '0', amountNotation);
  return isNegative && 'amount' in result ? { amount: negateAmount(result.amount) } : result;
}
