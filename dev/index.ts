import { createDatabase } from '@/lib/db/database';
import { deviceClock } from '@/lib/platform/deviceClock';
import { deviceCrypto } from '@/lib/platform/deviceCrypto';
import { getDeviceLocale } from '@/lib/platform/deviceLocale';
import { openSqliteConnection } from '@/lib/platform/sqliteConnection';
import type { Dependencies } from '@/lib/services/dependencies';
import { registerApp } from '@/registerApp';
import { browserFiles } from './browser/browserFiles';
import { createFakeBilling } from './fakeBilling';
import { createFakeNotifications } from './fakeNotifications';
import { loadCanvasKit } from './loadCanvasKit';
import { isSampleName, loadSample } from './sample/loadSample';

async function createDevDependencies(): Promise<Dependencies> {
  const parameters = new URLSearchParams(location.search);
  await loadCanvasKit();
  const dependencies: Dependencies = {
    database: createDatabase(openSqliteConnection),
    clock: { ...deviceClock, getToday: () => parameters.get('today') ?? deviceClock.getToday() },
    crypto: deviceCrypto,
    files: browserFiles,
    notifications: createFakeNotifications(),
    billing: createFakeBilling(),
    deviceAuthentication: {
      isAvailable: async () => true,
      authenticateUser: async () => 'success',
    },
    getLocale: () => ({ ...getDeviceLocale(), firstWeekday: 0 }),
  };
  const sampleName = parameters.get('sample');
  if (isSampleName(sampleName))
    await loadSample(dependencies, sampleName, {
      currency: parameters.get('currency'),
      method: parameters.get('method'),
    });
  return dependencies;
}

registerApp(createDevDependencies);
