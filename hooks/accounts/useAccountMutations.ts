import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import type { AccountInput } from '@/lib/domain/accounts/accountInput';
import type { MinorUnits } from '@/lib/domain/money/money';
import { addBalanceAdjustment } from '@/lib/services/accounts/addBalanceAdjustment';
import { archiveAccount, unarchiveAccount } from '@/lib/services/accounts/archiveAccount';
import { deleteAccount } from '@/lib/services/accounts/deleteAccount';
import { saveAccount } from '@/lib/services/accounts/saveAccount';

export function useSaveAccount(accountId: string | undefined) {
  return useServiceMutation((dependencies, input: AccountInput) =>
    saveAccount(dependencies, { ...input, accountId }),
  );
}

export function useArchiveAccount() {
  return useExclusiveMutation(archiveAccount);
}

export function useUnarchiveAccount() {
  return useServiceMutation(unarchiveAccount);
}

export function useDeleteAccount() {
  return useExclusiveMutation(deleteAccount, 'The account wasn’t deleted. Try again.');
}

export function useAddBalanceAdjustment(accountId: string) {
  return useServiceMutation((dependencies, input: { bankBalance: MinorUnits }) =>
    addBalanceAdjustment(dependencies, { ...input, accountId }),
  );
}
