import type { Transaction } from '@/lib/domain/ledger/transaction';
import { readRules, readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedRecurringRule,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { deleteRule } from './ruleActions';
import {
  acceptSuggestion,
  dismissSuggestion,
  listSuggestions,
  restoreSuggestion,
} from './suggestions';

const MONTHLY_DATES = ['2027-03-08', '2027-04-08', '2027-05-08'];

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies);
});

async function seedPayments(fields: Partial<Transaction> = {}, dates = MONTHLY_DATES) {
  for (const date of dates) {
    await seedTransaction(dependencies, {
      accountId,
      date,
      payee: `FITCO DD ${date}`,
      amount: -35_00,
      ...fields,
    });
  }
}

async function seedSuggestion() {
  await seedPayments();
  const [suggestion] = await listSuggestions(dependencies);
  return suggestion;
}

describe('listSuggestions', () => {
  it('offers a regular payment from its next date, whatever its reference numbers', async () => {
    const categoryId = await seedCategory(dependencies);
    await seedPayments({ categoryId });

    expect(await listSuggestions(dependencies)).toMatchObject([
      {
        nextDate: '2027-06-08',
        template: { accountId, categoryId, amount: -35_00, frequency: 'monthly' },
      },
    ]);
  });

  it('names the rule without the changing reference', async () => {
    expect((await seedSuggestion()).template.payee).toBe('FITCO DD');
  });

  it('offers regular pay as income', async () => {
    await seedPayments({ kind: 'income', amount: 1900_00 }, [
      '2027-04-16',
      '2027-04-30',
      '2027-05-14',
    ]);

    expect(await listSuggestions(dependencies)).toMatchObject([
      { nextDate: '2027-05-28', template: { kind: 'income' } },
    ]);
  });

  it('offers a yearly payment', async () => {
    await seedPayments({}, ['2024-06-01', '2025-06-01', '2026-06-01']);

    expect(await listSuggestions(dependencies)).toMatchObject([{ nextDate: '2027-06-01' }]);
  });

  it('offers a transfer once, with both accounts', async () => {
    const transferAccountId = await seedAccount(dependencies);
    for (const date of MONTHLY_DATES)
      await seedTransfer(dependencies, { accountId, transferAccountId, date });

    expect(await listSuggestions(dependencies)).toMatchObject([
      { template: { kind: 'transfer', accountId, transferAccountId } },
    ]);
  });

  it('omits a payment that has stopped', async () => {
    await seedPayments();
    dependencies.clock.setToday('2027-06-25');

    expect(await listSuggestions(dependencies)).toEqual([]);
  });

  it('offers an imported payment whose next statement is not imported yet', async () => {
    await seedPayments({ source: 'import' });
    await seedTransaction(dependencies, {
      accountId,
      source: 'import',
      date: '2027-05-31',
      bankDate: '2027-05-31',
    });
    dependencies.clock.setToday('2027-06-25');

    expect(await listSuggestions(dependencies)).toMatchObject([{ nextDate: '2027-07-08' }]);
  });

  it('omits the payments of an archived account', async () => {
    await seedPayments({ accountId: await seedAccount(dependencies, { archived: true }) });

    expect(await listSuggestions(dependencies)).toEqual([]);
  });

  it('omits a payment that a rule continues under another name', async () => {
    await seedPayments();
    await seedRecurringRule(dependencies, {
      accountId,
      payee: 'Gym',
      amount: -35_00,
      startDate: '2027-06-06',
    });

    expect(await listSuggestions(dependencies)).toEqual([]);
  });

  it('offers a second subscription of the same price after the first is accepted', async () => {
    await acceptSuggestion(dependencies, await seedSuggestion());
    await seedPayments({ payee: 'Streamly' });

    expect(await listSuggestions(dependencies)).toMatchObject([{ payeeKey: 'streamly' }]);
  });

  it('does not offer a rule that the user deleted', async () => {
    await acceptSuggestion(dependencies, await seedSuggestion());
    const [rule] = await readRules(dependencies);

    await deleteRule(dependencies, rule.id);

    expect(await listSuggestions(dependencies)).toEqual([]);
  });
});

describe('acceptSuggestion', () => {
  it('links the history to the rule and adds no transaction', async () => {
    await acceptSuggestion(dependencies, await seedSuggestion());

    const [rule] = await readRules(dependencies);
    expect(await readTransactions(dependencies)).toMatchObject(
      MONTHLY_DATES.map((date) => ({ date, recurringRuleId: rule.id })),
    );
  });

  it('creates one rule after a double tap', async () => {
    const suggestion = await seedSuggestion();

    await Promise.all([
      acceptSuggestion(dependencies, suggestion),
      acceptSuggestion(dependencies, suggestion),
    ]);

    expect(await readRules(dependencies)).toHaveLength(1);
  });
});

describe('dismissSuggestion', () => {
  it('stays in effect after a further payment', async () => {
    await dismissSuggestion(dependencies, await seedSuggestion());
    await seedPayments({}, ['2027-06-08']);

    expect(await listSuggestions(dependencies)).toEqual([]);
  });

  it('is undone by restoreSuggestion', async () => {
    const suggestion = await seedSuggestion();
    await dismissSuggestion(dependencies, suggestion);

    await restoreSuggestion(dependencies, suggestion);

    expect(await listSuggestions(dependencies)).toEqual([suggestion]);
  });
});
