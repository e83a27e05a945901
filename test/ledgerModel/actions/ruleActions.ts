import { toClassification } from '@/lib/domain/ledger/categoryChoice';
import { FREQUENCIES } from '@/lib/domain/ledger/recurringRule';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import {
  deleteRule,
  pauseRule,
  resumeRule,
  skipOccurrence,
} from '@/lib/services/recurring/ruleActions';
import { saveRule } from '@/lib/services/recurring/saveRule';
import { shiftDate } from '../calendar';
import { getAccount, type Model, type ModelRule } from '../model';
import { addDueOccurrences, getRuleDate, usesAccount } from '../modelRules';
import type { Action } from '../simulation';
import { pickChoice, pickTransferAccountId } from './entryActions';

function toTemplate({ id, choice, nextIndex, isActive, ...fields }: ModelRule) {
  return { ...fields, ...toClassification(choice) };
}

function usesArchivedAccount(model: Model, rule: ModelRule) {
  return model.accounts.some(({ id, isArchived }) => isArchived && usesAccount(rule, id));
}

function skipPastOccurrences(rule: ModelRule, today: string) {
  while (getRuleDate(rule, rule.nextIndex) < today) rule.nextIndex += 1;
}

export const RULE_ACTIONS: Record<string, Action> = {
  async addRule({ dependencies, model, actionCount }, random) {
    const account = random.pickItem(model.accounts);
    const choice = pickChoice(model, random);
    const startDate = random.pickDate();
    const rule: ModelRule = {
      id: '',
      accountId: account.id,
      transferAccountId:
        choice === 'transfer' ? (pickTransferAccountId(model, random, account.id) ?? null) : null,
      choice,
      amount: random.pickAmount(),
      payee: random.pickPayee(),
      memo: `rule ${actionCount}`,
      frequency: random.pickItem(FREQUENCIES),
      startDate,
      endDate: random.pickItem([null, null, shiftDate(startDate, 7 * random.pickInteger(0, 8))]),
      nextIndex: 0,
      isActive: true,
    };
    rule.id = (await saveRule(dependencies, { template: toTemplate(rule) })).ruleId;
    rule.isActive = !usesArchivedAccount(model, rule);
    if (choice === 'uncategorized' && rule.amount > 0 && account.type !== 'credit')
      rule.choice = 'income';
    model.rules.push(rule);
    for (const row of addDueOccurrences(model, dependencies.clock.getToday())) {
      const { openingDate, openingBalance } = getAccount(model, row.accountId);
      row.isIncluded = row.date < openingDate && openingBalance !== 0;
    }
  },

  async editRuleAmount({ dependencies, model }, { pickItem, pickAmount }) {
    if (model.rules.length === 0) return;
    const rule = pickItem(model.rules);
    rule.amount = Math.sign(rule.amount) * Math.abs(pickAmount());
    await saveRule(dependencies, { ruleId: rule.id, template: toTemplate(rule) });
    skipPastOccurrences(rule, dependencies.clock.getToday());
  },

  async toggleRulePaused({ dependencies, model }, { pickItem }) {
    if (model.rules.length === 0) return;
    const rule = pickItem(model.rules);
    await (rule.isActive ? pauseRule : resumeRule)(dependencies, rule.id);
    rule.isActive = !rule.isActive && !usesArchivedAccount(model, rule);
    if (rule.isActive) skipPastOccurrences(rule, dependencies.clock.getToday());
    addDueOccurrences(model, dependencies.clock.getToday());
  },

  async skipOccurrence({ dependencies, model }, { pickItem }) {
    if (model.rules.length === 0) return;
    const rule = pickItem(model.rules);
    await skipOccurrence(dependencies, {
      ruleId: rule.id,
      date: getRuleDate(rule, rule.nextIndex),
    });
    rule.nextIndex += 1;
  },

  async deleteRule({ dependencies, model }, { pickItem }) {
    if (model.rules.length === 0) return;
    const { id } = pickItem(model.rules);
    await deleteRule(dependencies, id);
    model.rules = model.rules.filter((rule) => rule.id !== id);
  },

  /** Sometimes moves the date back, as a flight to the west does. */
  async advanceClock({ dependencies, model }, { pickInteger }) {
    const today = shiftDate(dependencies.clock.getToday(), pickInteger(-1, 12));
    dependencies.clock.setToday(today);
    await createDueTransactions(dependencies);
    addDueOccurrences(model, today);
  },
};
