import { purgeDeletedPages } from '@/lib/db/purgeDeletedPages';
import {
  deleteSettings,
  selectOptionalSettings,
  upsertSettings,
} from '@/lib/db/repositories/ledger/settings';
import { deleteLedgerRows } from '@/lib/db/repositories/ledger/tableRows';
import { createDefaultSettings } from '@/lib/domain/ledger/settings';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

/** Returns the app to a fresh install, except that it remembers a purchase or an attempt at one. */
export async function eraseAllData(dependencies: Dependencies): Promise<void> {
  const { database, clock, files, notifications } = dependencies;
  // These run first, so that after a failure the user is still in Settings and can try again.
  await files.deleteTemporaryFiles();
  await notifications.cancelAllNotifications();

  await commitChange(dependencies, async (connection) => {
    const settings = await selectOptionalSettings(connection);
    await deleteLedgerRows(connection);
    await deleteSettings(connection);
    if (settings?.premium || settings?.hasAttemptedPurchase) {
      const { currency, premium, hasAttemptedPurchase } = settings;
      const defaultSettings = createDefaultSettings(currency, clock.getToday());
      await upsertSettings(connection, { ...defaultSettings, premium, hasAttemptedPurchase });
    }
  });
  await database.runExclusive(purgeDeletedPages);
}
