import type { DeletedRows } from '@/lib/services/transactions/deleteTransactions';
import type { TestDependencies } from '../testDependencies';
import type { BankLine, Model, ModelRow } from './model';

/** The app and the model, and the state that exists outside a ledger. */
export type Session = {
  dependencies: TestDependencies;
  model: Model;
  actionCount: number;
  /** Every line that a statement has had, so that later statements can overlap it. */
  bankLines: BankLine[];
  /** The deletions whose Undo is still on screen. */
  pendingUndos: { deletedRows: DeletedRows; rows: ModelRow[] }[];
  backup?: { bytes: Uint8Array; model: Model };
};

export type Random = {
  /** Includes both limits. */
  pickInteger: (min: number, max: number) => number;
  pickBoolean: () => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns minor units of the current currency, never zero. */
  pickAmount: () => number;
  pickDate: () => string;
  pickPayee: () => string;
};

/** Changes the app through its services, and the model by plain assignment. */
export type Action = (session: Session, random: Random) => Promise<void>;
