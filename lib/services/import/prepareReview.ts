import { selectBankProfiles } from '@/lib/db/repositories/banks/bankProfiles';
import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import { suggestProfileName, type BankProfile } from '@/lib/domain/banks/bankProfile';
import type { ImportDraft } from '@/lib/domain/banks/importDraft';
import type { CsvRow, SkippedRow } from '@/lib/domain/csv/csvRow';
import { readRows } from '@/lib/domain/csv/reading/readRows';
import { nameSchema } from '@/lib/domain/fieldSchemas';
import { listBankBalances } from '@/lib/domain/import/bankBalances';
import { createBankRowBuilder, type BankRow } from '@/lib/domain/import/bankRow';
import { getDefaultInclusion } from '@/lib/domain/import/openingBalance';
import type { ImportReview, Statement } from '@/lib/domain/import/review';
import { inferOpeningInclusion } from '@/lib/domain/import/reviewSummary';
import { getDateRange, orderChronologically } from '@/lib/domain/import/rowChronology';
import { getMinorUnitDigits } from '@/lib/domain/money/currencies';
import type { Dependencies } from '../dependencies';
import { createScheduler, type Scheduler, type TaskControl } from '../tasks/scheduler';
import { compareWithLedger } from './compareWithLedger';

type PrepareResult =
  | { status: 'ready'; review: ImportReview }
  | { status: 'noTransactions'; skippedRows: readonly SkippedRow[] };

async function fingerprintRows(
  { crypto }: Dependencies,
  scheduler: Scheduler,
  rows: readonly CsvRow[],
  { accountId, currency }: Pick<Statement, 'accountId' | 'currency'>,
): Promise<BankRow[]> {
  const { buildFingerprintText, buildBankRow } = createBankRowBuilder(
    accountId,
    getMinorUnitDigits(currency),
  );
  const bankRows: BankRow[] = [];
  async function appendChunk(chunk: CsvRow[]) {
    const fingerprints = await crypto.hashTexts(chunk.map(buildFingerprintText));
    chunk.forEach((row, index) => bankRows.push(buildBankRow(row, fingerprints[index])));
  }
  await scheduler.forEachChunk(rows, appendChunk, 0.9);
  return bankRows;
}

/** An existing profile retains its name and its default account. */
async function buildProfile(
  { database, crypto }: Dependencies,
  draft: ImportDraft,
  accountName: string,
): Promise<BankProfile> {
  const profiles = await database.runExclusive(selectBankProfiles);
  const existingProfile = profiles.find(({ id }) => id === draft.profileId);
  const newName = draft.newProfileName ?? suggestProfileName(profiles, accountName);
  return {
    id: existingProfile?.id ?? crypto.createId(),
    name: existingProfile?.name ?? nameSchema.parse(newName),
    accountId: existingProfile?.accountId ?? draft.accountId,
    mapping: draft.mapping,
  };
}

/** Reads the draft's rows and compares them with its account. Writes nothing. */
export async function prepareReview(
  dependencies: Dependencies,
  draft: ImportDraft,
  control: TaskControl = {},
): Promise<PrepareResult> {
  const { database, clock, crypto } = dependencies;
  const { fileName, file, mapping, accountId } = draft;
  const scheduler = createScheduler(control);
  const { currency } = await database.runExclusive(selectSettings);
  const { rows, skippedRows } = await scheduler.runTask(readRows(file, mapping, currency), 0.4);
  if (rows.length === 0) return { status: 'noTransactions', skippedRows };

  const orderedRows = await scheduler.runTask(orderChronologically(rows));
  const statement: Statement = {
    fileName,
    accountId,
    currency,
    dateRange: getDateRange(orderedRows),
    bankRows: await fingerprintRows(dependencies, scheduler, orderedRows, { accountId, currency }),
    bankBalances: await scheduler.runTask(listBankBalances(orderedRows)),
    skippedRows,
  };
  const comparison = await database.runExclusive((connection) =>
    compareWithLedger(connection, scheduler, statement, clock.getToday()),
  );
  const review: ImportReview = {
    ...comparison,
    statement,
    batchId: crypto.createId(),
    profile: await buildProfile(dependencies, draft, comparison.account.name),
    openingInclusion: getDefaultInclusion(comparison.account, comparison.today),
    newOpeningBalance: null,
  };
  await scheduler.pauseIfDue();
  return {
    status: 'ready',
    review: { ...review, openingInclusion: inferOpeningInclusion(review) },
  };
}
