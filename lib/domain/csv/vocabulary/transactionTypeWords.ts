import { createExactMatcher, normalizeWords } from './termMatcher';

const MAX_CODE_LENGTH = 2;

const isTypeWord = createExactMatcher(`
  debit, credit, card, purchase, payment, transfer, deposit, withdrawal, direct, standing, order, bill
  online, electronic, external, internal, miscellaneous, inter, bank, faster, contactless, automatic
  point, sale, fee, charge, interest, check, cheque, visa, pos, eftpos, eft, atm, ach, sepa, other
  payroll, service, refund, return, inflow, outflow, posted, pending, cleared, debet, kredit
  lastschrift, basislastschrift, folgelastschrift, gutschrift, überweisung, ueberweisung, dauerauftrag
  kartenzahlung, belastung, übertrag, paiement, carte, virement, vir, prélèvement, facture, retrait
  reçu, émis, compra, pago, tarjeta, transferencia, recibo, pagamento, cartão, bonifico, addebito
  betaalautomaat, overschrijving, incasso, kortköp, överföring, varekjøp, korttiosto, tilisiirto
  pix, enviado, recebido, przelew, płatność, kartą, platba, kartou, покупка, перевод, оплата`);

/** Returns whether `text` only names a kind of transaction, as "Card payment" does. */
export function isTransactionType(text: string): boolean {
  const longWords = normalizeWords(text)
    .split(' ')
    .filter((word) => word.length > MAX_CODE_LENGTH);
  return longWords.length > 0 && longWords.every(isTypeWord);
}
