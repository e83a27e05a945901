import type { DeletedRows } from '@/lib/services/transactions/deleteTransactions';
import type { TestDependencies } from '../testDependencies';
import type { Random } from './createRandom';
import type { BankLine, Model, ModelRow } from './model';

/** The app and the model, and the state that exists outside a ledger. */
export type Simulation = {
  dependencies: TestDependencies;
  model: Model;
  actionCount: number;
  /** Every line that a statement has had, so that later statements can overlap it. */
  bankLines: BankLine[];
  /** The deletions whose Undo is still on screen. */
  pendingUndos: { deletedRows: DeletedRows; rows: ModelRow[] }[];
  backup?: { bytes: Uint8Array; model: Model };
};

/** Changes the app through its services, and the model by plain assignment. */
export type Action = (simulation: Simulation, random: Random) => Promise<void>;
