import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  createGroupFormSchema,
  type GroupDraft,
  type GroupFormValues,
  type GroupLayout,
} from '@/lib/domain/categories/groupLayout';
import type { BudgetMethod } from '@/lib/domain/ledger/settings';

export type GroupForm = UseFormReturn<GroupFormValues, unknown, GroupLayout>;

export function useGroupForm(method: BudgetMethod, initialDrafts: GroupDraft[]): GroupForm {
  return useForm({
    resolver: zodResolver(createGroupFormSchema(method)),
    defaultValues: { groups: initialDrafts },
  });
}

/** The drafts are edited as one value, because one action can change several of them. */
export function useGroupDrafts({ control, setValue, trigger, getFieldState }: GroupForm) {
  const drafts = useWatch({ control, name: 'groups' });

  function setDrafts(nextDrafts: GroupDraft[]) {
    setValue('groups', nextDrafts, { shouldDirty: true });
    if (getFieldState('groups').invalid) void trigger();
  }

  return [drafts, setDrafts] as const;
}
