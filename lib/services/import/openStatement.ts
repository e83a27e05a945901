import { selectBankProfiles } from '@/lib/db/repositories/banks/bankProfiles';
import { selectAccount, selectAccounts } from '@/lib/db/repositories/ledger/accounts';
import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import type { ImportDraft, StatementFile } from '@/lib/domain/banks/importDraft';
import { inferTargetAccount } from '@/lib/domain/banks/targetAccount';
import { MAX_CSV_BYTE_COUNT, type CsvFile, type CsvFileError } from '@/lib/domain/csv/csvFile';
import { detectMapping } from '@/lib/domain/csv/detection/detectMapping';
import { fitsMapping } from '@/lib/domain/csv/fitsMapping';
import { parseCsvFile } from '@/lib/domain/csv/parsing/parseCsvFile';
import type { Account } from '@/lib/domain/ledger/account';
import type { Dependencies } from '../dependencies';
import { createScheduler, type Scheduler, type TaskControl } from '../tasks/scheduler';

type OpenResult =
  { status: 'opened'; draft: ImportDraft } | { status: 'rejected'; error: CsvFileError };

async function detectMappingForAccount(
  { database, clock, getLocale }: Dependencies,
  scheduler: Scheduler,
  file: CsvFile,
  accountId: string,
) {
  const hints = await database.runExclusive(async (connection) => ({
    languageTag: getLocale().languageTag,
    currencyCode: (await selectSettings(connection)).currency,
    accountType: (await selectAccount(connection, accountId)).type,
    today: clock.getToday(),
  }));
  return scheduler.runTask(detectMapping(file, hints), 1);
}

async function loadActiveAccounts({ database }: Dependencies): Promise<Account[]> {
  const accounts = (await database.runExclusive(selectAccounts)).filter(
    ({ archived }) => !archived,
  );
  if (accounts.length === 0)
    throw new Error('accounts must have a row with archived = 0 before an import');
  return accounts;
}

/** Parses a file. Its mapping comes from a saved profile that fits it, or else from detection. */
export async function openStatement(
  dependencies: Dependencies,
  { fileName, bytes, accountId: requestedAccountId }: StatementFile & { accountId?: string },
  control: TaskControl = {},
): Promise<OpenResult> {
  const { database } = dependencies;
  const scheduler = createScheduler(control);
  const profiles = await database.runExclusive(selectBankProfiles);
  const fittingProfiles = profiles.filter(({ mapping }) => fitsMapping(bytes, mapping));
  const profile =
    fittingProfiles.find(({ accountId }) => accountId === requestedAccountId) ??
    fittingProfiles.at(0);

  const encoding = profile?.mapping.encoding ?? 'utf-8';
  const parseResult = await scheduler.runTask(parseCsvFile(bytes, encoding), profile ? 1 : 0.6);
  if ('error' in parseResult) return { status: 'rejected', error: parseResult.error };

  const { file } = parseResult;
  const accounts = await loadActiveAccounts(dependencies);
  const findAccount = (accountId?: string | null) => accounts.find(({ id }) => id === accountId);
  const knownAccount = findAccount(requestedAccountId) ?? findAccount(profile?.accountId);
  // An inferred account is not a hint, because a credit account would suppress the sign question.
  const hintAccount = knownAccount ?? accounts[0];
  const { mapping, ambiguities } = profile
    ? { mapping: profile.mapping, ambiguities: [] }
    : await detectMappingForAccount(dependencies, scheduler, file, hintAccount.id);
  const isCardFile = mapping.signRule === 'positiveIsOutflow';
  const { id: accountId } = knownAccount ?? inferTargetAccount(accounts, profiles, { isCardFile });
  const draft: ImportDraft = {
    fileName,
    bytes,
    file,
    accountId,
    mapping,
    fixedFields: profile?.mapping ?? {},
    ambiguities,
    profileId: profile?.id ?? null,
    newProfileName: null,
  };
  return { status: 'opened', draft };
}

/** Opens the file at `uri`, or without one the file that the user picks. */
export async function pickStatement(
  dependencies: Dependencies,
  { uri, accountId }: { uri?: string; accountId?: string },
  control: TaskControl = {},
): Promise<OpenResult | { status: 'cancelled' }> {
  const { files } = dependencies;
  const readResult = await (uri === undefined
    ? files.pickFile(MAX_CSV_BYTE_COUNT)
    : files.readIncomingFile(uri, MAX_CSV_BYTE_COUNT));
  if (readResult.status === 'cancelled') return readResult;
  if (readResult.status === 'tooLarge') return { status: 'rejected', error: 'fileTooLarge' };
  return openStatement(dependencies, { ...readResult, accountId }, control);
}

/** Detects the mapping again after a change of encoding or account, and preserves `fixedFields`. */
export async function redetectMapping(
  dependencies: Dependencies,
  draft: ImportDraft,
  control: TaskControl = {},
): Promise<OpenResult> {
  const scheduler = createScheduler(control);
  const parseResult = await scheduler.runTask(
    parseCsvFile(draft.bytes, draft.mapping.encoding),
    0.6,
  );
  if ('error' in parseResult) return { status: 'rejected', error: parseResult.error };

  const { file } = parseResult;
  const detection = await detectMappingForAccount(dependencies, scheduler, file, draft.accountId);
  // The layout belongs to the decoded text, so a profile's earlier layout does not carry over.
  const { hasHeader, headerNames, columnCount } = detection.mapping;
  const mapping = {
    ...detection.mapping,
    ...draft.fixedFields,
    hasHeader,
    headerNames,
    columnCount,
  };
  return {
    status: 'opened',
    draft: { ...draft, file, mapping, ambiguities: detection.ambiguities },
  };
}
