import type { IsoDate } from '@/lib/domain/dates/dates';
import type { Dependencies } from '../dependencies';
import type { Notifications } from '../ports/notifications';
import { buildAlertNotification, isReminderId, listReminders } from './alertNotifications';
import type { AccountAlert } from './evaluateAlerts';

/** Deliveries run in commit order, so that an earlier one cannot restore a canceled reminder. */
const queueTails = new WeakMap<Notifications, Promise<void>>();

/** Only a new warning prompts for permission, so a user who declined is not prompted again. */
async function sendNewWarnings(notifications: Notifications, alerts: readonly AccountAlert[]) {
  const newAlerts = alerts.filter(({ isNewWarning }) => isNewWarning);
  if (newAlerts.length === 0 || !(await notifications.requestPermission())) return;
  await Promise.all(
    newAlerts.map((alert) => notifications.sendNotification(buildAlertNotification(alert))),
  );
}

async function synchronizeReminders(
  notifications: Notifications,
  alerts: readonly AccountAlert[],
  today: IsoDate,
) {
  const reminders = listReminders(alerts);
  const expectedIds = reminders.map(({ notification }) => notification.id);
  const pendingIds = (await notifications.listScheduledIds()).filter(isReminderId);
  for (const pendingId of pendingIds) {
    if (!expectedIds.includes(pendingId)) await notifications.cancelNotification(pendingId);
  }

  const missingReminders = reminders.filter(
    ({ notification, date }) => date > today && !pendingIds.includes(notification.id),
  );
  if (missingReminders.length === 0 || (await notifications.getPermission()) !== 'granted') return;
  for (const { notification, date } of missingReminders)
    await notifications.scheduleNotification(notification, date);
}

/** The change is committed and the badge shows its warning, so the user sees no error. */
function logDeliveryFailure(error: unknown) {
  console.warn('alert delivery failed', error);
}

/** Returns at once, because the permission prompt can stay unanswered indefinitely. */
export function enqueueAlertDelivery(
  { notifications, clock }: Dependencies,
  alerts: readonly AccountAlert[],
): void {
  const queueTail = (queueTails.get(notifications) ?? Promise.resolve())
    .then(() => sendNewWarnings(notifications, alerts))
    .catch(logDeliveryFailure)
    .then(() => synchronizeReminders(notifications, alerts, clock.getToday()))
    .catch(logDeliveryFailure);
  queueTails.set(notifications, queueTail);
}
