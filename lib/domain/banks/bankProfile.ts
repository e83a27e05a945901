import { z } from 'zod';
import type { CsvMapping } from '../csv/csvMapping';
import { MAX_NAME_LENGTH, nameSchema } from '../fieldSchemas';

const FREE_PROFILE_LIMIT = 1;

export type BankProfile = {
  id: string;
  name: string;
  /** The account that review preselects. Null once that account is deleted. */
  accountId: string | null;
  mapping: CsvMapping;
};

export const bankProfileSchema = z.object({
  id: z.string(),
  name: nameSchema,
  accountId: z.string().nullable(),
  mapping: z.custom<CsvMapping>(),
});

export function canAddProfile(profileCount: number, isPremium: boolean): boolean {
  return isPremium || profileCount < FREE_PROFILE_LIMIT;
}

/** Returns `accountName`, with the lowest number from 2 that makes it unique among `profiles`. */
export function suggestProfileName(profiles: readonly BankProfile[], accountName: string): string {
  const usedNames = new Set(profiles.map(({ name }) => name));
  let name = accountName;
  for (let number = 2; usedNames.has(name); number += 1) {
    const suffix = ` ${number}`;
    name = accountName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
