import type { MinorUnits } from '../money/money';
import { parseTypedAmount, type AmountNotation } from '../money/typedAmount';
import { normalizeSearchText } from '../searchText';

type AmountRange = { minAmount: MinorUnits; maxAmount: MinorUnits };

export type SearchQuery = {
  term: string;
  /** The magnitudes that match. Undefined when the text is not an amount. */
  amountRange?: AmountRange;
};

/** Decimals that were not typed match any digit, so "45" finds 45.00 through 45.99. */
function parseAmountRange(text: string, amountNotation: AmountNotation): AmountRange | undefined {
  const amountText = text.replace(/[\p{Sc}\s]/gu, '');
  const result = parseTypedAmount(amountText, amountNotation);
  if ('error' in result) return undefined;

  const { minorUnitDigits } = amountNotation;
  const lastGroupLength = /[.,](\d*)$/.exec(amountText)?.[1].length ?? 0;
  // A group longer than the currency's decimals is the thousands group of "1,450".
  const typedDecimalCount = lastGroupLength > minorUnitDigits ? 0 : lastGroupLength;
  const minAmount = Math.abs(result.amount);
  return { minAmount, maxAmount: minAmount + 10 ** (minorUnitDigits - typedDecimalCount) - 1 };
}

/** Returns undefined for blank text. */
export function parseSearchQuery(
  text: string,
  amountNotation: AmountNotation,
): SearchQuery | undefined {
  const term = normalizeSearchText(text);
  return term === '' ? undefined : { term, amountRange: parseAmountRange(text, amountNotation) };
}
