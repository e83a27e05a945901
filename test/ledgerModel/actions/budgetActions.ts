import {
  buildGroupDrafts,
  createGroupFormSchema,
  toFiftyThirtyTwentyDrafts,
} from '@/lib/domain/categories/groupLayout';
import { BUDGET_METHODS } from '@/lib/domain/ledger/settings';
import { assignAmounts } from '@/lib/services/budget/assignAmounts';
import { moveMoney } from '@/lib/services/budget/moveMoney';
import { startBudgetingFrom } from '@/lib/services/budget/startBudgeting';
import { setStartingBalanceBudgeted } from '@/lib/services/budget/startingBalances';
import { deleteCategory } from '@/lib/services/categories/deleteCategory';
import { mergeCategory } from '@/lib/services/categories/mergeCategory';
import { saveCategory } from '@/lib/services/categories/saveCategory';
import { saveGroupLayout } from '@/lib/services/categories/saveGroupLayout';
import { listCategories, listCategoryGroups } from '@/lib/services/ledger/ledgerLists';
import { toMonth } from '../calendar';
import type { Random } from '../createRandom';
import type { Model } from '../model';
import { listMonthRows, sumPostings } from '../modelFigures';
import type { Action } from '../simulation';

/** Two categories always exist, so that moving money is always possible. */
const MIN_CATEGORY_COUNT = 2;

function pickCategoryPair(model: Model, { pickItem }: Random) {
  const categoryIds = Object.keys(model.assignments);
  const sourceId = pickItem(categoryIds);
  return { sourceId, destinationId: pickItem(categoryIds.filter((id) => id !== sourceId)) };
}

function addAssigned(model: Model, categoryId: string, month: string, amount: number) {
  model.assignments[categoryId][month] = (model.assignments[categoryId][month] ?? 0) + amount;
}

function replaceCategory(model: Model, categoryId: string, nextChoice: string) {
  for (const posting of [...model.rows.flatMap((row) => row.postings), ...model.rules])
    if (posting.choice === categoryId) posting.choice = nextChoice;
  delete model.assignments[categoryId];
}

export const BUDGET_ACTIONS: Record<string, Action> = {
  async addCategory({ dependencies, model }) {
    const result = await saveCategory(dependencies, { name: 'Food' });
    if (result.status === 'saved') model.assignments[result.categoryId] = {};
  },

  async setCategoryArchived({ dependencies, model }, { pickItem, pickBoolean }) {
    const id = pickItem(Object.keys(model.assignments));
    await saveCategory(dependencies, { id, name: 'Food', archived: pickBoolean() });
  },

  async deleteOrMergeCategory({ dependencies, model }, random) {
    if (Object.keys(model.assignments).length === MIN_CATEGORY_COUNT) return;
    const { sourceId, destinationId } = pickCategoryPair(model, random);
    if (random.pickBoolean()) {
      await deleteCategory(dependencies, sourceId);
      replaceCategory(model, sourceId, 'uncategorized');
      return;
    }
    await mergeCategory(dependencies, { sourceId, destinationId });
    for (const [month, amount] of Object.entries(model.assignments[sourceId]))
      addAssigned(model, destinationId, month, amount);
    replaceCategory(model, sourceId, destinationId);
  },

  async assignAmount({ dependencies, model }, { pickItem, pickDate, pickAmount }) {
    const categoryId = pickItem(Object.keys(model.assignments));
    const month = toMonth(pickDate());
    const assigned = pickAmount();
    await assignAmounts(dependencies, [{ categoryId, month, assigned }]);
    model.assignments[categoryId][month] = assigned;
  },

  async moveMoney({ dependencies, model }, random) {
    const { sourceId, destinationId } = pickCategoryPair(model, random);
    const month = toMonth(random.pickDate());
    const amount = Math.abs(random.pickAmount());
    await moveMoney(dependencies, { month, sourceId, destinationId, amount });
    addAssigned(model, sourceId, month, -amount);
    addAssigned(model, destinationId, month, amount);
  },

  async startBudgeting({ dependencies, model }, { pickDate }) {
    const firstMonth = toMonth(pickDate());
    await startBudgetingFrom(dependencies, firstMonth);
    for (const month of new Set(model.rows.map(({ date }) => toMonth(date)))) {
      const isBudgeted = Object.values(model.assignments).some((amounts) => amounts[month]);
      if (month >= firstMonth || isBudgeted) continue;
      for (const categoryId of Object.keys(model.assignments))
        addAssigned(
          model,
          categoryId,
          month,
          -sumPostings(listMonthRows(model, month), categoryId),
        );
    }
  },

  async toggleStartingBalance({ dependencies, model }, { pickItem }) {
    const account = pickItem(model.accounts);
    account.isBudgeted = !account.isBudgeted;
    await setStartingBalanceBudgeted(dependencies, {
      accountId: account.id,
      isBudgeted: account.isBudgeted,
    });
  },

  async changeMethod({ dependencies }, { pickItem }) {
    const drafts = buildGroupDrafts(
      await listCategoryGroups(dependencies),
      await listCategories(dependencies),
    );
    const schema = createGroupFormSchema(pickItem(BUDGET_METHODS));
    await saveGroupLayout(
      dependencies,
      schema.parse({ groups: toFiftyThirtyTwentyDrafts(drafts) }),
    );
  },
};
