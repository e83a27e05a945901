import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { completeOnboarding } from '@/lib/services/onboarding/completeOnboarding';

export function useCompleteOnboarding() {
  return useServiceMutation(completeOnboarding);
}
