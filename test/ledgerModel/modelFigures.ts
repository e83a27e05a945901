import { getLastDay, toMonth } from './calendar';
import { getRowAmount, sumValues, type Model, type ModelAccount, type ModelRow } from './model';
import { addDueOccurrences } from './modelRules';

function sumRows(rows: ModelRow[]) {
  return sumValues(rows.map(getRowAmount));
}

export function sumPostings(rows: ModelRow[], choice: string) {
  const postings = rows
    .flatMap((row) => row.postings)
    .filter((posting) => posting.choice === choice);
  return sumValues(postings.map(({ amount }) => amount));
}

export function listMonthRows(model: Model, month: string) {
  return model.rows.filter(({ date }) => toMonth(date) === month);
}

function calculateStartingBalance(model: Model, { id, openingBalance }: ModelAccount) {
  return (
    openingBalance - sumRows(model.rows.filter((row) => row.accountId === id && row.isIncluded))
  );
}

function calculateBalance(model: Model, account: ModelAccount, date: string) {
  const rows = model.rows.filter((row) => row.accountId === account.id && row.date <= date);
  return calculateStartingBalance(model, account) + sumRows(rows);
}

/** Projects the month-end balance by running a copy of the model until that day. */
export function calculateAccounts(model: Model, today: string) {
  const monthEndModel = { ...model, rows: [...model.rows], rules: structuredClone(model.rules) };
  addDueOccurrences(monthEndModel, getLastDay(today));
  return model.accounts.map((account) => ({
    id: account.id,
    startingBalance: calculateStartingBalance(model, account),
    balance: calculateBalance(model, account, today),
    monthEndBalance: calculateBalance(monthEndModel, account, getLastDay(today)),
  }));
}

export function calculateBudget(model: Model, month: string) {
  const monthRows = listMonthRows(model, month);
  const previousRows = listMonthRows(model, toMonth(getLastDay(month, -1)));
  const rowsToDate = model.rows.filter(({ date }) => toMonth(date) <= month);
  const categoryIds = Object.keys(model.assignments);
  const startingBalances = model.accounts
    .filter(({ isBudgeted }) => isBudgeted)
    .map((account) => calculateStartingBalance(model, account));

  function sumAssignedToDate(categoryId: string) {
    const entries = Object.entries(model.assignments[categoryId]);
    return sumValues(entries.map(([entryMonth, amount]) => (entryMonth <= month ? amount : 0)));
  }

  const assignedToDate = sumValues(categoryIds.map(sumAssignedToDate));
  return {
    income: sumPostings(monthRows, 'income'),
    toAssign: sumValues(startingBalances) + sumPostings(rowsToDate, 'income') - assignedToDate,
    assignedLater:
      sumValues(Object.values(model.assignments).flatMap(Object.values)) - assignedToDate,
    uncategorized: {
      activity: sumPostings(monthRows, 'uncategorized'),
      previousActivity: sumPostings(previousRows, 'uncategorized'),
      transactionCount: monthRows.filter(({ postings }) =>
        postings.some(({ choice }) => choice === 'uncategorized'),
      ).length,
    },
    categories: categoryIds.map((id) => ({
      id,
      assigned: model.assignments[id][month] ?? 0,
      activity: sumPostings(monthRows, id),
      previousActivity: sumPostings(previousRows, id),
      available: sumAssignedToDate(id) + sumPostings(rowsToDate, id),
    })),
  };
}
