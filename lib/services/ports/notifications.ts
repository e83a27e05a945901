import type { IsoDate } from '@/lib/domain/dates/dates';

export type NotificationPermission = 'granted' | 'denied' | 'requestable';

export type AccountNotification = {
  /** A notification replaces a pending one with the same id. */
  id: string;
  accountId: string;
  title: string;
  body: string;
};

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  /**
   * Shows the system prompt when the permission is requestable, and returns whether it is granted.
   */
  requestPermission: () => Promise<boolean>;
  sendNotification: (notification: AccountNotification) => Promise<void>;
  /** Delivers on the morning of `date`, which must be after today. */
  scheduleNotification: (notification: AccountNotification, date: IsoDate) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancelNotification: (notificationId: string) => Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAllNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (accountId: string) => void) => () => void;
};
