import { MINUS_SIGN } from '@/lib/domain/money/moneyFormatter';

export const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Keeps a date, or an amount and its sign, on one line of a sentence. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replace(MINUS_SIGN, MINUS_SIGN + WORD_JOINER);
}
