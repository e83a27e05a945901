import {
  deleteBankProfileRow,
  selectBankProfiles,
  upsertBankProfile,
} from '@/lib/db/repositories/banks/bankProfiles';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';
import type { Dependencies } from '../dependencies';

export function listBankProfiles({ database }: Dependencies): Promise<BankProfile[]> {
  return database.runExclusive(selectBankProfiles);
}

/** Only a confirmed import creates a profile, and it enforces the free limit. */
export function updateBankProfile({ database }: Dependencies, profile: BankProfile): Promise<void> {
  return database.runTransaction(async (connection) => {
    const profiles = await selectBankProfiles(connection);
    if (profiles.every(({ id }) => id !== profile.id)) {
      throw new RangeError(`profile.id ${profile.id} does not exist`);
    }
    await upsertBankProfile(connection, profile);
  });
}

/** Preserves the profile's imports and their transactions. */
export function deleteBankProfile({ database }: Dependencies, profileId: string): Promise<void> {
  return database.runTransaction((connection) => deleteBankProfileRow(connection, profileId));
}
