import { toPayeeKey } from './payeeKey';

/** A date after the name, as in "MEGAMART 03/01" and "BÄCKEREI 01.03.2027". */
const DATE_PATTERN = / \d\d[./]\d\d(?:[./]\d{2,4})?(?= |$)/g;

/**
 * Returns one name for the `spellings` of a payee: the words of the shortest that all of them have,
 * without a date. A number that never varies stays, because it can be part of the name.
 */
export function getCommonPayeeName(spellings: readonly string[]): string {
  const shortestSpelling = spellings.reduce((shortest, spelling) =>
    spelling.length < shortest.length ? spelling : shortest,
  );
  const wordLists = spellings.map((spelling) => spelling.split(' '));
  const name = shortestSpelling
    .replace(DATE_PATTERN, '')
    .split(' ')
    .filter((word) => wordLists.every((words) => words.includes(word)))
    .join(' ');
  return toPayeeKey(name) === toPayeeKey(shortestSpelling) ? name : shortestSpelling;
}
