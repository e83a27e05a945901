import { addDays, type IsoDate } from '@/lib/domain/dates/dates';
import type { AccountNotification } from '../ports/notifications';
import type { AccountAlert } from './evaluateAlerts';

type Reminder = { notification: AccountNotification; date: IsoDate };

const REMINDER_LEAD_DAYS = 3;
const REMINDER_ID_PREFIX = 'reminder:';

// A notification shows on the lock screen, so its text has no amount and no account name.
const NOTIFICATION_TEXTS = {
  current: {
    title: 'An account is below its minimum',
    body: 'Open the forecast to see how to top it up.',
  },
  projected: {
    title: 'An account is heading below its minimum',
    body: 'Open the forecast to see when, and what you can do.',
  },
  reminder: {
    title: `Low balance in ${REMINDER_LEAD_DAYS} days`,
    body: 'An account is about to go below its minimum. There’s still time to move money.',
  },
};

export function buildAlertNotification({ accountId, warning }: AccountAlert): AccountNotification {
  return { id: `${warning.kind}:${accountId}`, accountId, ...NOTIFICATION_TEXTS[warning.kind] };
}

/** Each id contains its date, so a pending reminder with the same id needs no rescheduling. */
export function listReminders(alerts: readonly AccountAlert[]): Reminder[] {
  return alerts.flatMap(({ accountId, warning }) => {
    if (warning.kind !== 'projected') return [];
    const date = addDays(warning.date, -REMINDER_LEAD_DAYS);
    const id = `${REMINDER_ID_PREFIX}${accountId}:${date}`;
    return [{ date, notification: { id, accountId, ...NOTIFICATION_TEXTS.reminder } }];
  });
}

export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith(REMINDER_ID_PREFIX);
}
