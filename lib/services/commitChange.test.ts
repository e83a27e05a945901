import { updateAccountFields } from '@/lib/db/repositories/ledger/accounts';
import type { Account } from '@/lib/domain/ledger/account';
import { injectWriteFailure } from '@/test/database/faults';
import { readBalance } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { waitForAlertDelivery } from '@/test/waitForAlertDelivery';
import { commitChange } from './commitChange';
import { createDueTransactions } from './recurring/createDueTransactions';
import { setAlertsEnabled } from './settings/alertSettings';
import { saveTransaction } from './transactions/saveTransaction';

let dependencies: TestDependencies;
let notifications: TestDependencies['notifications'];
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  notifications = dependencies.notifications;
  accountId = await seedAccount(dependencies, { openingBalance: 250_00, minThreshold: 200_00 });
});

afterEach(() => jest.restoreAllMocks());

async function addAmount(amount: number, date = dependencies.clock.getToday()) {
  const fields = { payee: 'Megamart', memo: '', categoryChoice: 'uncategorized' };
  await saveTransaction(dependencies, { ...fields, accountId, date, amount });
  await waitForAlertDelivery();
}

async function editAccount(changes: Partial<Account>) {
  await commitChange(dependencies, (connection) =>
    updateAccountFields(connection, accountId, changes),
  );
  await waitForAlertDelivery();
}

async function saveAlertSetting(alertsEnabled: boolean) {
  await setAlertsEnabled(dependencies, alertsEnabled);
  await waitForAlertDelivery();
}

async function advanceClock(date: string) {
  dependencies.clock.setToday(date);
  await createDueTransactions(dependencies);
  await waitForAlertDelivery();
}

const listSentKinds = () => notifications.sentNotifications.map(({ id }) => id.split(':')[0]);

const listReminderDates = () =>
  [...notifications.scheduledNotifications.values()].map(({ date }) => date);

describe('a current balance', () => {
  it('notifies once while it stays below the minimum', async () => {
    await addAmount(-100_00);
    await addAmount(-10_00);

    expect(listSentKinds()).toEqual(['current']);
  });

  it('notifies again after a recovery and a second drop', async () => {
    await addAmount(-100_00);
    await addAmount(50_00);

    await addAmount(-1);

    expect(listSentKinds()).toEqual(['current', 'current']);
  });

  it('does not notify when 0.30, −0.10 and −0.20 leave it at a minimum of 0', async () => {
    await editAccount({ openingBalance: 0, minThreshold: 0 });

    for (const amount of [30, -10, -20]) await addAmount(amount);

    expect(listSentKinds()).toEqual([]);
  });

  it('notifies when the minimum is raised above it', async () => {
    await editAccount({ minThreshold: 300_00 });

    expect(listSentKinds()).toEqual(['current']);
  });

  it('notifies again when the minimum is removed and set again', async () => {
    await addAmount(-100_00);
    await editAccount({ minThreshold: null });

    await editAccount({ minThreshold: 200_00 });

    expect(listSentKinds()).toEqual(['current', 'current']);
  });

  it.each([{ minThreshold: null }, { archived: true }])(
    'does not notify with %j',
    async (fields) => {
      await editAccount(fields);

      await addAmount(-900_00);

      expect(listSentKinds()).toEqual([]);
    },
  );

  it('notifies once more after a projected shortfall was notified', async () => {
    await addAmount(-100_00, '2027-06-03');

    await addAmount(-100_00);
    await addAmount(-10_00);

    expect(listSentKinds()).toEqual(['projected', 'current']);
  });
});

describe('a projected shortfall', () => {
  it('notifies once across evaluations', async () => {
    await seedRecurringRule(dependencies, { accountId, startDate: '2027-06-01' });

    await addAmount(-1_00);
    await addAmount(-1_00);

    expect(listSentKinds()).toEqual(['projected']);
  });

  it('notifies again after the earlier one was covered', async () => {
    await addAmount(-100_00, '2027-06-03');
    await addAmount(100_00, '2027-06-02');

    await addAmount(-100_00, '2027-07-01');

    expect(listSentKinds()).toEqual(['projected', 'projected']);
  });

  it('notifies the next one after the notified date passes', async () => {
    await addAmount(-100_00, '2027-06-03');
    await addAmount(100_00, '2027-06-04');
    await addAmount(-100_00, '2027-08-01');

    await advanceClock('2027-06-05');

    expect(listSentKinds()).toEqual(['projected', 'projected']);
  });

  it('does not notify more than 12 months ahead', async () => {
    await addAmount(-100_00, '2028-05-16');

    expect(listSentKinds()).toEqual([]);
  });

  it('ignores everyday spending', async () => {
    await seedTransaction(dependencies, { accountId, date: '2027-04-01', amount: -40_00 });

    await addAmount(-5_00);

    expect(listSentKinds()).toEqual([]);
  });
});

describe('the reminder', () => {
  it('is scheduled 3 days before the shortfall', async () => {
    await addAmount(-100_00, '2027-05-19');

    expect(listReminderDates()).toEqual(['2027-05-16']);
  });

  it('is not scheduled for a shortfall 3 days ahead', async () => {
    await addAmount(-100_00, '2027-05-18');

    expect(listReminderDates()).toEqual([]);
  });

  it('is replaced when the shortfall moves', async () => {
    await addAmount(-100_00, '2027-07-10');

    await addAmount(-100_00, '2027-06-03');

    expect(listReminderDates()).toEqual(['2027-05-31']);
  });

  it('is canceled when the shortfall is covered', async () => {
    await addAmount(-100_00, '2027-06-03');

    await addAmount(50_00);

    expect(listReminderDates()).toEqual([]);
  });

  it('stays pending when the app opens early on its date', async () => {
    await addAmount(-100_00, '2027-06-03');

    await advanceClock('2027-05-31');

    expect(listReminderDates()).toEqual(['2027-05-31']);
  });
});

describe('with alerts off', () => {
  it('sends nothing', async () => {
    await saveAlertSetting(false);

    await addAmount(-100_00);

    expect(listSentKinds()).toEqual([]);
  });

  it('cancels the reminder', async () => {
    await addAmount(-100_00, '2027-06-03');

    await saveAlertSetting(false);

    expect(listReminderDates()).toEqual([]);
  });

  it('notifies a projected shortfall once alerts are on again', async () => {
    await saveAlertSetting(false);
    await addAmount(-100_00, '2027-06-03');

    await saveAlertSetting(true);

    expect(listSentKinds()).toEqual(['projected']);
  });
});

describe('the notification permission', () => {
  it('is requested for a new warning only', async () => {
    const requestPermission = jest
      .spyOn(notifications, 'requestPermission')
      .mockResolvedValue(false);

    await addAmount(-1_00);
    await addAmount(-100_00, '2027-06-03');
    await addAmount(-1_00);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prevents notifications and reminders when denied', async () => {
    notifications.permission = 'denied';

    await addAmount(-100_00, '2027-06-03');

    expect([...listSentKinds(), ...listReminderDates()]).toEqual([]);
  });

  it('does not delay a save while its prompt is unanswered', async () => {
    jest.spyOn(notifications, 'requestPermission').mockReturnValue(new Promise(() => undefined));

    await addAmount(-100_00);
    await addAmount(-10_00);

    expect(await readBalance(dependencies, accountId)).toBe(140_00);
  });
});

it('puts no amount and no account name in a notification', async () => {
  await addAmount(-100_00, '2027-06-03');
  const reminders = [...notifications.scheduledNotifications.values()];
  await addAmount(-100_00);

  const texts = [...notifications.sentNotifications, ...reminders].map(
    ({ title, body }) => title + body,
  );

  expect(texts).toEqual(Array(3).fill(expect.not.stringMatching(/Checking|\d\d/)));
});

it('notifies once for overlapping commits', async () => {
  await Promise.all([addAmount(-100_00), addAmount(-100_00), addAmount(-100_00)]);

  expect(listSentKinds()).toEqual(['current']);
});

it('resolves and still schedules the reminder when sending fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(notifications, 'sendNotification').mockRejectedValue(new Error('send failed'));

  await addAmount(-100_00, '2027-06-03');

  expect(listReminderDates()).toEqual(['2027-05-31']);
});

it('rolls the write back and sends nothing when storing the alert state fails', async () => {
  await injectWriteFailure(dependencies.connection, 'UPDATE', 'accounts');

  await expect(addAmount(-100_00)).rejects.toThrow('injected failure');
  await waitForAlertDelivery();

  expect(await readBalance(dependencies, accountId)).toBe(250_00);
  expect(listSentKinds()).toEqual([]);
});
