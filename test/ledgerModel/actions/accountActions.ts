import { addBalanceAdjustment } from '@/lib/services/accounts/addBalanceAdjustment';
import { archiveAccount, unarchiveAccount } from '@/lib/services/accounts/archiveAccount';
import { deleteAccount } from '@/lib/services/accounts/deleteAccount';
import { saveAccount } from '@/lib/services/accounts/saveAccount';
import type { Random } from '../createRandom';
import { removeRows } from '../model';
import { calculateAccounts } from '../modelFigures';
import { usesAccount } from '../modelRules';
import type { Action } from '../simulation';

/** Two accounts always exist, so that a transfer is always possible. */
const MIN_ACCOUNT_COUNT = 2;
const MAX_ACCOUNT_COUNT = 4;

function pickAccountInput({ pickItem, pickAmount, pickDate }: Random) {
  return {
    name: 'Account',
    type: pickItem(['checking', 'savings', 'credit'] as const),
    openingBalance: pickItem([0, pickAmount(), pickAmount()]),
    openingDate: pickDate(),
    minThreshold: pickItem([null, 0]),
  };
}

export const ACCOUNT_ACTIONS: Record<string, Action> = {
  async addAccount({ dependencies, model }, random) {
    if (model.accounts.length === MAX_ACCOUNT_COUNT) return;
    const input = pickAccountInput(random);
    const id = await saveAccount(dependencies, input);
    model.accounts.push({ ...input, id, isBudgeted: false, isArchived: false });
  },

  async editAccount({ dependencies, model }, random) {
    const account = random.pickItem(model.accounts);
    const input = pickAccountInput(random);
    await saveAccount(dependencies, { ...input, accountId: account.id });
    for (const row of model.rows)
      if (row.accountId === account.id && row.date > input.openingDate) row.isIncluded = false;
    for (const batch of model.imports)
      if (batch.account === account && input.openingBalance !== account.openingBalance)
        batch.openingBalance = undefined;
    Object.assign(account, input);
  },

  async toggleAccountArchived({ dependencies, model }, { pickItem }) {
    const account = model.accounts.find(({ isArchived }) => isArchived) ?? pickItem(model.accounts);
    await (account.isArchived ? unarchiveAccount : archiveAccount)(dependencies, account.id);
    account.isArchived = !account.isArchived;
    for (const rule of model.rules) if (usesAccount(rule, account.id)) rule.isActive = false;
  },

  async deleteAccount({ dependencies, model }, { pickItem }) {
    if (model.accounts.length === MIN_ACCOUNT_COUNT) return;
    const { id } = pickItem(model.accounts);
    await deleteAccount(dependencies, id);
    removeRows(
      model,
      model.rows.filter((row) => row.accountId === id),
    );
    model.accounts = model.accounts.filter((account) => account.id !== id);
    model.rules = model.rules.filter((rule) => !usesAccount(rule, id));
    model.imports = model.imports.filter((batch) => batch.account.id !== id);
    model.deletedBankRows = model.deletedBankRows.filter((record) => record.accountId !== id);
  },

  async adjustBalance({ dependencies, model }, { pickInteger, pickAmount }) {
    const index = pickInteger(0, model.accounts.length - 1);
    const date = dependencies.clock.getToday();
    const { id: accountId, balance } = calculateAccounts(model, date)[index];
    const amount = pickAmount();
    await addBalanceAdjustment(dependencies, { accountId, bankBalance: balance + amount });
    const choice =
      amount > 0 && model.accounts[index].type !== 'credit' ? 'income' : 'uncategorized';
    const postings = [{ choice, amount }];
    model.rows.push({
      accountId,
      date,
      payee: 'Balance adjustment',
      memo: '',
      postings,
      isIncluded: false,
    });
  },
};
