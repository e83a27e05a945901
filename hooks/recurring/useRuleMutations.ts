import { useServiceMutation } from '@/hooks/app/useServiceMutation';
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

export function useSkipOccurrence() {
  return useServiceMutation(skipOccurrence);
}

export function useRestoreOccurrence() {
  return useServiceMutation(restoreOccurrence);
}
