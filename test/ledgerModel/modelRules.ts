import { getLastDay, shiftDate, toMonth } from './calendar';
import { addOtherSide, type Model, type ModelRow, type ModelRule } from './model';

export function getRuleDate({ frequency, startDate }: ModelRule, index: number) {
  if (frequency === 'weekly') return shiftDate(startDate, 7 * index);
  if (frequency === 'biweekly') return shiftDate(startDate, 14 * index);
  const lastDay = getLastDay(startDate, frequency === 'monthly' ? index : 12 * index);
  const sameDay = toMonth(lastDay) + startDate.slice(7);
  return sameDay < lastDay ? sameDay : lastDay;
}

export function isDue(rule: ModelRule, today: string) {
  const date = getRuleDate(rule, rule.nextIndex);
  return rule.isActive && date <= today && (rule.endDate === null || date <= rule.endDate);
}

export function usesAccount(rule: ModelRule, accountId: string) {
  return rule.accountId === accountId || rule.transferAccountId === accountId;
}

/** Advances `rule` by one occurrence, and returns its row in each account. */
export function addOccurrence(model: Model, rule: ModelRule): ModelRow[] {
  const { id: ruleId, accountId, transferAccountId, payee, memo, choice, amount } = rule;
  const date = getRuleDate(rule, rule.nextIndex);
  const row = {
    accountId,
    date,
    payee,
    memo,
    ruleId,
    postings: [{ choice, amount }],
    isIncluded: false,
  };
  rule.nextIndex += 1;
  model.rows.push(row);
  if (transferAccountId === null) return [row];
  return [row, addOtherSide(model, row, { accountId: transferAccountId, ruleId })];
}

/** Returns the added rows. */
export function addDueOccurrences(model: Model, today: string) {
  const rows: ModelRow[] = [];
  for (const rule of model.rules)
    while (isDue(rule, today)) rows.push(...addOccurrence(model, rule));
  return rows;
}
