import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { SPACING } from '@/constants/layout';
import {
  useArchiveAccount,
  useDeleteAccount,
  useUnarchiveAccount,
} from '@/hooks/accounts/useAccountMutations';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast } from '@/hooks/ui/toastStore';
import type { AccountDetails } from '@/lib/domain/accounts/accountDetails';
import { describeArchiving, describeDeletion, describeUnarchiving } from './removalMessages';

type Props = { account: AccountDetails };

export function AccountRemovalActions({ account }: Props) {
  const [openDialog, setOpenDialog] = useState<'archive' | 'delete'>();
  const archiveMutation = useArchiveAccount();
  const unarchiveMutation = useUnarchiveAccount();
  const deleteMutation = useDeleteAccount();

  function closeDialog() {
    setOpenDialog(undefined);
  }

  function finishRemoval(message: string) {
    closeDialog();
    playHaptic('delete');
    showToast({ message });
    router.dismissTo('/');
  }

  function archiveAccount() {
    archiveMutation.mutate(account.id, { onSuccess: () => finishRemoval('Account archived') });
  }

  function unarchiveAccount() {
    unarchiveMutation.mutate(account.id, {
      onSuccess: () => showToast({ message: describeUnarchiving(account) }),
    });
  }

  function deleteAccount() {
    deleteMutation.mutate(account.id, { onSuccess: () => finishRemoval('Account deleted') });
  }

  return (
    <View style={styles.actions}>
      <Button
        label={account.archived ? 'Unarchive' : 'Archive'}
        icon="archive-outline"
        variant="secondary"
        onPress={account.archived ? unarchiveAccount : () => setOpenDialog('archive')}
        style={styles.button}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="destructive"
        onPress={() => setOpenDialog('delete')}
        style={styles.button}
      />
      {openDialog === 'archive' && (
        <ConfirmDialog
          icon="archive-outline"
          title={`Archive ${account.name}?`}
          message={describeArchiving(account)}
          confirmLabel="Archive account"
          isLoading={archiveMutation.isPending}
          onConfirm={archiveAccount}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          icon="trash-outline"
          title={`Delete ${account.name}?`}
          message={describeDeletion(account)}
          confirmLabel="Delete account"
          isDestructive
          isLoading={deleteMutation.isPending}
          onConfirm={deleteAccount}
          alternative={
            account.archived ? undefined : { label: 'Archive instead', onPress: archiveAccount }
          }
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
