import { useState } from 'react';
import { BUDGET_METHOD_OPTIONS } from '@/components/ledger/budgetMethodOptions';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { OptionList } from '@/components/ui/fields/OptionList';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useSaveGroupLayout } from '@/hooks/categories/useCategoryMutations';
import type { CategoryLists } from '@/hooks/categories/useCategoryQueries';
import { useGroupDrafts, useGroupForm } from '@/hooks/categories/useGroupForm';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import {
  buildGroupDrafts,
  REQUIRED_PERCENT_TOTAL,
  sumDraftPercents,
  toFiftyThirtyTwentyDrafts,
} from '@/lib/domain/categories/groupLayout';
import type { BudgetMethod } from '@/lib/domain/ledger/settings';
import { CategoryListsLoader } from '../CategoryListsLoader';
import { GroupListEditor } from './GroupListEditor';
import { GroupMembershipEditor } from './GroupMembershipEditor';
import { PercentTotal } from './PercentTotal';

const STEP_TEXTS = {
  method: { title: 'Budgeting method', description: 'Switching keeps every category and amount.' },
  groups: { title: 'Your groups', description: 'Give each group a share of your monthly income.' },
  membership: {
    title: 'Choose groups',
    description: 'Which group does each category belong to?',
  },
};

const METHOD_STEPS: Record<BudgetMethod, (keyof typeof STEP_TEXTS)[]> = {
  envelope: ['method'],
  zeroBased: ['method'],
  fiftyThirtyTwenty: ['method', 'membership'],
  custom: ['method', 'groups', 'membership'],
};

function MethodForm({ groups, categories }: CategoryLists) {
  const { settings } = useAppEnvironment();
  const [initialMethod] = useState(settings.method);
  const [method, setMethod] = useState(initialMethod);
  const [stepIndex, setStepIndex] = useState(0);
  const storedDrafts = buildGroupDrafts(groups, categories);
  const form = useGroupForm(method, storedDrafts);
  const [drafts] = useGroupDrafts(form);
  const submitForm = useFormSubmit(form, useSaveGroupLayout(), () => {
    closeScreen();
    showToast({ message: 'Budgeting method changed' });
  });
  const steps = METHOD_STEPS[method].filter(
    (name) => name !== 'membership' || categories.length > 0,
  );
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const percentTotal = sumDraftPercents(drafts);
  const isTotalInvalid = step === 'groups' && percentTotal !== REQUIRED_PERCENT_TOTAL;

  function selectMethod(nextMethod: BudgetMethod) {
    if (nextMethod === method) return;
    const usesPreset = nextMethod === 'fiftyThirtyTwenty';
    setMethod(nextMethod);
    form.reset({ groups: usesPreset ? toFiftyThirtyTwentyDrafts(storedDrafts) : storedDrafts });
  }

  async function showNextStep() {
    if (step === 'method' || (await form.trigger())) setStepIndex(stepIndex + 1);
  }

  return (
    <Sheet
      title={STEP_TEXTS[step].title}
      hasOwnScrollView
      hasUnsavedInput={form.formState.isDirty}
      actions={
        stepIndex > 0 && (
          <IconButton
            icon="chevron-back"
            label="Previous step"
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )
      }
      footer={
        <>
          {step === 'groups' && <PercentTotal total={percentTotal} />}
          <Button
            label={isLastStep ? 'Switch method' : 'Continue'}
            isDisabled={method === initialMethod || isTotalInvalid}
            onPress={isLastStep ? submitForm : showNextStep}
          />
        </>
      }
    >
      {/* The key starts each step at the top. */}
      <ContentScrollView key={step} bottomPadding={SPACING.xs}>
        <Text color="textSecondary">{STEP_TEXTS[step].description}</Text>
        {step === 'method' && (
          <OptionList options={BUDGET_METHOD_OPTIONS} value={method} onChange={selectMethod} />
        )}
        {step === 'groups' && <GroupListEditor form={form} hasPercents />}
        {step === 'membership' && <GroupMembershipEditor form={form} categories={categories} />}
      </ContentScrollView>
    </Sheet>
  );
}

export function MethodSheet() {
  return (
    <CategoryListsLoader title={STEP_TEXTS.method.title}>
      {(lists) => <MethodForm {...lists} />}
    </CategoryListsLoader>
  );
}
