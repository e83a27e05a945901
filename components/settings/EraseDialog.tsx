import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getLastBackupDisplay } from '@/components/backup/lastBackupDisplay';
import { TextField } from '@/components/ui/fields/TextField';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { Badge } from '@/components/ui/text/Badge';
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
  const { startErasure, isErasing } = useEraseAllData();
  const premiumText = environment.settings.premium ? ' You keep Premium.' : '';
  // The short message keeps the field above the keyboard of a small phone.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const message = isKeyboardVisible
    ? 'This can’t be undone.'
    : `Every account, transaction and budget on this phone will be gone for good.${premiumText}`;

  function eraseData() {
    Keyboard.dismiss();
    startErasure(onClose);
  }

  function openBackup() {
    onClose();
    router.navigate('/backup');
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title="Erase all data?"
      message={message}
      confirmLabel="Erase everything"
      isDestructive
      isConfirmDisabled={typedText.trim() !== CONFIRMATION_TEXT}
      isLoading={isErasing}
      alternative={{ label: 'Back up first', onPress: openBackup }}
      onConfirm={eraseData}
      onClose={onClose}
    >
      <View style={styles.badge}>
        <Badge icon="archive-outline" {...lastBackup} />
      </View>
      <View style={styles.field}>
        <TextField
          label={`Type “${CONFIRMATION_TEXT}” to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', marginTop: -SPACING.sm, marginBottom: SPACING.md },
  field: { marginBottom: SPACING.sm },
});
