import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { IsoMonth } from '@/lib/domain/dates/months';
import type { RuleSource } from '@/lib/domain/recurring/ruleDraft';
import { getRecurringOverview } from '@/lib/services/recurring/getRecurringOverview';
import { getRuleEditorData } from '@/lib/services/recurring/getRuleEditorData';
import { listSuggestions } from '@/lib/services/recurring/suggestions';

/** While another month loads, the result is still the previous one, with its own `month`. */
export function useRecurringOverview(month: IsoMonth) {
  return useServiceQuery(
    ['recurringOverview', month],
    (dependencies) => getRecurringOverview(dependencies, month),
    { keepsPreviousData: true },
  );
}

export function useRuleSuggestions() {
  return useServiceQuery(['ruleSuggestions'], listSuggestions);
}

export function useRuleEditorData(source: RuleSource) {
  return useServiceQuery(['ruleEditorData', source], (dependencies) =>
    getRuleEditorData(dependencies, source),
  );
}
