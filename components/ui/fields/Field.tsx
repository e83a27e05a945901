import { useEffect, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Text } from '../text/Text';

export type FieldProps = { label: string; hint?: string; error?: string };

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <Text role="alert" variant="label" color="negative">
      {message}
    </Text>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
  ref,
  onLayout,
}: FieldProps & { children: ReactNode; ref?: Ref<View>; onLayout?: () => void }) {
  return (
    <View ref={ref} collapsable={false} onLayout={onLayout} style={styles.field}>
      <Text aria-hidden variant="heading" color="textMuted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="label" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: 2 },
});

/** The one input outline, shared by text fields, selects and search. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SIZES.rowPaddingHorizontal,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.negative },
}));
