import { createFakeBilling } from '@/dev/fakeBilling';
import { createFakeDeviceAuthentication } from '@/dev/fakeDeviceAuthentication';
import { createFakeNotifications } from '@/dev/fakeNotifications';
import { createDatabase } from '@/lib/db/database';
import { upsertSettings } from '@/lib/db/repositories/ledger/settings';
import type { IsoDate } from '@/lib/domain/dates/dates';
import type { DeviceLocale } from '@/lib/domain/deviceLocale';
import { createDefaultSettings, type Settings } from '@/lib/domain/ledger/settings';
import type { Dependencies } from '@/lib/services/dependencies';
import { openNodeConnection, type NodeConnection } from './database/nodeConnection';
import { createFakeFiles } from './doubles/fakeFiles';
import { nodeCrypto } from './doubles/nodeCrypto';

type Options = { today?: IsoDate; locale?: Partial<DeviceLocale>; connection?: NodeConnection };

export type TestDependencies = ReturnType<typeof createTestDependencies>;

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  firstWeekday: 0,
};

/** Returns the dependencies of a fresh install, on an in-memory database. */
export function createTestDependencies({
  today = '2027-05-15',
  locale,
  connection = openNodeConnection(),
}: Options = {}) {
  let currentDate = today;
  const clock = {
    getToday: () => currentDate,
    getTimestamp: () => `${currentDate}T12:00:00.000Z`,
    setToday(date: IsoDate) {
      currentDate = date;
    },
  };
  const dependencies = {
    database: createDatabase(async () => connection),
    clock,
    crypto: nodeCrypto,
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    billing: createFakeBilling(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
  } satisfies Dependencies;
  return { ...dependencies, connection };
}

/** Returns the dependencies of an onboarded install that has no accounts or categories. */
export async function createTestLedger(options: Options & { settings?: Partial<Settings> } = {}) {
  const dependencies = createTestDependencies(options);
  const defaultSettings = createDefaultSettings('USD', dependencies.clock.getToday());
  await dependencies.database.runTransaction((connection) =>
    upsertSettings(connection, { ...defaultSettings, onboarded: true, ...options.settings }),
  );
  return dependencies;
}
