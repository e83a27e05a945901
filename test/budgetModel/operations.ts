import * as fc from 'fast-check';
import {
  buildGroupDrafts,
  createGroupFormSchema,
  toFiftyThirtyTwentyDrafts,
} from '@/lib/domain/categories/groupLayout';
import { getMonth, getMonthEnd, getMonthStart } from '@/lib/domain/dates/months';
import { BUDGET_METHODS } from '@/lib/domain/ledger/settings';
import { assignAmounts, moveMoney } from '@/lib/services/budget/assignAmounts';
import { startBudgetingFrom } from '@/lib/services/budget/startBudgeting';
import { setStartingBalanceBudgeted } from '@/lib/services/budget/startingBalances';
import { deleteCategory, mergeCategory } from '@/lib/services/categories/deleteCategory';
import { saveCategory } from '@/lib/services/categories/saveCategory';
import { saveGroupLayout } from '@/lib/services/categories/saveGroupLayout';
import type { Dependencies } from '@/lib/services/dependencies';
import { listCategories, listCategoryGroups } from '@/lib/services/ledger/ledgerLists';
import { deleteTransactions } from '@/lib/services/transactions/deleteTransactions';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import type { TransactionInput } from '@/lib/domain/transactions/transactionInput';
import { seedAccount, seedCategory } from '../database/seeds';
import { createTestLedger } from '../testDependencies';
import { MODEL_MONTHS, sumPostings, type LedgerModel, type Posting } from './referenceBudget';

// Each operation changes the app's ledger through its services, and the model by plain assignment.

type Ledgers = { dependencies: Dependencies; model: LedgerModel };

/** `index` selects the account, category, transaction or method. */
type Operands = { index: number; amount: number; date: string; flag: boolean };

const OPENING_DATE = '2026-12-15';
const CATEGORY_COUNT = 3;

function pickItem<Item>(items: Iterable<Item>, index: number): Item {
  const list = [...items];
  return list[index % list.length];
}

async function addCategory({ dependencies, model }: Ledgers) {
  model.categories.set(await seedCategory(dependencies), {});
}

function addAssigned(model: LedgerModel, categoryId: string, month: string, amount: number) {
  const assignedByMonth = model.categories.get(categoryId) ?? {};
  assignedByMonth[month] = (assignedByMonth[month] ?? 0) + amount;
}

/** Keeps CATEGORY_COUNT categories, so that every operation has some to select. */
function replaceCategory(ledgers: Ledgers, categoryId: string, nextChoice: string) {
  for (const { postings } of ledgers.model.transactions.values())
    for (const posting of postings) if (posting.choice === categoryId) posting.choice = nextChoice;
  ledgers.model.categories.delete(categoryId);
  return addCategory(ledgers);
}

async function addTransaction(
  { dependencies, model }: Ledgers,
  { index, amount, date, flag }: Operands,
  fields: Pick<TransactionInput, 'categoryChoice'> & Partial<TransactionInput>,
  postings: Posting[],
) {
  const accountId = pickItem(model.accounts, index).id;
  const input = {
    accountId,
    date,
    amount,
    payee: '',
    memo: '',
    isIncludedInOpeningBalance: flag,
    ...fields,
  };
  const includedAmount = flag && date <= OPENING_DATE ? input.amount : 0;
  model.transactions.set(await saveTransaction(dependencies, input), {
    accountId,
    date,
    postings,
    includedAmount,
  });
}

const OPERATIONS: Record<string, (ledgers: Ledgers, operands: Operands) => Promise<void>> = {
  async addExpenseOrRefund(ledgers, operands) {
    const choice = pickItem(ledgers.model.categories.keys(), operands.index);
    await addTransaction(ledgers, operands, { categoryChoice: choice }, [
      { choice, amount: operands.amount },
    ]);
  },
  async addIncome(ledgers, operands) {
    await addTransaction(ledgers, operands, { categoryChoice: 'income' }, [
      { choice: 'income', amount: operands.amount },
    ]);
  },
  async addUncategorized(ledgers, operands) {
    const { index, amount } = operands;
    const choice =
      amount > 0 && !pickItem(ledgers.model.accounts, index).isCredit ? 'income' : 'uncategorized';
    await addTransaction(ledgers, operands, { categoryChoice: 'uncategorized' }, [
      { choice, amount },
    ]);
  },
  async addTransfer(ledgers, operands) {
    const { index, amount } = operands;
    const transferAccountId = pickItem(ledgers.model.accounts, index + 1).id;
    await addTransaction(
      ledgers,
      { ...operands, flag: false },
      { categoryChoice: 'transfer', transferAccountId },
      [
        { choice: 'transfer', amount },
        { choice: 'transfer', amount: -amount },
      ],
    );
  },
  async addOneSidedTransfer(ledgers, operands) {
    await addTransaction(ledgers, operands, { categoryChoice: 'transfer' }, [
      { choice: 'transfer', amount: operands.amount },
    ]);
  },
  async addSplit(ledgers, operands) {
    const { index, amount } = operands;
    const categoryIds = [...ledgers.model.categories.keys(), null];
    const parts = [
      { categoryId: pickItem(categoryIds, index), amount },
      { categoryId: pickItem(categoryIds, index + 1), amount: 2 * amount },
    ];
    const postings = parts.map((part) => ({
      choice: part.categoryId ?? 'uncategorized',
      amount: part.amount,
    }));
    await addTransaction(
      ledgers,
      operands,
      { categoryChoice: 'split', amount: 3 * amount, parts },
      postings,
    );
  },
  async deleteTransaction({ dependencies, model }, { index }) {
    if (model.transactions.size === 0) return;
    const transactionId = pickItem(model.transactions.keys(), index);
    await deleteTransactions(dependencies, [transactionId]);
    model.transactions.delete(transactionId);
  },
  async assignAmount({ dependencies, model }, { index, amount, date }) {
    const [categoryId, assignedByMonth] = pickItem(model.categories, index);
    await assignAmounts(dependencies, [{ categoryId, month: getMonth(date), assigned: amount }]);
    assignedByMonth[getMonth(date)] = amount;
  },
  async moveMoney({ dependencies, model }, { index, amount, date }) {
    const month = getMonth(date);
    const sourceId = pickItem(model.categories.keys(), index);
    const destinationId = pickItem(model.categories.keys(), index + 1);
    await moveMoney(dependencies, { month, sourceId, destinationId, amount });
    addAssigned(model, sourceId, month, -amount);
    addAssigned(model, destinationId, month, amount);
  },
  async startBudgeting({ dependencies, model }, { date }) {
    await startBudgetingFrom(dependencies, getMonth(date));
    for (const month of MODEL_MONTHS.filter((candidate) => candidate < getMonth(date))) {
      if ([...model.categories.values()].some((assignedByMonth) => assignedByMonth[month]))
        continue;
      for (const categoryId of model.categories.keys())
        addAssigned(model, categoryId, month, -sumPostings(model, categoryId, month));
    }
  },
  async setCategoryArchived({ dependencies, model }, { index, flag }) {
    await saveCategory(dependencies, {
      id: pickItem(model.categories.keys(), index),
      name: 'Food',
      archived: flag,
    });
  },
  async deleteCategory(ledgers, { index }) {
    const categoryId = pickItem(ledgers.model.categories.keys(), index);
    await deleteCategory(ledgers.dependencies, categoryId);
    await replaceCategory(ledgers, categoryId, 'uncategorized');
  },
  async mergeCategory(ledgers, { index }) {
    const { dependencies, model } = ledgers;
    const [sourceId, assignedByMonth] = pickItem(model.categories, index);
    const destinationId = pickItem(model.categories.keys(), index + 1);
    await mergeCategory(dependencies, { sourceId, destinationId });
    for (const [month, amount] of Object.entries(assignedByMonth))
      addAssigned(model, destinationId, month, amount);
    await replaceCategory(ledgers, sourceId, destinationId);
  },
  async setStartingBalanceBudgeted({ dependencies, model }, { index, flag }) {
    const account = pickItem(model.accounts, index);
    await setStartingBalanceBudgeted(dependencies, { accountId: account.id, isBudgeted: flag });
    account.isBudgeted = flag;
  },
  async changeMethod({ dependencies }, { index }) {
    const drafts = buildGroupDrafts(
      await listCategoryGroups(dependencies),
      await listCategories(dependencies),
    );
    const schema = createGroupFormSchema(pickItem(BUDGET_METHODS, index));
    await saveGroupLayout(
      dependencies,
      schema.parse({ groups: toFiftyThirtyTwentyDrafts(drafts) }),
    );
  },
};

export const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(59),
  amount: fc.integer({ min: -900_00, max: 900_00 }).filter((amount) => amount !== 0),
  // The first and last days are where a wrong date range shows.
  date: fc.constantFrom(
    ...MODEL_MONTHS.flatMap((month) => [getMonthStart(month), getMonthEnd(month)]),
  ),
  flag: fc.boolean(),
});

/** Applies `operations` to a new ledger that has a checking account and a credit card. */
export async function runOperations(operations: (Operands & { name: string })[]): Promise<Ledgers> {
  const dependencies = await createTestLedger();
  const model: LedgerModel = { accounts: [], categories: new Map(), transactions: new Map() };
  const ledgers = { dependencies, model };
  for (const [type, openingBalance] of [
    ['checking', 2400_00],
    ['credit', -650_00],
  ] as const) {
    const id = await seedAccount(dependencies, { type, openingBalance, openingDate: OPENING_DATE });
    model.accounts.push({ id, openingBalance, isCredit: type === 'credit', isBudgeted: false });
  }
  while (model.categories.size < CATEGORY_COUNT) await addCategory(ledgers);
  for (const operation of operations) await OPERATIONS[operation.name](ledgers, operation);
  return ledgers;
}
