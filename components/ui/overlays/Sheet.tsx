import { useState } from 'react';
import { Keyboard } from 'react-native';
import { closeScreen, useAndroidBack } from '@/hooks/ui/navigation';
import { ConfirmDialog } from './Dialog';
import { ModalOverlay, Overlay } from './Overlay';
import { SheetPanel, type SheetContentProps } from './SheetPanel';

type Props = SheetContentProps & {
  /** Requires a confirmation before any dismissal of the sheet. */
  hasUnsavedInput?: boolean;
};

function useDiscardConfirmation(hasUnsavedInput: boolean, onClose: () => void) {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirming(true);
    else onClose();
  }

  function discardInput() {
    setIsConfirming(false);
    onClose();
  }

  const dialog = isConfirming && (
    <ConfirmDialog
      icon="create-outline"
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardInput}
      onClose={() => setIsConfirming(false)}
    />
  );
  return { requestClose, dialog };
}

/** The sheet of a route in app/(sheets). Dismissing it closes the route. */
export function Sheet({ hasUnsavedInput = false, ...contentProps }: Props) {
  const { requestClose, dialog } = useDiscardConfirmation(hasUnsavedInput, closeScreen);
  useAndroidBack(requestClose);
  return (
    <Overlay onDismiss={requestClose}>
      <SheetPanel {...contentProps} onDismiss={requestClose} />
      {dialog}
    </Overlay>
  );
}

/** The same sheet without a route, for a choice that returns a value. Visible while mounted. */
export function ModalSheet({
  hasUnsavedInput = false,
  onClose,
  ...contentProps
}: Props & { onClose: () => void }) {
  const { requestClose, dialog } = useDiscardConfirmation(hasUnsavedInput, onClose);
  return (
    <ModalOverlay label={contentProps.title} onDismiss={requestClose}>
      <SheetPanel {...contentProps} onDismiss={requestClose} />
      {dialog}
    </ModalOverlay>
  );
}
