import assert from 'node:assert/strict';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';
import { countDaysApart, shiftDate } from './calendar';
import {
  getAccount,
  getRowAmount,
  getRowChoice,
  isLinkable,
  linkRows,
  removeDeletedBankRow,
  removeRows,
  type Model,
  type ModelImport,
  type ModelRow,
} from './model';
import { addOccurrence, getRuleDate, isDue } from './modelRules';

// Review decides between equally valid candidates for a row. The model checks that its choice is
// allowed, and calculates the effect itself. Each `bankRow` is the row that its line would add.

/** Returns the status that review must give each of `bankRows`. */
export function listExpectedStatuses(model: Model, bankRows: ModelRow[]) {
  return bankRows.map(({ bankKey }, index) => {
    const countIdenticalRows = (rows: { bankKey?: string }[]) =>
      rows.filter((row) => row.bankKey === bankKey).length;
    const surplusCount =
      countIdenticalRows(bankRows.slice(0, index + 1)) - countIdenticalRows(model.rows);
    if (surplusCount <= 0) return 'duplicate';
    return surplusCount <= countIdenticalRows(model.deletedBankRows) ? 'deleted' : 'new';
  });
}

export function isMatchable(row: ModelRow, bankRow: ModelRow) {
  return row.accountId === bankRow.accountId && !row.bankKey && countDaysApart(row, bankRow) <= 7;
}

function hasFixedAmount(row: ModelRow) {
  return getRowChoice(row) === 'split' || row.otherSide?.bankKey !== undefined;
}

function setRowAmount(row: ModelRow, amount: number) {
  row.postings[0].amount = amount;
  if (row.otherSide) row.otherSide.postings[0].amount = -amount;
}

function addEarlyOccurrence(
  model: Model,
  batch: ModelImport,
  bankRow: ModelRow,
  ruleId: string | null,
) {
  const rule = model.rules.find(({ id }) => id === ruleId);
  assert(
    rule && isDue(rule, shiftDate(bankRow.date, 7)),
    `ruleId ${ruleId} must be due within 7 days`,
  );
  const index = rule.nextIndex;
  const [row] = addOccurrence(model, rule).filter(
    ({ accountId }) => accountId === bankRow.accountId,
  );
  batch.earlyOccurrences.push({ row, rule, index });
  return row;
}

export function applyMatch(
  model: Model,
  batch: ModelImport,
  bankRow: ModelRow,
  { match }: ReviewRow,
) {
  assert(match, `${bankRow.memo} must have a match`);
  const storedRow = model.rows.find(({ id }) => id === match.transactionId);
  const row = storedRow ?? addEarlyOccurrence(model, batch, bankRow, match.recurringRuleId);
  assert(isMatchable(row, bankRow), `${bankRow.memo} must not match ${row.memo}`);
  batch.matches.push({
    row,
    date: row.date,
    amount: getRowAmount(row),
    isIncluded: row.isIncluded,
  });

  if (getRowAmount(row) !== getRowAmount(bankRow)) {
    assert(row.ruleId && !hasFixedAmount(row), `${row.memo} must keep its amount`);
    setRowAmount(row, getRowAmount(bankRow));
  }
  const { openingDate } = batch.account;
  const isSamePeriod =
    row.date.localeCompare(openingDate) === bankRow.date.localeCompare(openingDate);
  if (!storedRow || !isSamePeriod) row.isIncluded = bankRow.isIncluded;
  row.date = bankRow.date;
  row.bankKey = bankRow.bankKey;
}

export function addBankRow(
  model: Model,
  batch: ModelImport,
  bankRow: ModelRow,
  reviewRow: ReviewRow,
) {
  bankRow.postings[0].choice = reviewRow.categoryChoice;
  model.rows.push(bankRow);
  batch.addedRows.push(bankRow);
  if (reviewRow.status === 'deleted') removeDeletedBankRow(model, bankRow);
  if (!reviewRow.isTransferLinked) return;

  const [row] = model.rows.filter(({ id }) => id === reviewRow.transfer?.transactionId);
  const isOpposite =
    row.accountId !== bankRow.accountId && getRowAmount(row) === -getRowAmount(bankRow);
  const isAllowed = isOpposite && isLinkable(model, row) && countDaysApart(row, bankRow) <= 7;
  assert(isAllowed, `${bankRow.memo} must not be linked to ${row.memo}`);
  batch.links.push({ row, choice: getRowChoice(row) });
  linkRows(bankRow, row);
}

export function revertImport(model: Model, batch: ModelImport, today: string) {
  const isStored = ({ row }: { row: ModelRow }) => model.rows.includes(row);
  for (const { row, choice } of batch.links.filter(isStored))
    if (batch.addedRows.some((addedRow) => addedRow === row.otherSide))
      row.postings[0].choice = choice;
  removeRows(model, batch.addedRows);

  const matches = batch.matches.filter(isStored);
  for (const { row, amount } of matches) if (!hasFixedAmount(row)) setRowAmount(row, amount);
  for (const { row, date, isIncluded } of matches) {
    row.date = date;
    row.isIncluded = isIncluded && date <= getAccount(model, row.accountId).openingDate;
    row.bankKey = undefined;
  }

  for (const { row, rule, index } of batch.earlyOccurrences) {
    const isLatest = model.rules.includes(rule) && rule.nextIndex === index + 1;
    const isConfirmed = isStored({ row }) && row.otherSide?.bankKey !== undefined;
    if (!isLatest || isConfirmed || getRuleDate(rule, index) <= today) continue;
    removeRows(model, [row, row.otherSide]);
    rule.nextIndex = index;
  }

  batch.account.openingBalance = batch.openingBalance ?? batch.account.openingBalance;
  model.imports = model.imports.filter((other) => other !== batch);
}
