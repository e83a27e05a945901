import { createDatabase } from '@/lib/db/database';
import type { Dependencies } from '@/lib/services/dependencies';
import { storeBillingModule } from '@/modules/store-billing';
import { deviceAuthentication } from './deviceAuthentication';
import { deviceClock } from './deviceClock';
import { deviceCrypto } from './deviceCrypto';
import { deviceFiles } from './deviceFiles';
import { getDeviceLocale } from './deviceLocale';
import { createDeviceNotifications } from './deviceNotifications';
import { openSqliteConnection } from './sqliteConnection';
import { createStoreBilling } from './storeBilling';

export function createDeviceDependencies(): Dependencies {
  return {
    database: createDatabase(openSqliteConnection),
    clock: deviceClock,
    crypto: deviceCrypto,
    files: deviceFiles,
    notifications: createDeviceNotifications(),
    billing: createStoreBilling(storeBillingModule),
    deviceAuthentication,
    getLocale: getDeviceLocale,
  };
}
