import { BUDGET_METHOD_OPTIONS } from '@/components/ledger/budgetMethodOptions';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { OptionList } from '@/components/ui/fields/OptionList';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Headline } from '@/components/ui/text/Headline';
import type { OnboardingChoices } from '@/lib/domain/onboarding/starterBudget';

type Props = {
  choices: OnboardingChoices;
  onChange: (changes: Partial<OnboardingChoices>) => void;
};

export function MethodStep({ choices, onChange }: Props) {
  return (
    <ContentScrollView>
      <Headline
        firstLine="Pick a way"
        secondLine="to budget."
        description="You can switch later and keep every amount."
      />
      <OptionList
        options={BUDGET_METHOD_OPTIONS}
        value={choices.method}
        onChange={(method) => onChange({ method })}
      />
      <RowGroup>
        <SwitchRow
          title="Add starter categories"
          subtitle="Housing, Groceries, Eating out and more. Rename or remove any of them."
          value={choices.hasStarterCategories}
          onChange={(hasStarterCategories) => onChange({ hasStarterCategories })}
        />
      </RowGroup>
    </ContentScrollView>
  );
}
