import { MONEY_HEADER_TERMS } from './moneyHeaderTerms';
import { createTermMatcher, normalizeWords } from './termMatcher';
import { TEXT_HEADER_TERMS } from './textHeaderTerms';

const HEADER_TERMS = { ...MONEY_HEADER_TERMS, ...TEXT_HEADER_TERMS };
const MAX_HEADER_NAME_LENGTH = 80;
/** "In" marks a credit in "Paid in EUR" and "Out/In", but not in "Amount in EUR". */
const PREPOSITION_PATTERN = /\b(?!paid|money|funds|cash|out)(\w+) in /;

export type HeaderRole = keyof typeof HEADER_TERMS;

const ROLE_MATCHERS = (Object.keys(HEADER_TERMS) as HeaderRole[]).map((role) => ({
  role,
  matchesRole: createTermMatcher(HEADER_TERMS[role]),
}));

/**
 * Returns every role that a word of `headerName` suggests. The column's values decide among them.
 */
export function findHeaderRoles(headerName: string): Set<HeaderRole> {
  const words = normalizeWords(headerName.slice(0, MAX_HEADER_NAME_LENGTH)).replace(
    PREPOSITION_PATTERN,
    '$1 ',
  );
  if (words === '') return new Set();
  return new Set(
    ROLE_MATCHERS.filter(({ matchesRole }) => matchesRole(words)).map(({ role }) => role),
  );
}
