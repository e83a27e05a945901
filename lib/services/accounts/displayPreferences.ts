import { updateSettings } from '@/lib/db/repositories/ledger/settings';
import type { Dependencies } from '../dependencies';

export function setAmountsHidden(
  { database }: Dependencies,
  areAmountsHidden: boolean,
): Promise<void> {
  return database.runTransaction((connection) => updateSettings(connection, { areAmountsHidden }));
}

export function dismissBackupReminder({ database, clock }: Dependencies): Promise<void> {
  return database.runTransaction((connection) =>
    updateSettings(connection, { backupReminderBaseDate: clock.getToday() }),
  );
}
