import type { IsoDate } from '@/lib/domain/dates/dates';
import type {
  AccountNotification,
  NotificationPermission,
  Notifications,
} from '@/lib/services/ports/notifications';

export type FakeNotifications = Notifications & {
  /** A request turns "requestable" into "granted". */
  permission: NotificationPermission;
  sentNotifications: AccountNotification[];
  scheduledNotifications: Map<string, AccountNotification & { date: IsoDate }>;
  canceledIds: string[];
  emitTap: (accountId: string) => void;
};

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<(accountId: string) => void>();
  const fake: FakeNotifications = {
    permission: 'requestable',
    sentNotifications: [],
    scheduledNotifications: new Map(),
    canceledIds: [],
    emitTap: (accountId) => tapListeners.forEach((listener) => listener(accountId)),
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'requestable') fake.permission = 'granted';
      return fake.permission === 'granted';
    },
    async sendNotification(notification) {
      fake.sentNotifications.push(notification);
    },
    async scheduleNotification(notification, date) {
      fake.scheduledNotifications.set(notification.id, { ...notification, date });
    },
    listScheduledIds: async () => [...fake.scheduledNotifications.keys()],
    async cancelNotification(notificationId) {
      if (fake.scheduledNotifications.delete(notificationId)) fake.canceledIds.push(notificationId);
    },
    async cancelAllNotifications() {
      fake.canceledIds.push(...fake.scheduledNotifications.keys());
      fake.scheduledNotifications.clear();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return fake;
}
