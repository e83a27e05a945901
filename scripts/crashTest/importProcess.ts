// The process that the crash test kills. It imports a statement and prints each phase.
import { hash } from 'node:crypto';
import { readFileSync, writeSync } from 'node:fs';
import { interceptStatements } from '@/test/database/faults';
import { openNodeConnection } from '@/test/database/nodeConnection';
import { confirmReview, reviewCsv } from '@/test/importCsv';
import { createTestDependencies } from '@/test/testDependencies';

export type Phase = 'reviewing' | 'writing' | 'committing' | 'committed' | 'closed';

function reportPhase(phase: Phase) {
  writeSync(process.stdout.fd, `${phase}\n`);
}

async function importStatement([databasePath, csvPath, accountId]: string[]) {
  const connection = openNodeConnection(databasePath);
  const dependencies = createTestDependencies({ connection });
  // Repeatable ids make every complete import produce the same rows.
  let idCount = 0;
  dependencies.crypto = { ...dependencies.crypto, createId: () => hash('md5', `${idCount++}`) };

  reportPhase('reviewing');
  const review = await reviewCsv(dependencies, accountId, readFileSync(csvPath));
  // With a smaller cache, uncommitted pages reach the write-ahead log, as they do in a 5 MB import.
  await connection.execAsync('PRAGMA cache_size = -4000');
  interceptStatements(connection, (sql) => {
    if (sql === 'COMMIT') reportPhase('committing');
  });
  reportPhase('writing');
  await confirmReview(dependencies, review);
  reportPhase('committed');
  connection.close();
  reportPhase('closed');
}

void importStatement(process.argv.slice(2));
