import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getLastBackupDisplay } from '@/components/backup/lastBackupDisplay';
import { TextField } from '@/components/ui/fields/TextField';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useEraseAllData } from '@/hooks/settings/useEraseAllData';

type Props = { onClose: () => void };

const CONFIRMATION_TEXT = 'DELETE';

export function EraseDialog({ onClose }: Props) {
  const environment = useAppEnvironment();
  const lastBackup = getLastBackupDisplay(environment, useFormatters());
  const [typedText, setTypedText] = useState('');
  const erasure = useEraseAllData();
  const premiumText = environment.settings.premium ? ' You keep Premium.' : '';

  function eraseData() {
    Keyboard.dismiss();
    erasure.mutate(undefined, { onSuccess: onClose });
  }

  function openBackup() {
    onClose();
    router.navigate('/backup');
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title="Erase all data?"
      message={`Every account, transaction and budget on this phone will be gone for good. ${lastBackup.label}.${premiumText}`}
      confirmLabel="Erase everything"
      isDestructive
      isConfirmDisabled={typedText.trim() !== CONFIRMATION_TEXT}
      isLoading={erasure.isPending}
      alternative={{ label: 'Back up first', onPress: openBackup }}
      onConfirm={eraseData}
      onClose={onClose}
    >
      <View style={styles.field}>
        <TextField
          label={`Type “${CONFIRMATION_TEXT}” to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: SPACING.sm },
});
