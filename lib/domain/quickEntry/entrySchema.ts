import { z } from 'zod';
import { createTypedAmountSchema, nonZeroAmountSchema } from '../fieldSchemas';
import { toClassification } from '../ledger/categoryChoice';
import { createMemoSchema, createPayeeSchema } from '../transactions/textSchemas';
import type { TransactionInput } from '../transactions/transactionInput';
import type { EntryContext } from './entryContext';
import { UNTRACKED_ACCOUNT, type ChoiceValue, type EntryValues } from './entryValues';
import { resolveEntry, type ResolvedEntry } from './resolveEntry';

/** Text with a match becomes a selection before validation, so any text that remains has none. */
function createChoiceSchema(noMatchMessage: string) {
  return z.custom<ChoiceValue>().refine(({ text }) => text.trim() === '', noMatchMessage);
}

const categorySchema = createChoiceSchema('Create this category or choose another.');
const accountSchema = createChoiceSchema('No account has that name.');
const dateSchema = createChoiceSchema('Enter a valid date, or use the calendar.');

/** Returns the rules of the fields that `entry` shows. */
function createFieldsSchema(entry: ResolvedEntry, context: EntryContext) {
  const amountSchema = createTypedAmountSchema(context.amountNotation).pipe(nonZeroAmountSchema);
  const schema = z.object({
    amountText: amountSchema,
    payee: createPayeeSchema(context.editedTransaction?.payee),
    category: categorySchema,
    date: dateSchema,
    account: accountSchema,
    memo: createMemoSchema(context.editedTransaction?.memo),
  });

  if (entry.categoryChoice === 'transfer') {
    const hasTransferAccount = () => entry.transferAccountId !== null;
    return schema.extend({
      transferAccount: accountSchema.refine(hasTransferAccount, 'Choose the other account.'),
    });
  }
  if (entry.categoryChoice === 'split') {
    const partSchema = z.object({ category: categorySchema, amountText: amountSchema });
    return schema.extend({
      parts: z.array(partSchema).refine(() => entry.remainder === 0, {
        message: 'The parts must add up to the total.',
        path: [entry.partAmounts.length - 1, 'amountText'],
      }),
    });
  }
  return schema;
}

function toTransactionInput(
  values: EntryValues,
  entry: ResolvedEntry,
  context: EntryContext,
): TransactionInput {
  const { amount, date, categoryChoice, transferAccountId, partAmounts } = entry;
  const hasOtherSide = transferAccountId !== null && transferAccountId !== UNTRACKED_ACCOUNT;
  return {
    transactionId: context.editedTransaction?.id,
    accountId: entry.account.id,
    amount,
    date,
    categoryChoice,
    payee: values.payee.trim(),
    memo: values.memo.trim(),
    transferAccountId: hasOtherSide ? transferAccountId : undefined,
    parts: values.parts.map(({ category }, index) => ({
      categoryId: toClassification(category.selection ?? 'uncategorized').categoryId,
      amount: partAmounts[index],
    })),
    isIncludedInOpeningBalance: values.isIncludedInOpeningBalance,
  };
}

export function createEntrySchema(context: EntryContext): z.ZodType<TransactionInput, EntryValues> {
  return z.custom<EntryValues>().transform((values, refinementContext) => {
    const entry = resolveEntry(values, context);
    const { error } = createFieldsSchema(entry, context).safeParse(values);
    for (const { path, message } of error?.issues ?? []) {
      refinementContext.addIssue({ code: 'custom', path, message });
    }
    return toTransactionInput(values, entry, context);
  });
}
