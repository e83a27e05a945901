import { changeCurrency } from '@/lib/services/settings/changeCurrency';
import { createBackupFile, restoreBackupFile } from '../../restoreBackupFile';
import { getRowAmount, type Model } from '../model';
import { addDueOccurrences } from '../modelRules';
import type { Action } from '../session';

const DIGITS_BY_CURRENCY = { JPY: 0, USD: 2, KWD: 3 };

function rescaleModel(model: Model, minorUnitDigits: number) {
  function rescaleAmount(amount: number, minMagnitude = 0) {
    const exactMagnitude = (Math.abs(amount) * 10 ** minorUnitDigits) / 10 ** model.minorUnitDigits;
    const magnitude = Math.max(Math.round(exactMagnitude), minMagnitude);
    return amount < 0 ? 0 - magnitude : magnitude;
  }

  for (const row of model.rows) {
    const total = rescaleAmount(getRowAmount(row), 1);
    const [largest] = [...row.postings].sort(
      (left, right) => Math.abs(right.amount) - Math.abs(left.amount),
    );
    for (const posting of row.postings) posting.amount = rescaleAmount(posting.amount, 1);
    // The largest part absorbs the rounding difference, unless that would make it zero.
    largest.amount = largest.amount + total - getRowAmount(row) || largest.amount;
  }
  for (const record of [...model.rules, ...model.imports.flatMap((batch) => batch.matches)])
    record.amount = rescaleAmount(record.amount, 1);
  for (const record of [...model.accounts, ...model.imports])
    record.openingBalance &&= rescaleAmount(record.openingBalance);
  for (const amounts of Object.values(model.assignments))
    for (const month of Object.keys(amounts)) amounts[month] = rescaleAmount(amounts[month]);
  model.minorUnitDigits = minorUnitDigits;
}

// Settings dismisses every pending undo before a currency change or a restore.
export const SETTINGS_ACTIONS: Record<string, Action> = {
  async changeCurrency(session, { pickItem }) {
    const [currency, minorUnitDigits] = pickItem(Object.entries(DIGITS_BY_CURRENCY));
    session.pendingUndos = [];
    await changeCurrency(session.dependencies, currency);
    rescaleModel(session.model, minorUnitDigits);
  },

  async saveBackup(session) {
    const bytes = await createBackupFile(session.dependencies);
    session.backup = { bytes, model: structuredClone(session.model) };
  },

  async restoreBackup(session) {
    if (!session.backup) return;
    session.pendingUndos = [];
    await restoreBackupFile(session.dependencies, session.backup.bytes);
    session.model = structuredClone(session.backup.model);
    addDueOccurrences(session.model, session.dependencies.clock.getToday());
  },
};
