import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { completeOnboarding } from '@/lib/services/onboarding/completeOnboarding';

export function useCompleteOnboarding() {
  return useExclusiveMutation(completeOnboarding);
}
