import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useSaveGroupLayout } from '@/hooks/categories/useCategoryMutations';
import type { CategoryLists } from '@/hooks/categories/useCategoryQueries';
import { useGroupDrafts, useGroupForm } from '@/hooks/categories/useGroupForm';
import { closeScreen } from '@/hooks/ui/navigation';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import {
  buildGroupDrafts,
  REQUIRED_PERCENT_TOTAL,
  sumDraftPercents,
} from '@/lib/domain/categories/groupLayout';
import { usesPercentages } from '@/lib/domain/ledger/settings';
import { CategoryListsLoader } from '../CategoryListsLoader';
import { GroupListEditor } from './GroupListEditor';
import { PercentTotal } from './PercentTotal';

function GroupsForm({ groups, categories }: CategoryLists) {
  const { method } = useAppEnvironment().settings;
  const form = useGroupForm(method, buildGroupDrafts(groups, categories));
  const submitForm = useFormSubmit(form, useSaveGroupLayout(), closeScreen);
  const [drafts] = useGroupDrafts(form);
  const hasPercents = usesPercentages(method);
  const percentTotal = sumDraftPercents(drafts);
  return (
    <Sheet
      title="Groups"
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <>
          {hasPercents && <PercentTotal total={percentTotal} />}
          <Button
            label="Save groups"
            isDisabled={hasPercents && percentTotal !== REQUIRED_PERCENT_TOTAL}
            onPress={submitForm}
          />
        </>
      }
    >
      <GroupListEditor form={form} hasPercents={hasPercents} />
    </Sheet>
  );
}

export function GroupsSheet() {
  return (
    <CategoryListsLoader title="Groups">{(lists) => <GroupsForm {...lists} />}</CategoryListsLoader>
  );
}
