import { createExactMatcher, createTermMatcher, normalizeWords } from './termMatcher';

type RowStatus = 'pending' | 'declined' | 'posted';

const MAX_STATUS_LENGTH = 32;

const hasDeclinedWord = createTermMatcher(`
  declined, denied, rejected, failed, cancelled, canceled, reverted, void, voided, expired, abgelehnt
  deleted, removed, refused, unsuccessful, slettet, annulleret, makulerad, peruttu, zrušen*
  storniert, fehlgeschlagen, rückgängig*, refusé*, rejeté*, annulé*, rechazad*, cancelad*, anulad*
  recusad*, rifiutat*, annullat*, geweigerd, geannuleerd, mislukt, nekad, avvist, afvist, hylätty
  odrzucon*, anulowan*, cofnięt*, zamítnut*, elutasít*, iptal, отклон*, отмен*, відхил*, *失败*, *失敗*
  *关闭*, *キャンセル*, *거절*`);

const hasPendingWord = createTermMatcher(`
  pending, processing, authorised, authorized, authorisation, authorization, hold, reserved, unposted
  unsettled, not posted, scheduled, vorgemerkt*, offen, ausstehend, nicht gebucht, en attente, en cours
  pendiente, pendente, in sospeso, in attesa, autorizzato, non contabilizzat*, in behandeling, in afwachting
  gereserveerd, reserverat, reserverad, reservert, reserveret, prel, preliminär*, venter, afventer
  *varaus, oczekując*, w toku, blokada, blokace, čekající, függő*, bekle*, в обработке, ожида*
  *处理中*, *待付款*, *未确认*, *未確定*, *保留*, *대기*`);

const hasPostedWord = createTermMatcher(`
  posted, cleared, complete*, settled, booked, success*, approved, executed, ok, gebucht, abgeschlossen
  terminé*, concluíd*, contabilizzat*, eseguit*, voltooid, bokförd, bokført, udført, zakończon*
  выполнен*, *成功*, *完了*, *완료*`);

const isTrueWord = createExactMatcher('true, yes, y, ja, oui, sí, sim');

export function parseStatus(text: string): RowStatus | undefined {
  if (text.length > MAX_STATUS_LENGTH) return undefined;
  const words = normalizeWords(text);
  if (words === '') return undefined;
  if (hasDeclinedWord(words)) return 'declined';
  if (hasPendingWord(words)) return 'pending';
  return hasPostedWord(words) ? 'posted' : undefined;
}

/** Also reads a flag column, whose `headerName` gives the status: "true" under "Pending". */
export function parseStatusField(text: string, headerName: string): RowStatus | undefined {
  const isFlagSet = text.length <= MAX_STATUS_LENGTH && isTrueWord(normalizeWords(text));
  return parseStatus(isFlagSet ? headerName : text);
}
