import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import {
  dismissBackupReminder,
  setAmountsHidden,
} from '@/lib/services/accounts/displayPreferences';

export function useSetAmountsHidden() {
  return useServiceMutation(setAmountsHidden);
}

export function useDismissBackupReminder() {
  return useServiceMutation(dismissBackupReminder);
}
