import { normalizeSearchText } from './searchText';

const ASCII_SEPARATOR_PATTERN = /[ -/:-@[-`{-~]+/;
const REFERENCE_TOKEN_PATTERN = /^\d?$|\d.*\d/;

/**
 * Returns the identity of a payee without store numbers, dates and references, so that
 * "MEGAMART #0412 03/01" and "Megamart" share a key.
 */
export function toPayeeKey(payee: string): string {
  const normalizedPayee = normalizeSearchText(payee);
  const words = normalizedPayee
    .split(ASCII_SEPARATOR_PATTERN)
    .filter((token) => !REFERENCE_TOKEN_PATTERN.test(token));
  return words.length > 0 ? words.join(' ') : normalizedPayee;
}
