import { seedFullLedger } from '@/test/database/fullLedger';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { waitForAlertDelivery } from '@/test/waitForAlertDelivery';
import { requestAlertPermission, setAlertsEnabled } from './alertSettings';

async function countReminders({ notifications }: TestDependencies) {
  await waitForAlertDelivery();
  return notifications.scheduledNotifications.size;
}

it('schedules a waiting reminder once the permission is granted', async () => {
  const dependencies = await createTestLedger();
  await seedFullLedger(dependencies);
  expect(await countReminders(dependencies)).toBe(0);

  await requestAlertPermission(dependencies);

  expect(await countReminders(dependencies)).toBe(1);
});

it('cancels reminders when alerts are turned off', async () => {
  const dependencies = await createTestLedger();
  dependencies.notifications.permission = 'granted';
  await seedFullLedger(dependencies);
  expect(await countReminders(dependencies)).toBe(1);

  await setAlertsEnabled(dependencies, false);

  expect(await countReminders(dependencies)).toBe(0);
});
