/** Header terms of date and text columns, in the syntax of `createTermMatcher`. */
export const TEXT_HEADER_TERMS = {
  date: `
    date, dated, dt, day, datetime, timestamp, time, created, posted, *datum*, *buchungstag, buchung
    umsatztag, wertstellung, fecha*, f valor, f operación, data, *dato, *datoen, *dag, dags*, bokfört
    bokført, bogført, *päivä*, pvm, kuupäev, *tarih*, értéknap, tanggal, tgl, tarikh, ngày, дата, датум
    ημερομηνία, ημ νία, *תאריך*, *تاريخ*, *วันที่*, तारीख, दिनांक, *日, *日期*, *日付*, *日時*, *时间*
    *時間*, *일자*, *일시*, *날짜*, *거래일*, *이용일*`,
  /** A date on which interest starts. */
  valueDate: `
    value, interest, valuta*, wert*, valeur, valor, rente*, arvo*, waluty, értéknap, valör, ערך, *起息*`,
  /** A date that many rows share. */
  periodDate: `
    due, statement, period, billing, invoice, export*, fällig*, échéance, vencim*, scadenza, eräpäivä
    start, end, from, to, valuation, von, bis, bewertung*, début, fin, desde, hasta, *支払*, *账单*`,
  payee: `
    payee*, merchant*, vendor, counterpart*, counter party, other party, beneficiar*, recipient
    receiver, to, creditor, target name
    *empfänger*, *empfaenger*, begünstigte*, beguenstigte*, *partner*, händler*
    zahlungsbeteiligte*, bénéficiaire, contrepartie, commerçant, tiers, comercio, establecimiento
    estabelecimento, destinatario, favorecido, contraparte, controparte, esercente, *tegenpartij
    tegenrekening*, begunstigde, handelaar, *mottagare*, *mottaker*, modtager, *saaja*, odbiorc*, kontrahent*
    protistran*, příjemce, obchodník*, název protiúčtu, kedvezményezett*, ellenoldali, primatelj*
    prejemnik*, gavėj*, saņēmēj*, alıcı, получател*, контрагент*, отримувач*, δικαιούχος, *עסק
    *对方*, *對方*, *商户*, *商店*, *交易场所*, *店名*, *利用先*, *取引先*, *가맹점*, *받는분*, *거래처*`,
  payer: `
    payer*, sender, from, remitter, debtor, source name, opdrachtgever, zleceniodawc*
    *auftraggeber*, zahlungspflichtige*, absender*, émetteur, ordenante
    remitente, ordinante, avsändare*, avsender*, afsender*, *maksaja*, nadawc*, plátce, platitelj*
    mokėtoj*, maksātāj*, gönderen, плательщик*, отправител*, платник*, *보낸분*`,
  name: `
    name, nom, nombre, nome, naam, *houder, namn, navn, nimi, nazwa, název, názov, név, neve, *nevezése, naziv
    nume, pavadinimas, nosaukums, наименование, название, назва, *户名*, *名称*`,
  description: `
    descri*, desc, detail*, narrati*, particulars, title, label, *beschreibung*, buchungstext, umsatztext
    text, tekst, texti, avisierungstext, libellé*, intitulé, concepto, concepte, detalle*, glosa
    histórico, lançamento, título, omschrijving*, beskriv*, rubrik, specifikation, spesifikasjon
    forklaring, kuvaus, otsikko, selite, skýring, lýsing, opis*, popis*, leírás, detalii, açıklama*
    keterangan, uraian, butiran, mô tả, nội dung, diễn giải, описание, опис, деталі, περιγραφή
    *תיאור*, *תאור*, הפעולה, *وصف*, *بيان*, *تفاصيل*, *รายละเอียด*, विवरण, *摘要*, *内容*, *说明*
    *說明*, *描述*, *적요*, *내용*`,
  memo: `
    memo*, note*, remark*, comment*, comentari*, message, purpose, payment reference, *zweck, notiz*
    *mitteilung*, bemerkung*, communication*, motif, observa*, nota, notas, causale, *mededeling*
    meddelande, melding*, besked, viesti, selgitus, tytuł*, zpráva, správa, poznámka, közlemény
    reason, megjegyzés, paskirtis, namen, назначение, призначення, основание, комментарий, αιτιολογία, פרטים
    *备注*, *備註*, *備考*, *附言*, *商品*, *メモ*, *메모*`,
  reference: 'ref, referen*, référence, *referenz, info*, viite',
  /** A classification of the row, with few distinct values. */
  category: `
    *type*, *typ, tipo, tip, tipologia, *categor*, *kategor*, method, mode, channel, tag, tags, umsatzart
    buchungsart, vorgang, *soort, *laji, selitys, rodzaj, *típus*, тип, вид, категор*, *类型*, *分类*
    *方式*, *区分*, *구분*`,
  direction: `
    direction, sign, indicator, flag, d c, c d, dc, cd, d k, s h, drcr, crdr, cdt dbt, sens, signo, segno
    natureza, b a, πρόσημο, *收 支*, *收支*, *借贷*`,
  status: `
    *status*, state, statut, état, estado, situação, stato, tila, stav, stan, állapot, durum, статус
    *状态*, *狀態*, *状態*, *상태*`,
  identifier: `
    id, no, nr, num, numer*, *number*, *nummer*, *numero, *code, kod, código, iban, bic, swift, blz, bsb
    mcc, check, cheque, chq, serial, seq*, account, acct, card, *konto, konta, compte, cuenta, conta
    conto, *rekening, rachunek, číslo, *szám, *száma, számla, *azonosító, *tunnus, doc, documento
    identif*, key, *schlüssel, номер, код, счет, *单号*, *账号*, *帳號*, *卡号*, *番号*, *번호*`,
  /** A property of the user or of the payee that is not the payee's name. */
  attribute: `
    *holder*, member, owner, user*, account name, *inhaber*, kontoname, titul, titular, titulaire, *houder
    first name, last name, *havare, *haver, kontoeier, właściciel*, majitel*
    felhasználó*, address, adres*, city, town, merchant state, county, country, zip, postal, postcode, location
    area, region, place, street, sted, stad, plaats, ciudad, cidade, città, místo, miejsce
    security, branch, bank, ort, land, ville, pays, país, locatie, sucursal, cím, címe, город, страна, *国家*, *银行*`,
};
