import { z } from 'zod';
import type { CsvMapping } from '../csv/csvMapping';
import { nameSchema } from '../fieldSchemas';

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

/** Returns the first of "My bank", "My bank 2" and so on that no profile has. */
export function suggestProfileName(profiles: readonly BankProfile[]): string {
  const usedNames = new Set(profiles.map(({ name }) => name));
  let name = 'My bank';
  for (let number = 2; usedNames.has(name); number += 1) name = `My bank ${number}`;
  return name;
}
