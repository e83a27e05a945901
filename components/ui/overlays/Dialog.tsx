import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Button } from '../controls/Button';
import { FocusedFieldContext } from '../layout/ContentScrollView';
import { IconTile } from '../layout/Tiles';
import type { IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { ModalOverlay } from './Overlay';

type DialogProps = { label: string; onClose: () => void; children: ReactNode };

/** A centered card above the current screen. Visible while mounted. */
export function Dialog({ label, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay label={label} onDismiss={onClose}>
      <View style={[styles.frame, { paddingBottom: insets.bottom + SPACING.md }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.card}
          contentContainerStyle={styles.content}
        >
          {/* A field in the dialog is not inside the scroll view of the screen beneath. */}
          <FocusedFieldContext value={undefined}>{children}</FocusedFieldContext>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

type ConfirmDialogProps = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The action has started and cannot be stopped, so the dialog stays open. */
  isLoading?: boolean;
  onConfirm: () => void;
  /** A safer choice, such as archiving instead of deleting. */
  alternative?: { label: string; onPress: () => void };
  onClose: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  alternative,
  onClose,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <Dialog label={title} onClose={isLoading ? () => undefined : onClose}>
      <View style={styles.introduction}>
        <IconTile icon={icon} tone={isDestructive ? 'negative' : undefined} />
        <Text role="heading" variant="button" align="center">
          {title}
        </Text>
        <Text variant="message" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      {alternative && <Button variant="secondary" isDisabled={isLoading} {...alternative} />}
      <Button label={cancelLabel} variant="plain" isDisabled={isLoading} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 342,
    borderRadius: RADII.dialog,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
