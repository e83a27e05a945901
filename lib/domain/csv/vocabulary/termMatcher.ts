import { normalizeSearchText } from '../../searchText';

const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;
const NON_LETTER_PATTERN = /[ -@[-`{-~\u00a1-\u00bf\u2010-\u2027\u20a0-\u20bf\u3001-\u3011]+/g;
const ACCENTED_LETTER_PATTERN = /[\u00c0-\u017f]/g;
const WILDCARD = '*';

/** Returns the lower-case, unaccented words of `text`, without digits or punctuation. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text.replace(CAMEL_CASE_PATTERN, '$1 $2'))
    .replace(NON_LETTER_PATTERN, ' ')
    .trim();
}

/** Splits a list whose terms are separated by commas or line breaks. */
export function splitTerms(termList: string): string[] {
  return termList
    .split(/[,\n]/)
    .map((term) => term.trim())
    .filter((term) => term !== '');
}

/** Takes the result of `normalizeWords`. */
type TermMatcher = (words: string) => boolean;

/**
 * Matches text that contains a term as whole words. A `*` at either end of a term lets the word
 * continue there. Terms are normalized on first use, so that app launch does not wait for it.
 */
export function createTermMatcher(termList: string): TermMatcher {
  let searchTerms: string[] | undefined;
  return (words) => {
    searchTerms ??= splitTerms(termList).flatMap(listSpellings).map(toSearchTerm);
    const paddedWords = ` ${words} `;
    return searchTerms.some((term) => paddedWords.includes(term));
  };
}

/** Matches text that equals a term. */
export function createExactMatcher(termList: string): TermMatcher {
  let terms: Set<string> | undefined;
  return (words) => {
    terms ??= new Set(splitTerms(termList).map(normalizeWords));
    return terms.has(words);
  };
}

/** A file that was once saved in the wrong encoding has U+FFFD for each accented letter. */
function listSpellings(term: string): string[] {
  return [...new Set([term, term.replace(ACCENTED_LETTER_PATTERN, '\ufffd')])];
}

function toSearchTerm(term: string): string {
  const prefix = term.startsWith(WILDCARD) ? '' : ' ';
  const suffix = term.endsWith(WILDCARD) ? '' : ' ';
  return prefix + normalizeWords(term) + suffix;
}
