import type { ResolvedEntry } from './resolveEntry';

export type CategoryFieldName = 'category' | `parts.${number}.category`;
export type OptionFieldName = CategoryFieldName | 'account' | 'transferAccount';
export type ChoiceFieldName = OptionFieldName | 'date';
export type AmountFieldName = 'amountText' | `parts.${number}.amountText`;
export type EntryFieldName = AmountFieldName | ChoiceFieldName | 'payee' | 'memo';

export function isCategoryField(name: EntryFieldName): name is CategoryFieldName {
  return name.endsWith('category');
}

export function isChoiceField(name: EntryFieldName): name is ChoiceFieldName {
  return isCategoryField(name) || ['date', 'account', 'transferAccount'].includes(name);
}

/** Returns undefined for a field that is not in a split part. */
export function getPartIndex(name: EntryFieldName): number | undefined {
  return name.startsWith('parts.') ? Number(name.split('.')[1]) : undefined;
}

/** Returns the visible fields in the order that Next follows. */
export function listFieldNames({ categoryChoice, partAmounts }: ResolvedEntry): EntryFieldName[] {
  const partNames = Array.from(
    { length: categoryChoice === 'split' ? partAmounts.length : 0 },
    (_, index): EntryFieldName[] => [`parts.${index}.category`, `parts.${index}.amountText`],
  );
  const accountNames: EntryFieldName[] =
    categoryChoice === 'transfer' ? ['account', 'transferAccount'] : ['account'];
  return ['amountText', 'payee', 'category', ...partNames.flat(), 'date', ...accountNames, 'memo'];
}
