import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { File, Paths } from 'expo-file-system';
import { addDays, addMonths, type IsoDate } from '@/lib/domain/dates/dates';
import { omitCommands, type DevOptions } from './devOptions';
import { FAKE_BILLING_RESULTS } from './fakeBilling';

function getOptionsFile(): File {
  return new File(Paths.document, 'dev-options.json');
}

/** Returns the options that the dev menu saved before it reloaded the app. */
export async function consumeDevMenuOptions(): Promise<DevOptions> {
  const file = getOptionsFile();
  const options: DevOptions = file.exists ? JSON.parse(await file.text()) : {};
  await file.write(JSON.stringify(omitCommands(options)));
  return options;
}

export function registerDevMenu(options: DevOptions, today: IsoDate): Promise<void> {
  const changesByLabel: Record<string, DevOptions> = {
    'Replace data with the sample household': { reset: 'true', sample: 'household' },
    'Reset to a fresh install': { reset: 'true' },
    'File picker: sample statement': { statement: 'sample' },
    'File picker: real files': { statement: '' },
    'Today: one day later': { today: addDays(today, 1) },
    'Today: one day earlier': { today: addDays(today, -1) },
    'Today: one month later': { today: addMonths(today, 1) },
    'Today: device date': { today: '' },
    ...Object.fromEntries(
      FAKE_BILLING_RESULTS.map((billing) => [`Billing: ${billing}`, { billing }]),
    ),
  };

  async function reloadWithOptions(changes: DevOptions) {
    await getOptionsFile().write(JSON.stringify({ ...omitCommands(options), ...changes }));
    await reloadAppAsync();
  }

  return registerDevMenuItems(
    Object.entries(changesByLabel).map(([name, changes]) => ({
      name,
      callback: () => void reloadWithOptions(changes),
      shouldCollapse: true,
    })),
  );
}
