import type { RuleTemplate } from '@/lib/domain/recurring/ruleDraft';
import {
  readBalance,
  readRules,
  readTransactionDates,
  readTransactions,
} from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { deleteCategory } from '../categories/deleteCategory';
import { getRuleEditorData } from './getRuleEditorData';
import { saveRule } from './saveRule';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-04-15' });
  accountId = await seedAccount(dependencies, {
    openingBalance: 2400_00,
    openingDate: '2027-04-15',
  });
});

function buildTemplate(fields: Partial<RuleTemplate> = {}): RuleTemplate {
  return {
    accountId,
    kind: 'standard',
    categoryId: null,
    transferAccountId: null,
    payee: 'Rent',
    memo: '',
    amount: -1450_00,
    frequency: 'monthly',
    startDate: '2027-01-01',
    endDate: null,
    ...fields,
  };
}

describe('a new rule', () => {
  it('includes rows before the opening date in the opening balance', async () => {
    await saveRule(dependencies, { template: buildTemplate() });

    expect(await readTransactions(dependencies)).toHaveLength(4);
    expect(await readBalance(dependencies, accountId)).toBe(2400_00);
  });

  it('moves the balance when the user marks them as not included', async () => {
    const openingBalanceAnswers = { [`${accountId}:beforeOpeningDate`]: false };

    await saveRule(dependencies, { template: buildTemplate(), openingBalanceAnswers });

    expect(await readBalance(dependencies, accountId)).toBe(2400_00 - 4 * 1450_00);
  });

  it('counts a row on the opening date', async () => {
    await saveRule(dependencies, { template: buildTemplate({ startDate: '2027-03-15' }) });

    expect(await readBalance(dependencies, accountId)).toBe(950_00);
  });

  it('includes a row on the opening date when the user selects that', async () => {
    const openingBalanceAnswers = { [`${accountId}:onOpeningDate`]: true };

    await saveRule(dependencies, {
      template: buildTemplate({ startDate: '2027-04-15' }),
      openingBalanceAnswers,
    });

    expect(await readBalance(dependencies, accountId)).toBe(2400_00);
  });

  it('counts past transfers only in the account that opened at zero', async () => {
    const transferAccountId = await seedAccount(dependencies, { openingDate: '2027-04-15' });

    await saveRule(dependencies, {
      template: buildTemplate({ kind: 'transfer', transferAccountId, amount: -100_00 }),
    });

    expect(await readBalance(dependencies, accountId)).toBe(2400_00);
    expect(await readBalance(dependencies, transferAccountId)).toBe(400_00);
  });

  it.each([
    ['checking', 'income'],
    ['credit', 'standard'],
  ] as const)('saves an uncategorized inflow to a %s account as %s', async (type, kind) => {
    const template = buildTemplate({
      accountId: await seedAccount(dependencies, { type }),
      amount: 50_00,
    });

    await saveRule(dependencies, { template });

    expect(await readRules(dependencies)).toMatchObject([{ kind }]);
  });
});

describe('an edited rule', () => {
  it('leaves recorded and overdue occurrences at the earlier amount', async () => {
    const template = buildTemplate({ startDate: '2027-04-01' });
    const { ruleId } = await saveRule(dependencies, { template });
    dependencies.clock.setToday('2027-05-02');

    await saveRule(dependencies, { ruleId, template: { ...template, amount: -1500_00 } });

    expect(await readTransactions(dependencies)).toMatchObject([
      { amount: -1450_00 },
      { amount: -1450_00 },
    ]);
    expect(await readRules(dependencies)).toMatchObject([
      { amount: -1500_00, nextDate: '2027-06-01' },
    ]);
  });

  it('does not turn a refund whose category was deleted into income', async () => {
    const template = buildTemplate({ amount: 90_00, startDate: '2027-05-01' });
    const categoryId = await seedCategory(dependencies);
    const { ruleId } = await saveRule(dependencies, { template: { ...template, categoryId } });
    await deleteCategory(dependencies, categoryId);

    await saveRule(dependencies, { ruleId, template: { ...template, amount: 95_00 } });

    expect(await readRules(dependencies)).toMatchObject([{ kind: 'standard' }]);
  });

  it('does not create today’s occurrence again under another frequency', async () => {
    const template = buildTemplate({ startDate: '2027-04-15' });
    const { ruleId } = await saveRule(dependencies, { template });

    await saveRule(dependencies, { ruleId, template: { ...template, frequency: 'weekly' } });

    expect(await readTransactionDates(dependencies)).toEqual(['2027-04-15']);
  });
});

describe('a rule from a transaction', () => {
  async function saveDraft(transactionId: string) {
    const template = (await getRuleEditorData(dependencies, { transactionId }))?.draft.template;
    if (!template) throw new Error(`transactionId ${transactionId} has no draft`);
    return saveRule(dependencies, { transactionId, template });
  }

  it('links the transaction instead of duplicating it', async () => {
    const id = await seedTransaction(dependencies, { accountId });

    const { ruleId } = await saveDraft(id);

    expect(await readTransactions(dependencies)).toMatchObject([{ id, recurringRuleId: ruleId }]);
  });

  it('continues an old transaction from today', async () => {
    await saveDraft(await seedTransaction(dependencies, { accountId, date: '2027-01-31' }));

    expect(await readTransactionDates(dependencies)).toEqual(['2027-01-31']);
    expect(await readRules(dependencies)).toMatchObject([{ nextDate: '2027-04-30' }]);
  });

  it('starts after a future-dated transaction', async () => {
    await saveDraft(await seedTransaction(dependencies, { accountId, date: '2027-06-01' }));

    expect(await readRules(dependencies)).toMatchObject([{ nextDate: '2027-07-01' }]);
  });

  it('continues the series that the transaction belongs to', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId, date: '2027-04-01' });
    await seedTransaction(dependencies, { accountId, date: '2027-04-08' });
    await seedTransaction(dependencies, { accountId, date: '2027-04-15' });

    await saveDraft(transactionId);

    expect(await readRules(dependencies)).toMatchObject([
      { frequency: 'weekly', nextDate: '2027-04-22' },
    ]);
  });

  it('links both sides of a transfer', async () => {
    const transferAccountId = await seedAccount(dependencies);
    const [, inflowId] = await seedTransfer(dependencies, { accountId, transferAccountId });

    const { ruleId: recurringRuleId } = await saveDraft(inflowId);

    expect(await readTransactions(dependencies)).toMatchObject([
      { recurringRuleId },
      { recurringRuleId },
    ]);
  });

  it('takes the category of a split’s largest part', async () => {
    const categoryId = await seedCategory(dependencies);
    const parts = [
      { categoryId: null, amount: -40_00 },
      { categoryId, amount: -140_00 },
    ];

    await saveDraft(await seedSplit(dependencies, { accountId, parts }));

    expect(await readRules(dependencies)).toMatchObject([{ categoryId, amount: -180_00 }]);
  });

  it('is paused when the transaction’s account is archived', async () => {
    const archivedAccountId = await seedAccount(dependencies, { archived: true });

    await saveDraft(await seedTransaction(dependencies, { accountId: archivedAccountId }));

    expect(await readRules(dependencies)).toMatchObject([{ active: false }]);
  });

  it('edits the existing rule of a transaction that has one', async () => {
    const transactionId = await seedTransaction(dependencies, { accountId });
    await saveDraft(transactionId);

    await saveDraft(transactionId);

    expect(await readRules(dependencies)).toHaveLength(1);
  });
});
