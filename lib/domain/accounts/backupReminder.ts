import { countDaysBetween, type IsoDate } from '../dates/dates';
import type { Settings } from '../ledger/settings';

const REMINDER_INTERVAL_DAYS = 30;

/** A backup and a dismissal each restart the interval. */
export function isBackupReminderDue(
  settings: Pick<Settings, 'lastBackupDate' | 'backupReminderBaseDate'>,
  today: IsoDate,
): boolean {
  return [settings.lastBackupDate, settings.backupReminderBaseDate].every(
    (date) => date === null || countDaysBetween(date, today) >= REMINDER_INTERVAL_DAYS,
  );
}
