import { findMonth } from './dateWords';
import { createExactMatcher, createTermMatcher, normalizeWords } from './termMatcher';

const MAX_LABEL_LENGTH = 48;
const MAX_LABEL_WORD_COUNT = 3;
const MAX_CONNECTIVE_LENGTH = 2;

/** "B/F", "Bal c/fwd" and "Balance b/d": brought or carried, forward or down. */
const CARRIED_BALANCE_PATTERN = /^(bal(ance|\.)? +)?[bc]\/(f|fwd|d)\.?$/i;

const isConnective = createExactMatcher('per, vom, zum, the, for, del');

/** Written without connectives, as `toLabelWords` returns them. */
const isBalancePhrase = createExactMatcher(`
  opening balance, closing balance, beginning balance, starting balance, ending balance, final balance
  previous balance, available balance, current balance, ledger balance, statement balance, daily balance
  balance forward, balance brought forward, balance carried forward, brought forward, carried forward
  initial balance, start balance, end balance, balance start period, balance end period
  total debits, total credits, anfangssaldo, endsaldo, schlusssaldo, eröffnungssaldo, tagessaldo
  anfangsbestand, endbestand, kontostand, alter kontostand, neuer kontostand, alter saldo, neuer saldo
  saldovortrag, solde initial, solde final, ancien solde, nouveau solde, solde précédent
  solde ouverture, solde clôture, saldo inicial, saldo final, saldo anterior, saldo actual, saldo atual
  saldo dia, saldo total disponível dia, saldo disponible, saldo iniziale, saldo finale, saldo contabile
  saldo contabile iniziale, saldo contabile finale, beginsaldo, eindsaldo, ingående saldo
  utgående saldo, inngående saldo, startsaldo, slutsaldo, alkusaldo, loppusaldo, algsaldo, lõppsaldo
  käive, turnover, sākuma atlikums, beigu atlikums, apgrozījums, likutis pradžiai, likutis pabaigai
  apyvarta, saldo początkowe, saldo końcowe, počáteční zůstatek, konečný zůstatek, nyitó egyenleg
  záró egyenleg, sold inițial, sold final, saldo awal, saldo akhir, входящий остаток, исходящий остаток
  остаток начало, остаток конец, 期初余额, 期末余额, 前月繰越, 繰越残高`);

const isBalanceNoun = createExactMatcher('balance, saldo, solde, sold, остаток, 余额, 残高, 繰越');

const hasSummaryWord = createTermMatcher(`
  total, totals, totale, totales, totaux, subtotal*, sum, summary, balance*, limit, period, statement, *summe*, gesamt*, *saldo*
  kontostand, zeitraum, solde, sold, totaal, totalt, summa, suma, i alt, yhteensä, razem, celkem
  zůstatek, összesen, egyenleg, toplam, итого, всего, остаток, оборот*, σύνολο, *合计*, *合計*, *总计*
  *小計*, *余额*, *残高*, *합계*`);

/**
 * Returns whether all of `text` names a statement balance, such as "Ending balance as of
 * 01/31/2027".
 */
export function isBalanceLabel(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH) return false;
  return CARRIED_BALANCE_PATTERN.test(text) || isBalancePhrase(toLabelWords(text));
}

/** Returns whether `text` is only the word "balance", which a payee could also be called. */
export function isBareBalanceLabel(text: string): boolean {
  const unspacedWords = normalizeWords(text).replaceAll(' ', '');
  return isBalanceNoun(unspacedWords) || isBalanceNoun(toLabelWords(text));
}

/**
 * Returns whether `text` mentions a total or a balance. Many payees do, so this needs other
 * evidence.
 */
export function mentionsSummary(text: string): boolean {
  return hasSummaryWord(normalizeWords(text.slice(0, MAX_LABEL_LENGTH)));
}

/**
 * Returns whether `text` is a short label that mentions a total or a balance, such as "Total
 * debits".
 */
export function isTotalLabel(text: string): boolean {
  return mentionsSummary(text) && toLabelWords(text).split(' ').length <= MAX_LABEL_WORD_COUNT;
}

function toLabelWords(text: string): string {
  return normalizeWords(text)
    .split(' ')
    .filter(
      (word) => word.length > MAX_CONNECTIVE_LENGTH && !isConnective(word) && !findMonth(word),
    )
    .join(' ');
}
