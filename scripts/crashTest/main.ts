// Kills a large import at many points, and fails unless the file holds all of the import or none.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays } from '@/lib/domain/dates/dates';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import { readAllTables } from '@/test/database/fullLedger';
import { openNodeConnection } from '@/test/database/nodeConnection';
import { seedAccount, seedRecurringRule } from '@/test/database/seeds';
import { buildCsv } from '@/test/importCsv';
import { createTestDependencies, createTestLedger } from '@/test/testDependencies';
import type { Phase } from './importProcess';
import { runImport, type KillPoint } from './runImport';

const ROW_COUNT = 25_000;
const KILL_COUNTS: Partial<Record<Phase, number>> = {
  reviewing: 2,
  writing: 24,
  committing: 22,
  committed: 2,
};

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'tallyfern-crash-'));
const initialPath = path.join(workingDirectory, 'initial.db');
const databasePath = path.join(workingDirectory, 'ledger.db');
const csvPath = path.join(workingDirectory, 'statement.csv');

/** Besides adding rows, the statement matches a stored row and advances a rule. */
async function writeInputFiles() {
  const connection = openNodeConnection(initialPath);
  const dependencies = await createTestLedger({ connection });
  const accountId = await seedAccount(dependencies);
  await seedRecurringRule(dependencies, { accountId, startDate: '2027-04-16' });
  await createDueTransactions(dependencies);
  connection.close();

  const lines = Array.from(
    { length: ROW_COUNT },
    (_, index) =>
      `${addDays('2018-01-01', Math.floor(index / 20))},MEGAMART #${index},-${1 + (index % 90)}.50`,
  );
  const rentLines = ['2027-04-17,OAK PROPERTY,-1450.00', '2027-05-14,OAK PROPERTY,-1450.00'];
  writeFileSync(csvPath, buildCsv(lines.join('\n'), ...rentLines));
  return accountId;
}

/** Opens the file as the app does after a crash, checks it, and returns a digest of every row. */
async function readVerifiedDigest(filePath: string) {
  const connection = openNodeConnection(filePath);
  const tables = await readAllTables(createTestDependencies({ connection }));
  assert.deepEqual(await connection.getAllAsync('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ]);
  assert.deepEqual(await connection.getAllAsync('PRAGMA foreign_key_check'), []);
  connection.close();
  return hash('sha256', JSON.stringify(tables));
}

function importIntoCopy(accountId: string, killPoint?: KillPoint) {
  copyFileSync(initialPath, databasePath);
  return runImport([databasePath, csvPath, accountId], killPoint);
}

/** Returns the phase in which the process was killed. Retries sooner when it finished first. */
async function killImport(accountId: string, killPoint: KillPoint): Promise<Phase> {
  const phases = await importIntoCopy(accountId, killPoint);
  const { phase } = phases[phases.length - 1];
  if (phase !== 'closed') return phase;
  return killImport(accountId, { ...killPoint, delayMs: killPoint.delayMs * 0.7 });
}

/** Spreads each phase's kills evenly over the time that it took in a complete import. */
async function measureKillPoints(accountId: string): Promise<KillPoint[]> {
  const phases = await importIntoCopy(accountId);
  return phases.slice(0, -1).flatMap(({ phase, startTime }, phaseIndex) => {
    const length = KILL_COUNTS[phase] ?? 0;
    const durationMs = phases[phaseIndex + 1].startTime - startTime;
    return Array.from({ length }, (_, index) => ({
      phase,
      delayMs: (durationMs * index) / length,
    }));
  });
}

async function runCrashTest() {
  const accountId = await writeInputFiles();
  const killPoints = await measureKillPoints(accountId);
  const outcomesByDigest = new Map([
    [await readVerifiedDigest(initialPath), 'none'],
    [await readVerifiedDigest(databasePath), 'all'],
  ]);

  const counts: Record<string, number> = {};
  for (const [index, killPoint] of killPoints.entries()) {
    const phase = await killImport(accountId, killPoint);
    const logSize = statSync(`${databasePath}-wal`, { throwIfNoEntry: false })?.size ?? 0;
    const outcome = outcomesByDigest.get(await readVerifiedDigest(databasePath));
    assert(outcome, `a kill in phase "${phase}" left part of the import`);
    if (phase !== 'committing')
      assert.equal(outcome, phase === 'reviewing' || phase === 'writing' ? 'none' : 'all');

    const description = `${phase}: ${outcome} of the import`;
    counts[description] = (counts[description] ?? 0) + 1;
    console.log(`${index + 1}/${killPoints.length} ${description}, ${logSize} bytes in the log`);
  }
  console.table(counts);
}

void runCrashTest().finally(() => rmSync(workingDirectory, { recursive: true }));
