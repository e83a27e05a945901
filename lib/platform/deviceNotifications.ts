import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { getDateParts } from '@/lib/domain/dates/dates';
import type {
  AccountNotification,
  NotificationPermission,
  Notifications,
} from '@/lib/services/ports/notifications';
import { trackSystemDialog } from './systemDialog';

const CHANNEL_ID = 'low-balance';
const DELIVERY_HOUR = 9;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Low balance alerts',
    importance: AndroidImportance.HIGH,
  });
}

// Android 13 reports the status "denied" before the first prompt, so status is not read.
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  const permission = await getPermission();
  if (permission !== 'requestable') return permission === 'granted';
  await createChannel(); // Android shows no prompt until a channel exists.
  const { granted } = await trackSystemDialog(() =>
    requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
  return granted;
}

async function submitNotification(
  { id, accountId, title, body }: AccountNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { accountId } },
    trigger,
  });
}

function subscribeToTaps(listener: (accountId: string) => void): () => void {
  function reportTap({ notification }: NotificationResponse) {
    clearLastNotificationResponse(); // Otherwise the next subscriber receives this tap again.
    const accountId = notification.request.content.data?.accountId;
    if (typeof accountId === 'string') listener(accountId);
  }

  const subscription = addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification is hidden while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true, // Android shows no banner for a silent notification.
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    sendNotification: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),
    scheduleNotification(notification, date) {
      const { year, month, day } = getDateParts(date);
      return submitNotification(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: new Date(year, month - 1, day, DELIVERY_HOUR),
        channelId: CHANNEL_ID,
      });
    },
    async listScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancelNotification: cancelScheduledNotificationAsync,
    async cancelAllNotifications() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
