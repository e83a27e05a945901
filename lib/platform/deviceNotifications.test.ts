import * as expoNotifications from 'expo-notifications';
import { createDeviceNotifications } from './deviceNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(expoNotifications);
const NOTIFICATION = { id: 'alert-1', accountId: 'account-1', title: 'Title', body: 'Body' };
const TAP_RESPONSE = {
  notification: { request: { content: { data: { accountId: 'account-1' } } } },
} as unknown as expoNotifications.NotificationResponse;

function buildPermission(fields: { status?: string; granted: boolean; canAskAgain?: boolean }) {
  return fields as expoNotifications.NotificationPermissionsStatus;
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission %s for %j', async (expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission(response));

  expect(await createDeviceNotifications().getPermission()).toBe(expectedPermission);
});

it('creates the channel before it requests the permission', async () => {
  library.getPermissionsAsync.mockResolvedValue(
    buildPermission({ granted: false, canAskAgain: true }),
  );
  library.requestPermissionsAsync.mockResolvedValue(buildPermission({ granted: true }));

  await createDeviceNotifications().requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('does not prompt after a permanent denial', async () => {
  library.getPermissionsAsync.mockResolvedValue(
    buildPermission({ granted: false, canAskAgain: false }),
  );

  await createDeviceNotifications().requestPermission();

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('shows a banner while the app is in the foreground', async () => {
  createDeviceNotifications();
  const [handler] = library.setNotificationHandler.mock.calls[0];

  expect(await handler?.handleNotification(TAP_RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('sends an immediate notification on the alert channel', async () => {
  await createDeviceNotifications().sendNotification(NOTIFICATION);

  const [{ trigger }] = library.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({ channelId: 'low-balance' });
});

it('schedules a dated notification for 9:00 local time', async () => {
  await createDeviceNotifications().scheduleNotification(NOTIFICATION, '2027-03-01');

  const [{ trigger }] = library.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toMatchObject({ type: 'date', date: new Date('2027-03-01T09:00') });
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createDeviceNotifications().subscribeToTaps(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0];

  emitResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith('account-1');
});

it('reports the tap that launched the app to the first subscriber only', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createDeviceNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['account-1']]);
});
