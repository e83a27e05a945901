import { useFormatters } from '@/hooks/app/useFormatters';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast } from '@/hooks/ui/toastStore';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import type { RuleSource } from '@/lib/domain/recurring/ruleDraft';
import type { RuleFormOutput } from '@/lib/domain/recurring/ruleForm';
import {
  deleteRule,
  pauseRule,
  restoreOccurrence,
  resumeRule,
  skipOccurrence,
} from '@/lib/services/recurring/ruleActions';
import { saveRule } from '@/lib/services/recurring/saveRule';

export function useSaveRule(source: RuleSource) {
  return useServiceMutation((dependencies, output: RuleFormOutput) =>
    saveRule(dependencies, { ...source, ...output }),
  );
}

export function usePauseRule() {
  return useServiceMutation(pauseRule);
}

export function useResumeRule() {
  return useServiceMutation(resumeRule);
}

export function useDeleteRule() {
  return useServiceMutation(deleteRule);
}

/** Returns the function that skips a rule's next date and offers to undo that. */
export function useSkipNextDate(): (rule: RecurringRule) => void {
  const { formatDate } = useFormatters();
  const skipMutation = useServiceMutation(skipOccurrence);
  const restoreMutation = useServiceMutation(restoreOccurrence);

  return function skipNextDate({ id, nextDate }) {
    const occurrenceKey = { ruleId: id, date: nextDate };

    function undoSkip() {
      playHaptic('undo');
      restoreMutation.mutate(occurrenceKey);
    }

    skipMutation.mutate(occurrenceKey, {
      onSuccess: () =>
        showToast({
          message: `Skipped ${formatDate(nextDate)}`,
          action: { label: 'Undo', onPress: undoSkip },
        }),
    });
  };
}
