import { CURRENCIES } from '../../money/currencies';
import { createExactMatcher, normalizeWords } from '../vocabulary/termMatcher';

const CODES_BY_NAME = new Map<string, string>([
  ...CURRENCIES.map(({ code }): [string, string] => [code, code]),
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['US$', 'USD'],
  ['EURO', 'EUR'],
  ['EUROS', 'EUR'],
  ['RUR', 'RUB'],
  ['RMB', 'CNY'],
  ['NIS', 'ILS'],
  ['NTD', 'TWD'],
  ['人民币', 'CNY'],
  ['美元', 'USD'],
  ['欧元', 'EUR'],
  ['港币', 'HKD'],
  ['日元', 'JPY'],
]);

const NAME_PATTERN = /US\$|[€£]|[A-Z]+|[\u4e00-\u9fff]+/g;

/** Abbreviations that name no single ISO 4217 code. */
const isCurrencyAbbreviation = createExactMatcher(`
  kr, zł, kč, ft, lei, kn, km, din, fr, sfr, tl, rs, rp, rm, r, sr, ksh, đ, руб, р, грн, лв, 円, 元
  원, บาท`);

/** Returns the ISO 4217 code that `text` contains as a word or an unambiguous symbol. */
export function findCurrencyCode(text: string): string | undefined {
  const names = text.toUpperCase().match(NAME_PATTERN) ?? [];
  return names.map((name) => CODES_BY_NAME.get(name)).find((code) => code !== undefined);
}

export function namesOtherCurrency(text: string, currencyCode: string): boolean {
  return (findCurrencyCode(text) ?? currencyCode) !== currencyCode;
}

export function isCurrencyCode(text: string): boolean {
  return CODES_BY_NAME.has(text.toUpperCase());
}

export function isCurrencyWord(word: string): boolean {
  return isCurrencyCode(word) || isCurrencyAbbreviation(normalizeWords(word));
}
