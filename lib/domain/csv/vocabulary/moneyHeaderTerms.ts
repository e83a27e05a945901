/** Header terms of columns that hold or qualify money, in the syntax of `createTermMatcher`. */
export const MONEY_HEADER_TERMS = {
  amount: `
    *amount*, amt, value, sum, gross, net, total, *betrag*, umsatz, montant*, somme, importe*, import
    monto, cantidad, valor, valore, montante, quantia, importo, ammontare, *bedrag*, *belopp*, *beløb*
    *beløp*, upphæð, *määrä, summa, suma, kwota, wartość, částka, čiastka, objem, *összeg*, iznos
    znesek, *tutar*, miktar, valoare, jumlah, nominal, mutasi, amaun, số tiền, brutto, netto, bruto
    neto, сумма, сума, износ, ποσό, סכום, *مبلغ, *จำนวนเงิน*, राशि, *金额*, *金額*, *发生额*, *금액*`,
  debit: `
    debit*, debet*, dr, withdraw*, out, outflow*, outgoing*, spent, spend, expense*, purchases, soll
    *belastung*, *ausgang, *ausgänge, ausgabe*, auszahlung*, lastschrift, abbuchung*, dépense*, retrait*
    sortie*, cargo, cargos, debe, retiro*, egreso*, gasto*, giros, càrrec, saída*, addebit*, uscit*
    dare, af, uit, afschrijving*, uttag*, ut, ud, hævet, otto, otot, veloitus, obciążeni*, wypłat*
    winien, výdaj*, výdav*, odchozí, terhelés*, isplat*, duguje, breme, borç, deebet, keluar, ghi nợ
    *расход*, дебет*, дебит*, списани*, витрат*, χρέωση, *חובה, *مدين, *ถอน*, *支出*, *借方*, *出金*
    *引出*, *引き出*, *支払*, *払戻*, *払出*, *提款*, *转出*, *출금*, *찾으신*`,
  credit: `
    credit*, kredit*, cr, deposit*, in, inflow*, incoming, income, received, receipts, lodgement*, haben
    *gutschrift*, *eingang, *eingänge, einnahme*, einzahlung*, recette*, dépôt*, entrée*, abono, abonos
    haber, ingreso*, entrada*, accredit*, entrat*, avere, bij, bijschrijving*, insättning*, insatt, inn
    innskudd, ind, indsat, pano, panot, hyvitys, uznani*, wpłat*, wpływ*, ma, příjem, příjmy, příchozí
    jóváírás*, uplat*, potražuje, dobro, alacak, kreedit, masuk, ghi có, приход*, кредит*, поступлени*
    зачислени*, надходжен*, πίστωση, *זכות, *دائن, *ฝาก*, *收入*, *贷方*, *入金*, *預入*, *預り*, *預け*
    *預かり*, *受入*, *存入*, *转入*, *입금*, *맡기신*`,
  balance: `
    *balance*, bal, running, *saldo*, solde, sold, kontostand, disponible, disponibel*, behållning
    staða, zůstatek, zostatok, *egyenleg*, stanje, *bakiye*, jääk, atlikums, likutis, baki, số dư
    остаток, залишок, баланс, салдо, сальдо, υπόλοιπο, *יתרה, *رصيد, *คงเหลือ*, शेष, *余额*, *餘額*
    *結餘*, *残高*, *잔액*, *잔고*`,
  fee: `
    fee, fees, commission*, *gebühr*, *gebuehr*, *entgelt*, spesen, frais, comisión, comisiones
    comissão, tarifa, kosten, *avgift*, *gebyr*, palkkio, prowizja, opłata, poplatek, poplatky, díj
    comision, masraf, naknada, teenustasu, комисси*, комісі*, προμήθεια, *手续费*, *手数料*, *수수료*`,
  /** An amount with its fees already applied. */
  net: 'net, netto, neto, total, líquido',
  /** An amount or currency of the account, beside that of the purchase. */
  billed: `
    billing, billed, settled, settlement, account currency, home, domestic, converted, charged
    kontowährung, abrechnung*, rachunku, účtu, sąskaitos, счета, карты, картки, платежа, חיוב, *记账*, *入账*
    *人民币*, *請求*, *臺幣*, *台幣*`,
  foreign: `
    foreign, orig*, local, fx, exchange*, instructed, *fremd*, ursprung*, étrang*, extranjer*
    estera, vreemde, oorspronkelijk*, utl, utländsk*, valutabel*, původní, oryginaln*, eredeti
    currency amount, amount currency, transaction currency, i valuta, en devise, w walucie
    валюте операции, валюті операції, *外币*, *外幣*, *原币*, *外貨*, *現地*, *海外*, *해외*`,
  /** A figure that is not the transaction's amount. */
  otherFigure: `
    rate, tax, vat, gst, tip, cashback, points, reward*, limit, quantity, qty, price, shares, units
    cents, reserved, blokad*, interest, principal, float, round, installment*, *kurs, kurz, *koers, taux, tva, cambio, cotação
    cuota*, parcela*, mwst, árfolyam, курс, кэшбэк, кешбек*, бонус*, округлени*, *汇率*, *レート*, *回数*`,
};
