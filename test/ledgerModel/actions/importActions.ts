import assert from 'node:assert/strict';
import { editMapping } from '@/lib/domain/banks/importDraft';
import type { ImportReview } from '@/lib/domain/import/review';
import {
  setNewOpeningBalance,
  setRowAction,
  setTransferLinked,
} from '@/lib/domain/import/reviewEdits';
import { undoImport } from '@/lib/services/import/importHistory';
import { prepareReview } from '@/lib/services/import/prepareReview';
import { confirmReview, openCsv } from '../../importCsv';
import type { Random } from '../createRandom';
import { getRowAmount, type ModelAccount, type ModelImport, type ModelRow } from '../model';
import { calculateAccounts } from '../modelFigures';
import {
  addBankRow,
  applyMatch,
  isMatchable,
  listExpectedStatuses,
  revertImport,
} from '../modelImport';
import type { Action, Simulation } from '../simulation';
import { formatStatement, getBankKey, getLineAmount, pickStatementLines } from '../statements';

/** The answers of the mapping step, which detection cannot find in a file of one or two lines. */
const MAPPING = {
  payeeCol: 1,
  memoCol: 3,
  decimalSep: '.',
  signRule: 'negativeIsOutflow',
} as const;

async function reviewStatement(simulation: Simulation, random: Random, account: ModelAccount) {
  const { dependencies, model, actionCount } = simulation;
  const { id: accountId, openingDate, openingBalance } = account;
  const lines = pickStatementLines(simulation, random, accountId);
  const isOpeningDay = dependencies.clock.getToday() === openingDate;
  const bankRows = lines.map<ModelRow>((line, index) => ({
    accountId,
    date: line.date,
    payee: line.payee,
    memo: `import ${actionCount} line ${index}`,
    postings: [{ choice: 'uncategorized', amount: getLineAmount(model, line) }],
    isIncluded:
      openingBalance !== 0 && (isOpeningDay ? line.date <= openingDate : line.date < openingDate),
    bankKey: getBankKey(line),
  }));
  const csv = formatStatement(
    lines,
    bankRows.map(({ memo }) => memo),
  );
  const draft = editMapping(await openCsv(dependencies, accountId, csv), MAPPING);
  const outcome = await prepareReview(dependencies, draft);
  assert(outcome.status === 'ready', `prepareReview returned ${outcome.status}`);
  return { bankRows, review: outcome.review };
}

/** Overrides some of the preselected choices. */
function editReview(initialReview: ImportReview, { pickInteger, pickBoolean, pickAmount }: Random) {
  let review = initialReview;
  for (const { bankRow, action, transfer } of initialReview.rows) {
    if (transfer) review = setTransferLinked(review, bankRow.lineNumber, pickInteger(1, 4) > 1);
    if (pickInteger(1, 8) === 1)
      review = setRowAction(review, bankRow.lineNumber, action === 'import' ? 'skip' : 'import');
  }
  return review.isFirstImport && pickBoolean()
    ? setNewOpeningBalance(review, pickAmount())
    : review;
}

// Both actions take longer than the five seconds for which a deletion can be undone.
export const IMPORT_ACTIONS: Record<string, Action> = {
  async importStatement(simulation, random) {
    const { dependencies, model } = simulation;
    simulation.pendingUndos = [];
    const account = random.pickItem(model.accounts.filter(({ isArchived }) => !isArchived));
    const { bankRows, review: initialReview } = await reviewStatement(simulation, random, account);
    expect(initialReview.rows.map(({ status }) => status)).toEqual(
      listExpectedStatuses(model, bankRows),
    );
    expectNoMissedMatch(model.rows, bankRows, initialReview);

    const review = editReview(initialReview, random);
    const { batchId, balance } = await confirmReview(dependencies, review);

    const batch: ModelImport = {
      id: batchId,
      account,
      addedRows: [],
      matches: [],
      links: [],
      earlyOccurrences: [],
    };
    for (const [index, reviewRow] of review.rows.entries()) {
      if (reviewRow.action === 'match') applyMatch(model, batch, bankRows[index], reviewRow);
      if (reviewRow.action === 'import') addBankRow(model, batch, bankRows[index], reviewRow);
    }
    if (review.newOpeningBalance !== null) {
      batch.openingBalance = account.openingBalance;
      account.openingBalance = review.newOpeningBalance;
    }
    model.imports.push(batch);
    expect(calculateAccounts(model, dependencies.clock.getToday())).toContainEqual(
      expect.objectContaining({ id: account.id, balance }),
    );
  },

  async undoImport(simulation, { pickItem }) {
    const { dependencies, model } = simulation;
    if (model.imports.length === 0) return;
    simulation.pendingUndos = [];
    const { account } = pickItem(model.imports);
    const [batch] = model.imports.filter((other) => other.account === account).slice(-1);
    await undoImport(dependencies, batch.id);
    revertImport(model, batch, dependencies.clock.getToday());
  },
};

/** A new line and a stored row of the same amount must not both be left unmatched. */
function expectNoMissedMatch(rows: ModelRow[], bankRows: ModelRow[], review: ImportReview) {
  const matchedIds = review.rows.map(({ match }) => match?.transactionId);
  const unmatchedBankRows = bankRows.filter(
    (_, index) => review.rows[index].status === 'new' && !review.rows[index].match,
  );
  const missedRows = rows.filter(
    (row) =>
      !matchedIds.includes(row.id) &&
      unmatchedBankRows.some(
        (bankRow) => isMatchable(row, bankRow) && getRowAmount(row) === getRowAmount(bankRow),
      ),
  );
  expect(missedRows).toEqual([]);
}
