import { changeCurrency } from '@/lib/services/settings/changeCurrency';
import { createBackupFile, restoreBackupFile } from '../../restoreBackupFile';
import { getRowAmount, type Model } from '../model';
import { addDueOccurrences } from '../modelRules';
import type { Action } from '../simulation';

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
  async changeCurrency(simulation, { pickItem }) {
    const [currency, minorUnitDigits] = pickItem(Object.entries(DIGITS_BY_CURRENCY));
    simulation.pendingUndos = [];
    await changeCurrency(simulation.dependencies, currency);
    rescaleModel(simulation.model, minorUnitDigits);
  },

  async saveBackup(simulation) {
    const bytes = await createBackupFile(simulation.dependencies);
    simulation.backup = { bytes, model: structuredClone(simulation.model) };
  },

  async restoreBackup(simulation) {
    if (!simulation.backup) return;
    simulation.pendingUndos = [];
    await restoreBackupFile(simulation.dependencies, simulation.backup.bytes);
    simulation.model = structuredClone(simulation.backup.model);
    addDueOccurrences(simulation.model, simulation.dependencies.clock.getToday());
  },
};
