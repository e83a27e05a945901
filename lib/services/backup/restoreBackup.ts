import { selectRecurringRules } from '@/lib/db/repositories/ledger/recurringRules';
import { selectOptionalSettings, upsertSettings } from '@/lib/db/repositories/ledger/settings';
import { createDefaultSettings } from '@/lib/domain/ledger/settings';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';
import { insertDueOccurrences } from '../recurring/createDueTransactions';
import type { TaskControl } from '../tasks/scheduler';
import { replaceLedger } from './replaceLedger';

/**
 * Replaces the ledger with the `contents` of a valid backup, and preserves the device's settings.
 * Creates the occurrences that have come due since the backup, and returns their count.
 */
export function restoreBackup(
  dependencies: Dependencies,
  contents: Uint8Array,
  control: TaskControl = {},
): Promise<number> {
  return commitChange(dependencies, async (connection) => {
    const { settings, createdDate } = await replaceLedger(connection, contents, control);
    await upsertSettings(connection, {
      ...createDefaultSettings(settings.currency, dependencies.clock.getToday()),
      ...(await selectOptionalSettings(connection)),
      ...settings,
      onboarded: true,
      lastBackupDate: createdDate,
    });
    return insertDueOccurrences(connection, dependencies, await selectRecurringRules(connection));
  });
}
