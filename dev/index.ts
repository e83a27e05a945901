import { isValidDate } from '@/lib/domain/dates/dates';
import { createDeviceDependencies } from '@/lib/platform/deviceDependencies';
import { openSqliteConnection } from '@/lib/platform/sqliteConnection';
import type { Dependencies } from '@/lib/services/dependencies';
import { registerApp } from '@/registerApp';
import { createBrowserStandIns } from './browser/browserStandIns';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { consumeUrlOptions } from './browser/urlOptions';
import { injectDatabaseFault } from './databaseFaults';
import { consumeDevMenuOptions, registerDevMenu } from './devMenu';
import type { DevOptions } from './devOptions';
import { createFakeBilling, FAKE_BILLING_RESULTS } from './fakeBilling';
import { resetDatabase } from './resetDatabase';
import { loadSample } from './sample/loadSample';
import { buildSampleStatement } from './sample/sampleStatement';

async function applyDevOptions(
  baseDependencies: Dependencies,
  options: DevOptions,
): Promise<Dependencies> {
  const billing = createFakeBilling(
    FAKE_BILLING_RESULTS.find((result) => result === options.billing),
  );
  const dependencies = { ...baseDependencies, billing };

  const { today = '' } = options;
  if (isValidDate(today)) dependencies.clock = { ...dependencies.clock, getToday: () => today };
  if (options.statement === 'sample') {
    const { clock, crypto, files } = dependencies;
    dependencies.files = {
      ...files,
      pickFile: async () => buildSampleStatement(clock.getToday(), crypto.createId),
    };
  }

  if (options.reset !== undefined) await resetDatabase(await openSqliteConnection());
  await loadSample(dependencies, options);
  dependencies.database = injectDatabaseFault(dependencies.database, options.database);
  return dependencies;
}

async function createBrowserDependencies(): Promise<Dependencies> {
  const options = consumeUrlOptions();
  await loadCanvasKit();
  return applyDevOptions(
    { ...createDeviceDependencies(), ...createBrowserStandIns(options) },
    options,
  );
}

async function createPhoneDependencies(): Promise<Dependencies> {
  const options = await consumeDevMenuOptions();
  const dependencies = await applyDevOptions(createDeviceDependencies(), options);
  registerDevMenu(options, dependencies.clock.getToday()).catch(console.warn);
  return dependencies;
}

registerApp(process.env.EXPO_OS === 'web' ? createBrowserDependencies : createPhoneDependencies);
