import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { deleteBankProfile, updateBankProfile } from '@/lib/services/banks/bankProfiles';

export function useUpdateBankProfile() {
  return useServiceMutation(updateBankProfile);
}

export function useDeleteBankProfile() {
  return useExclusiveMutation(deleteBankProfile);
}
