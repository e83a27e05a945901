import { normalizeSearchText } from '../searchText';
import type { ChoiceOption, EntryContext, EntryOptions } from './entryContext';
import type { ChoiceFieldName, OptionFieldName } from './entryFields';
import { parseTypedDate } from './typedDate';

/** Returns the options with a word that starts with `text`, the closest match first. */
export function matchOptions<Option extends ChoiceOption>(
  options: readonly Option[],
  text: string,
): Option[] {
  const term = normalizeSearchText(text);
  const labels = options.map(({ label }) => normalizeSearchText(label));
  const exactMatches = options.filter((_, index) => labels[index] === term);
  const prefixMatches = options.filter((_, index) => labels[index].startsWith(term));
  const wordMatches = options.filter((_, index) => labels[index].includes(` ${term}`));
  return [...new Set([...exactMatches, ...prefixMatches, ...wordMatches])];
}

/** `accountId` is the transaction's account, which cannot also be its transfer account. */
export function listFieldOptions<Option extends ChoiceOption>(
  name: OptionFieldName,
  options: EntryOptions<Option>,
  accountId: string,
): Option[] {
  if (name === 'category' || name === 'account') return options[name];
  if (name === 'transferAccount') return options[name].filter(({ value }) => value !== accountId);
  return options.partCategory;
}

/** Returns the date or option that `text` stands for, or undefined when nothing matches. */
export function findTypedSelection(
  name: ChoiceFieldName,
  text: string,
  accountId: string,
  { options, today, dateOrder }: EntryContext,
): string | undefined {
  if (text.trim() === '') return undefined;
  if (name === 'date') return parseTypedDate(text, today, dateOrder);
  return matchOptions(listFieldOptions(name, options, accountId), text).at(0)?.value;
}
