import { useFormatters } from '@/hooks/app/useFormatters';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast, showUndoToast } from '@/hooks/ui/toastStore';
import type { RuleSuggestion } from '@/lib/domain/recurring/suggestions';
import {
  acceptSuggestion,
  dismissSuggestion,
  restoreSuggestion,
} from '@/lib/services/recurring/suggestions';

export function useAcceptSuggestion(): (suggestion: RuleSuggestion) => void {
  const { formatDate } = useFormatters();
  const { mutate } = useServiceMutation(acceptSuggestion);
  return (suggestion) =>
    mutate(suggestion, {
      onSuccess: () => {
        playHaptic('save');
        showToast({ message: `Added, starting ${formatDate(suggestion.nextDate)}` });
      },
    });
}

export function useDismissSuggestion(): (suggestion: RuleSuggestion) => void {
  const dismissMutation = useServiceMutation(dismissSuggestion);
  const restoreMutation = useServiceMutation(restoreSuggestion);

  return (suggestion) =>
    dismissMutation.mutate(suggestion, {
      onSuccess: () =>
        showUndoToast('Suggestion dismissed', () => restoreMutation.mutate(suggestion)),
    });
}
