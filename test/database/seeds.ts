import { insertAccount } from '@/lib/db/repositories/ledger/accounts';
import { upsertBudgetEntries } from '@/lib/db/repositories/ledger/budgetEntries';
import { insertCategory, selectCategories } from '@/lib/db/repositories/ledger/categories';
import {
  insertCategoryGroup,
  selectCategoryGroups,
} from '@/lib/db/repositories/ledger/categoryGroups';
import { insertRecurringRule } from '@/lib/db/repositories/ledger/recurringRules';
import { insertSplitParts } from '@/lib/db/repositories/ledger/splitParts';
import { insertTransactions } from '@/lib/db/repositories/ledger/transactions';
import { buildAccount, type Account } from '@/lib/domain/ledger/account';
import type { BudgetEntry, Category, CategoryGroup } from '@/lib/domain/ledger/category';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import {
  buildTransaction,
  buildTransferPair,
  type SplitPart,
  type Transaction,
} from '@/lib/domain/ledger/transaction';
import { sumField } from '@/lib/domain/money/money';
import type { Dependencies } from '@/lib/services/dependencies';

// Each function inserts directly, without the services' rules or alerts, and returns the new id.

type TransactionFields = Pick<Transaction, 'accountId'> & Partial<Transaction>;

export async function seedAccount(
  { database, crypto }: Dependencies,
  fields: Partial<Account> = {},
) {
  const account = buildAccount({
    id: crypto.createId(),
    name: 'Checking',
    type: 'checking',
    openingBalance: 0,
    openingDate: '2027-01-01',
    ...fields,
  });
  await database.runTransaction((connection) => insertAccount(connection, account));
  return account.id;
}

export async function seedCategoryGroup(
  { database, crypto }: Dependencies,
  fields: Partial<CategoryGroup> = {},
) {
  const groups = await database.runExclusive(selectCategoryGroups);
  const group = {
    id: crypto.createId(),
    name: 'Everyday',
    targetPercent: null,
    sort: groups.length,
    ...fields,
  };
  await database.runTransaction((connection) => insertCategoryGroup(connection, group));
  return group.id;
}

/** Without a `groupId`, uses the first group and creates one if there is none. */
export async function seedCategory(dependencies: Dependencies, fields: Partial<Category> = {}) {
  const { database, crypto } = dependencies;
  const [firstGroup] = await database.runExclusive(selectCategoryGroups);
  const categories = await database.runExclusive(selectCategories);
  const category: Category = {
    id: crypto.createId(),
    groupId: firstGroup?.id ?? (await seedCategoryGroup(dependencies)),
    name: 'Food',
    icon: 'basket',
    targetAmount: null,
    sort: categories.length,
    archived: false,
    ...fields,
  };
  await database.runTransaction((connection) => insertCategory(connection, category));
  return category.id;
}

export async function seedAssignment(
  { database, crypto }: Dependencies,
  fields: Omit<BudgetEntry, 'id'>,
) {
  const entry = { id: crypto.createId(), ...fields };
  await database.runTransaction((connection) => upsertBudgetEntries(connection, [entry]));
  return entry.id;
}

function buildSeedTransaction({ clock, crypto }: Dependencies, fields: TransactionFields) {
  return buildTransaction({
    id: crypto.createId(),
    date: clock.getToday(),
    amount: -10_00,
    payee: 'Megamart',
    source: 'manual',
    createdAt: clock.getTimestamp(),
    ...fields,
  });
}

export async function seedTransaction(dependencies: Dependencies, fields: TransactionFields) {
  const transaction = buildSeedTransaction(dependencies, fields);
  await dependencies.database.runTransaction((connection) =>
    insertTransactions(connection, [transaction]),
  );
  return transaction.id;
}

/** Returns the ids of the row in `accountId` and of its opposite in `transferAccountId`. */
export async function seedTransfer(
  dependencies: Dependencies,
  { transferAccountId, ...fields }: TransactionFields & { transferAccountId: string },
) {
  const pair = buildTransferPair(buildSeedTransaction(dependencies, { payee: '', ...fields }), {
    id: dependencies.crypto.createId(),
    accountId: transferAccountId,
  });
  await dependencies.database.runTransaction((connection) => insertTransactions(connection, pair));
  return pair.map(({ id }) => id);
}

export async function seedSplit(
  dependencies: Dependencies,
  { parts, ...fields }: TransactionFields & { parts: Pick<SplitPart, 'categoryId' | 'amount'>[] },
) {
  const amount = sumField(parts, 'amount');
  const transactionId = await seedTransaction(dependencies, { ...fields, kind: 'split', amount });
  await dependencies.database.runTransaction((connection) =>
    insertSplitParts(
      connection,
      parts.map((part, partIndex) => ({ ...part, transactionId, partIndex })),
    ),
  );
  return transactionId;
}

/** `nextDate` defaults to `startDate`. */
export async function seedRecurringRule(
  { database, crypto }: Dependencies,
  fields: Pick<RecurringRule, 'accountId' | 'startDate'> & Partial<RecurringRule>,
) {
  const rule: RecurringRule = {
    id: crypto.createId(),
    kind: 'standard',
    categoryId: null,
    transferAccountId: null,
    payee: 'Rent',
    memo: '',
    amount: -1450_00,
    frequency: 'monthly',
    endDate: null,
    nextDate: fields.startDate,
    active: true,
    ...fields,
  };
  await database.runTransaction((connection) => insertRecurringRule(connection, rule));
  return rule.id;
}
