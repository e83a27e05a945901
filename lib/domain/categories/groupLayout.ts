import { z } from 'zod';
import { groupItems } from '../collections';
import { nameSchema } from '../fieldSchemas';
import type { Category, CategoryGroup } from '../ledger/category';
import { usesPercentages, type BudgetMethod } from '../ledger/settings';
import { FIFTY_THIRTY_TWENTY_GROUPS } from '../onboarding/starterBudget';
import { normalizeSearchText } from '../searchText';

/** A group while it is edited. `id` is temporary until a new group is saved. */
export type GroupDraft = { id: string; name: string; percentText: string; categoryIds: string[] };

export type GroupFormValues = { groups: GroupDraft[] };

/** The method, and every group in order with its categories in order. */
export type GroupLayout = {
  method: BudgetMethod;
  groups: (Omit<CategoryGroup, 'sort'> & { categoryIds: string[] })[];
};

export const REQUIRED_PERCENT_TOTAL = 100;

export function sumDraftPercents(drafts: readonly GroupDraft[]): number {
  return drafts.reduce((total, { percentText }) => total + Number(percentText), 0);
}

export function hasValidPercents({ method, groups }: GroupLayout): boolean {
  const percentTotal = groups.reduce((total, { targetPercent }) => total + (targetPercent ?? 0), 0);
  return !usesPercentages(method) || percentTotal === REQUIRED_PERCENT_TOTAL;
}

export function createGroupFormSchema(
  method: BudgetMethod,
): z.ZodType<GroupLayout, GroupFormValues> {
  const groupSchema = z
    .object({
      id: z.string(),
      name: nameSchema,
      percentText: z.string().regex(/^\d*$/),
      categoryIds: z.array(z.string()),
    })
    .transform(({ percentText, ...group }) => ({
      ...group,
      targetPercent: percentText === '' && !usesPercentages(method) ? null : Number(percentText),
    }));
  return z
    .object({ groups: z.array(groupSchema).min(1) })
    .transform(({ groups }) => ({ method, groups }))
    .refine(hasValidPercents, { path: ['groups'], message: 'The percentages must total 100.' });
}

export function buildGroupDrafts(
  groups: readonly CategoryGroup[],
  categories: readonly Category[],
): GroupDraft[] {
  const categoriesByGroupId = groupItems(categories, ({ groupId }) => groupId);
  return groups.map(({ id, name, targetPercent }) => ({
    id,
    name,
    percentText: targetPercent === null ? '' : String(targetPercent),
    categoryIds: (categoriesByGroupId.get(id) ?? []).map((category) => category.id),
  }));
}

/**
 * Preserves a group that is already named Needs, Wants or Savings. Other categories start in Needs.
 */
export function toFiftyThirtyTwentyDrafts(drafts: readonly GroupDraft[]): GroupDraft[] {
  const presetDrafts = FIFTY_THIRTY_TWENTY_GROUPS.map(({ name, targetPercent }) => ({
    id: `new-${name}`,
    categoryIds: [],
    ...drafts.find((draft) => normalizeSearchText(draft.name) === normalizeSearchText(name)),
    name,
    percentText: String(targetPercent),
  }));
  const ungroupedCategoryIds = drafts
    .filter((draft) => !presetDrafts.some(({ id }) => id === draft.id))
    .flatMap(({ categoryIds }) => categoryIds);
  return moveCategories(presetDrafts, ungroupedCategoryIds, presetDrafts[0].id);
}

/** Appends `categoryIds` to the group `groupId` and removes them from the other groups. */
export function moveCategories(
  drafts: readonly GroupDraft[],
  categoryIds: readonly string[],
  groupId: string,
): GroupDraft[] {
  return drafts.map((draft) => ({
    ...draft,
    categoryIds:
      draft.id === groupId
        ? [...new Set([...draft.categoryIds, ...categoryIds])]
        : draft.categoryIds.filter((id) => !categoryIds.includes(id)),
  }));
}

export function appendBlankDraft(drafts: readonly GroupDraft[]): GroupDraft[] {
  const usedIds = new Set(drafts.map(({ id }) => id));
  let suffix = 0;
  while (usedIds.has(`new-${suffix}`)) suffix += 1;
  return [...drafts, { id: `new-${suffix}`, name: '', percentText: '', categoryIds: [] }];
}
