import { readRules, readTransactionDates } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { createDueTransactions } from './createDueTransactions';
import {
  deleteRule,
  pauseRule,
  restoreOccurrence,
  resumeRule,
  skipOccurrence,
} from './ruleActions';

async function createLedgerWithRule({ archived = false } = {}) {
  const dependencies = await createTestLedger({ today: '2027-05-15' });
  const accountId = await seedAccount(dependencies, { archived });
  const ruleId = await seedRecurringRule(dependencies, { accountId, startDate: '2027-05-01' });
  await createDueTransactions(dependencies);
  return { dependencies, ruleId };
}

it('skips the paused dates on resuming', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule();
  await pauseRule(dependencies, ruleId);
  dependencies.clock.setToday('2027-08-01');

  await resumeRule(dependencies, ruleId);

  expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01', '2027-08-01']);
});

it('preserves the next date when resuming under a clock that was set back', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule();
  await pauseRule(dependencies, ruleId);
  dependencies.clock.setToday('2027-04-20');

  await resumeRule(dependencies, ruleId);

  expect(await readRules(dependencies)).toMatchObject([{ active: true, nextDate: '2027-06-01' }]);
});

it('does not resume the rule of an archived account', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule({ archived: true });
  await pauseRule(dependencies, ruleId);

  await resumeRule(dependencies, ruleId);

  expect(await readRules(dependencies)).toMatchObject([{ active: false }]);
});

it('skips one occurrence when the same skip is requested twice', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule();
  const occurrenceKey = { ruleId, date: '2027-06-01' };

  await Promise.all([
    skipOccurrence(dependencies, occurrenceKey),
    skipOccurrence(dependencies, occurrenceKey),
  ]);

  expect(await readRules(dependencies)).toMatchObject([{ nextDate: '2027-07-01' }]);
});

it('restores a skipped occurrence', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule();
  await skipOccurrence(dependencies, { ruleId, date: '2027-06-01' });

  await restoreOccurrence(dependencies, { ruleId, date: '2027-06-01' });

  expect(await readRules(dependencies)).toMatchObject([{ nextDate: '2027-06-01' }]);
});

it('does not restore a skipped occurrence after a later one was created', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule();
  await skipOccurrence(dependencies, { ruleId, date: '2027-06-01' });
  dependencies.clock.setToday('2027-07-01');
  await createDueTransactions(dependencies);

  await restoreOccurrence(dependencies, { ruleId, date: '2027-06-01' });

  expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01', '2027-07-01']);
});

it('preserves the transactions of a deleted rule', async () => {
  const { dependencies, ruleId } = await createLedgerWithRule();

  await deleteRule(dependencies, ruleId);

  expect(await readRules(dependencies)).toEqual([]);
  expect(await readTransactionDates(dependencies)).toEqual(['2027-05-01']);
});
