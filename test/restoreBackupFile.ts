import { decryptBackup, openBackup } from '@/lib/services/backup/openBackup';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import { shareBackup } from '@/lib/services/backup/shareBackup';
import type { TestDependencies } from './testDependencies';

// These call the services that the Back up and Restore screens call.

export async function createBackupFile(
  dependencies: TestDependencies,
  key: Uint8Array | null = null,
) {
  const outcome = await shareBackup(dependencies, key);
  const file = dependencies.files.sharedFiles.pop();
  if (!file) throw new Error(`shareBackup returned ${outcome}`);
  return file.bytes;
}

export async function openBackupFile(
  dependencies: TestDependencies,
  bytes: Uint8Array | string,
  key: Uint8Array | null = null,
) {
  dependencies.files.setNextFile('backup.tallyfern', bytes);
  const backup = await openBackup(dependencies);
  if (backup.status !== 'encrypted' || !key) return backup;
  return decryptBackup(dependencies, { payload: backup.payload, key });
}

/** Throws unless `bytes` is a valid backup. */
export async function readBackupContents(
  dependencies: TestDependencies,
  bytes: Uint8Array,
  key: Uint8Array | null = null,
) {
  const backup = await openBackupFile(dependencies, bytes, key);
  if (backup.status !== 'valid')
    throw new Error(`openBackupFile returned ${JSON.stringify(backup)}`);
  return backup.contents;
}

export async function restoreBackupFile(
  dependencies: TestDependencies,
  bytes: Uint8Array,
  key: Uint8Array | null = null,
) {
  return restoreBackup(dependencies, await readBackupContents(dependencies, bytes, key));
}
