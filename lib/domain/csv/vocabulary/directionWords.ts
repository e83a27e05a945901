import { createExactMatcher, createTermMatcher, normalizeWords } from './termMatcher';

export type Direction = 'inflow' | 'outflow';

const MAX_LABEL_LENGTH = 40;

const isOutflowMarker = createExactMatcher(
  'debit, debet, debito, d, dr, db, dbit, deb, soll, s, af, out, ut, wn, χ, д, 借, 支, 出, 支出',
);
const isInflowMarker = createExactMatcher(
  'credit, kredit, credito, c, cr, crdt, cre, k, haben, h, bij, in, inn, ma, π, к, 贷, 收, 入, 收入',
);

const hasOutflowWord = createTermMatcher(`
  debit*, debet*, withdraw*, outflow, outgoing, expense*, purchase*, sale, spend, sent, charge, fee
  money out, paid out, transfer out, soll, belastung, lastschrift, ausgabe*, ausgang, dépense, retrait
  cargo, debe, gasto, egreso, retiro, compra, saída, despesa, addebito, uscita, dare, uttag, obciążenie
  výdaj, odchozí, terhelés, borç, расход, списание, дебет, дебит, χρέωση, *支出*, 出金, 출금`);

const hasInflowWord = createTermMatcher(`
  credit*, kredit*, deposit*, inflow, incoming, income, refund*, return, received, money in, paid in
  transfer in, haben, gutschrift, einnahme*, eingang, recette, dépôt, abono, haber, ingreso, entrada
  receita, accredito, entrata, avere, insättning, uznanie, příjem, příchozí, jóváírás, alacak, приход
  доход, пополнение, зачисление, кредит, πίστωση, *收入*, 存入, 入金, 입금`);

/** "Credit card" and "Debit interest" name a product, not a direction. */
const hasProductWord = createTermMatcher('card, *karte*, carte, carta, cartão, tarjeta, interest');

/** Reads a direction column's value, or a marker beside an amount. */
export function parseDirection(label: string): Direction | undefined {
  if (label === '+') return 'inflow';
  if (label === '-') return 'outflow';
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  const words = normalizeWords(label);
  const isInflow = isInflowMarker(words) || hasInflowWord(words);
  const isOutflow = isOutflowMarker(words) || hasOutflowWord(words);
  if (isInflow === isOutflow || hasProductWord(words)) return undefined;
  return isInflow ? 'inflow' : 'outflow';
}

/**
 * Returns whether `label` states only a direction, and not a kind of transaction as "Refund" does.
 */
export function isDirectionMarker(label: string): boolean {
  if (label === '+' || label === '-') return true;
  if (label.length > MAX_LABEL_LENGTH || /\d/.test(label)) return false;
  const words = normalizeWords(label);
  return isInflowMarker(words) || isOutflowMarker(words);
}

/** Matches descriptions that are an inflow in any account. */
export const describesIncome = createTermMatcher(`
  salary, payroll, paycheck, wages, deposit, refund, cashback, dividend*, gehalt*, lohn, gutschrift
  payment thank you, return, received, interest earned, interest paid, transfer from, habenzinsen, reçu
  recibid*, recebid*, *erstattung, salaire, nómina, salario, sueldo, reembolso, estorno, stipendio
  rimborso, salaris, lön, lønn, palkka, wynagrodzenie, mzda, maaş, зарплата, возврат
  *工资*, *退款*, *給与*, *返金*, *급여*`);

/** Matches descriptions that are an inflow in a credit account. */
export const describesCardPayment = createTermMatcher(`
  payment, payments, pymt, autopay, thank you, zahlung, einzahlung, ausgleich, paiement, merci, pago, pagamento
  betaling, inbetalning, innbetaling, indbetaling, suoritus, spłata, погашение, *还款*`);
