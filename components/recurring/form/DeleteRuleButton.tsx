import { useState } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { useDeleteRule } from '@/hooks/recurring/useRuleMutations';
import { playHaptic } from '@/hooks/ui/haptics';
import { closeScreen } from '@/hooks/ui/navigation';

type Props = { ruleId: string };

export function DeleteRuleButton({ ruleId }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteRule();

  function confirmDeletion() {
    setIsConfirming(false);
    deleteMutation.mutate(ruleId, {
      onSuccess: () => {
        playHaptic('delete');
        closeScreen();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete recurring"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title="Delete this recurring transaction?"
          message="It stops repeating and leaves your forecast. Past transactions are kept."
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
