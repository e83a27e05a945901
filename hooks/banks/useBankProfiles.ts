import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import {
  deleteBankProfile,
  listBankProfiles,
  updateBankProfile,
} from '@/lib/services/banks/bankProfiles';

export function useBankProfiles() {
  return useServiceQuery(['bankProfiles'], listBankProfiles);
}

export function useUpdateBankProfile() {
  return useServiceMutation(updateBankProfile);
}

export function useDeleteBankProfile() {
  return useServiceMutation(deleteBankProfile);
}
