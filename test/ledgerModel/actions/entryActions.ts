import { categorizeTransactions } from '@/lib/services/transactions/categorizeTransactions';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import { countDaysApart } from '../calendar';
import type { Random } from '../createRandom';
import {
  addOtherSide,
  getAccount,
  getRowAmount,
  getRowChoice,
  getRowId,
  isLinkable,
  linkRows,
  removeRows,
  type Model,
  type ModelRow,
} from '../model';
import type { Action, Simulation } from '../simulation';

export function pickChoice(model: Model, { pickItem }: Random) {
  const categoryId = pickItem(Object.keys(model.assignments));
  return pickItem([categoryId, categoryId, 'income', 'transfer', 'uncategorized']);
}

/** Returns undefined for an account that is not tracked. */
export function pickTransferAccountId(model: Model, { pickItem }: Random, accountId: string) {
  const { id } = pickItem(model.accounts.filter((account) => account.id !== accountId));
  return pickItem([id, id, undefined]);
}

function pickPostings(model: Model, random: Random) {
  const amount = random.pickAmount();
  if (random.pickInteger(1, 5) > 1) return [{ choice: pickChoice(model, random), amount }];
  return random
    .pickItem([
      [1, 2],
      [3, -1],
    ])
    .map((factor) => ({
      choice: random.pickItem([...Object.keys(model.assignments), 'uncategorized']),
      amount: factor * amount,
    }));
}

/** Saves `row` as the form would, and applies the rules for income and the opening date to it. */
async function saveRow(
  { dependencies, model }: Simulation,
  row: ModelRow,
  { transferAccountId, wasInflow }: { transferAccountId?: string; wasInflow: boolean },
) {
  const { id, accountId, date, payee, memo, postings, isIncluded } = row;
  const amount = getRowAmount(row);
  const categoryChoice = getRowChoice(row);
  await saveTransaction(dependencies, {
    transactionId: id,
    accountId,
    date,
    payee,
    memo,
    amount,
    categoryChoice,
    transferAccountId,
    isIncludedInOpeningBalance: isIncluded,
    parts: postings.map((part) => ({
      categoryId: part.choice === 'uncategorized' ? null : part.choice,
      amount: part.amount,
    })),
  });
  const { type, openingDate } = getAccount(model, accountId);
  if (date > openingDate) row.isIncluded = false;
  if (categoryChoice === 'uncategorized' && amount > 0 && !wasInflow && type !== 'credit')
    postings[0].choice = 'income';
}

function detachOtherSide(model: Model, row: ModelRow, otherSide: ModelRow) {
  row.otherSide = undefined;
  otherSide.otherSide = undefined;
  if (otherSide.bankKey) otherSide.postings[0].choice = 'uncategorized';
  else removeRows(model, [otherSide]);
}

function attachOtherSide(model: Model, row: ModelRow, accountId: string) {
  const [nearestRow] = model.rows
    .filter((other) => other.accountId === accountId && getRowAmount(other) === -getRowAmount(row))
    .filter((other) => isLinkable(model, other) && countDaysApart(other, row) <= 7)
    .filter((other) => other.bankKey || getRowChoice(other) === 'transfer')
    .sort((left, right) => countDaysApart(left, row) - countDaysApart(right, row));
  const isIncluded = row.isIncluded && row.date <= getAccount(model, accountId).openingDate;
  if (nearestRow) linkRows(row, nearestRow);
  else addOtherSide(model, row, { accountId, isIncluded });
}

export const ENTRY_ACTIONS: Record<string, Action> = {
  async addEntry(simulation, random) {
    const { model, actionCount } = simulation;
    const row: ModelRow = {
      accountId: random.pickItem(model.accounts).id,
      date: random.pickDate(),
      payee: random.pickPayee(),
      memo: `entry ${actionCount}`,
      postings: pickPostings(model, random),
      isIncluded: random.pickBoolean(),
    };
    const transferAccountId =
      getRowChoice(row) === 'transfer'
        ? pickTransferAccountId(model, random, row.accountId)
        : undefined;
    await saveRow(simulation, row, { transferAccountId, wasInflow: false });
    model.rows.push(row);
    if (transferAccountId) addOtherSide(model, row, { accountId: transferAccountId });
  },

  async editEntry(simulation, random) {
    const { model } = simulation;
    if (model.rows.length === 0) return;
    const row = random.pickItem(model.rows);
    const amount = getRowAmount(row);
    const edit = random.pickItem<Partial<ModelRow>>([
      { accountId: random.pickItem(model.accounts).id },
      { date: random.pickDate() },
      { isIncluded: !row.isIncluded },
      { postings: [{ choice: row.postings[0].choice, amount: random.pickAmount() }] },
      { postings: [{ choice: 'transfer', amount }] },
      { postings: pickPostings(model, random) },
    ]);
    Object.assign(row, edit);
    const transferAccountId =
      getRowChoice(row) === 'transfer'
        ? pickTransferAccountId(model, random, row.accountId)
        : undefined;
    await saveRow(simulation, row, { transferAccountId, wasInflow: amount > 0 });
    if (row.otherSide && row.otherSide.accountId !== transferAccountId)
      detachOtherSide(model, row, row.otherSide);
    if (row.otherSide) row.otherSide.postings[0].amount = -getRowAmount(row);
    else if (transferAccountId) attachOtherSide(model, row, transferAccountId);
  },

  async categorizeEntries({ dependencies, model }, random) {
    const rows = model.rows.filter(() => random.pickInteger(1, 10) === 1);
    const categoryChoice = pickChoice(model, random);
    await categorizeTransactions(dependencies, {
      transactionIds: rows.map(getRowId),
      categoryChoice,
    });
    for (const { postings, otherSide } of rows)
      if (postings.length === 1 && !otherSide) postings[0].choice = categoryChoice;
  },
};
