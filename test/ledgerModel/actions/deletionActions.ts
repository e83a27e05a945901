import { deleteTransactions } from '@/lib/services/transactions/deleteTransactions';
import { restoreTransactions } from '@/lib/services/transactions/restoreTransactions';
import { getRowId, removeDeletedBankRow, removeRows } from '../model';
import type { Action } from '../simulation';

const BUILT_IN_CHOICES = ['income', 'transfer', 'uncategorized'];

export const DELETION_ACTIONS: Record<string, Action> = {
  async deleteEntries({ dependencies, model, pendingUndos }, { pickItem }) {
    if (model.rows.length === 0) return;
    const selectedRows = [pickItem(model.rows), pickItem(model.rows)];
    const deletedRows = await deleteTransactions(dependencies, selectedRows.map(getRowId));
    const rows = model.rows.filter((row) =>
      selectedRows.some((selected) => selected === row || selected === row.otherSide),
    );
    removeRows(model, rows);
    for (const { accountId, bankKey } of rows)
      if (bankKey) model.deletedBankRows.push({ accountId, bankKey });
    pendingUndos.push({ deletedRows, rows });
  },

  async undoDeletion({ dependencies, model, pendingUndos }, { pickInteger }) {
    if (pendingUndos.length === 0) return;
    const [{ deletedRows, rows }] = pendingUndos.splice(pickInteger(0, pendingUndos.length - 1), 1);
    await restoreTransactions(dependencies, deletedRows);
    const accountIds = model.accounts.map(({ id }) => id);
    const choices = [...BUILT_IN_CHOICES, ...Object.keys(model.assignments)];
    model.rows.push(...rows);
    removeRows(
      model,
      rows.filter(({ accountId }) => !accountIds.includes(accountId)),
    );
    for (const row of rows) {
      removeDeletedBankRow(model, row);
      for (const posting of row.postings)
        if (!choices.includes(posting.choice)) posting.choice = 'uncategorized';
    }
  },
};
