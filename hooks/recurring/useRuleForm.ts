import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { RuleEditorData } from '@/lib/domain/recurring/ruleDraft';
import {
  createBlankRuleFormValues,
  createRuleFormSchema,
  toRuleFormValues,
  type RuleFormOutput,
  type RuleFormValues,
} from '@/lib/domain/recurring/ruleForm';

export type RuleForm = UseFormReturn<RuleFormValues, unknown, RuleFormOutput>;

export function useRuleForm({ draft, accounts }: RuleEditorData): RuleForm {
  const { today } = useAppEnvironment();
  const { amountNotation } = useFormatters();
  const activeAccountIds = accounts.filter(({ archived }) => !archived).map(({ id }) => id);
  return useForm({
    resolver: zodResolver(createRuleFormSchema(amountNotation, draft.template)),
    defaultValues: draft.template
      ? toRuleFormValues(draft.template, amountNotation)
      : createBlankRuleFormValues(activeAccountIds, today),
  });
}
