import { updateSettings } from '@/lib/db/repositories/ledger/settings';
import type { Settings } from '@/lib/domain/ledger/settings';
import type { Dependencies } from '../dependencies';

/** For fields that do not affect alerts. The others are written through `commitChange`. */
export function saveSettings(
  { database }: Dependencies,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction((connection) => updateSettings(connection, changes));
}
