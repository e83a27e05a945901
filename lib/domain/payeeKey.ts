import { normalizeSearchText } from './searchText';

/** A card processor's prefix, as in "SQ *CORNER BOOKS", and apostrophes, which banks omit. */
const IGNORED_TEXT_PATTERN = /^(?:sq|sp|tst|pp|paypal|sumup|iz|zettle_?) ?\*|'/g;
/** A store number joined to a name, as in "MEGAMART0412". */
const JOINED_NUMBER_PATTERN = /\b([a-z]{4,})\d{2,}\b/g;
const ASCII_SEPARATOR_PATTERN = /[ -/:-@[-`{-~]+/;
/** An empty token, a number, a code with two or more digits, or the mask of a card number. */
const REFERENCE_TOKEN_PATTERN = /^(?:\d?|x{3,})$|\d.*\d/;

// prettier-ignore
const MONTH_NAMES = new Set([
  'jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'sept', 'oct', 'nov', 'dec',
  'january', 'february', 'march', 'april', 'june', 'july', 'august', 'september', 'october',
  'november', 'december',
]);

/** A month name in first position is part of the name, as in "May Street Deli". */
function isNameToken(token: string, index: number): boolean {
  return !REFERENCE_TOKEN_PATTERN.test(token) && (index === 0 || !MONTH_NAMES.has(token));
}

/**
 * Returns the identity of a payee without store numbers, dates and references, so that
 * "MEGAMART #0412 03/01" and "Megamart" share a key. Keys are stored, so a change to this function
 * needs a migration.
 */
export function toPayeeKey(payee: string): string {
  const normalizedPayee = normalizeSearchText(payee);
  const words = normalizedPayee
    .replace(IGNORED_TEXT_PATTERN, '')
    .replace(JOINED_NUMBER_PATTERN, '$1')
    .split(ASCII_SEPARATOR_PATTERN)
    .filter(isNameToken);
  return words.length > 0 ? words.join(' ') : normalizedPayee;
}
