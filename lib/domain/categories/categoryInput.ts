import { z } from 'zod';
import { createOptionalTypedAmountSchema, nameSchema } from '../fieldSchemas';
import { CATEGORY_ICONS, type Category } from '../ledger/category';
import type { AmountNotation } from '../money/typedAmount';
import { normalizeSearchText } from '../searchText';

/** Without `id` it describes a new category. An omitted field retains its value or its default. */
export type CategoryInput = Pick<Category, 'name'> & Partial<Omit<Category, 'sort'>>;

export type CategoryFormValues = Pick<Category, 'name' | 'icon' | 'groupId'> & {
  targetAmount: string;
};

/**
 * `existingNames` are refused, ignoring case and accents, so that each picker option is distinct.
 */
export function createCategoryFormSchema(
  amountNotation: AmountNotation,
  existingNames: readonly string[],
): z.ZodType<CategoryInput, CategoryFormValues> {
  const normalizedNames = new Set(existingNames.map(normalizeSearchText));
  return z.object({
    name: nameSchema.refine(
      (name) => !normalizedNames.has(normalizeSearchText(name)),
      'You already have a category with this name.',
    ),
    icon: z.enum(CATEGORY_ICONS),
    groupId: z.string(),
    targetAmount: createOptionalTypedAmountSchema(amountNotation)
      .refine((amount) => amount === null || amount >= 0, 'A target can’t be negative.')
      .transform((amount) => (amount === 0 ? null : amount)),
  });
}
