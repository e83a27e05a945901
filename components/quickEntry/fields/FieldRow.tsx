import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from '@/components/ui/fields/Field';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useHasTallLayout } from '@/hooks/quickEntry/useHasTallLayout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { FieldFrame } from './FieldFrame';

type FieldRowProps = {
  /** A split part has none. */
  label?: string;
  onPressLabel?: () => void;
  isActive: boolean;
  error: string | undefined;
  children: ReactNode;
};

/** One line of the card of fields. */
export function FieldRow({ label, onPressLabel, isActive, error, children }: FieldRowProps) {
  const styles = useStyles();
  const hasTallLayout = useHasTallLayout();
  return (
    <FieldFrame isActive={isActive} style={isActive && styles.activeRow}>
      <View style={[styles.line, hasTallLayout && styles.tallLine]}>
        {label !== undefined && (
          <Pressable aria-hidden tabIndex={-1} onPress={onPressLabel} style={styles.label}>
            <Text variant="chip" color={isActive ? 'text' : 'textMuted'}>
              {label}
            </Text>
          </Pressable>
        )}
        {children}
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  activeRow: { backgroundColor: colors.pressedOverlay },
  line: { flexDirection: 'row', paddingRight: SIZES.rowPaddingHorizontal },
  tallLine: { paddingVertical: (SIZES.input - SIZES.touchTarget) / 2 },
  label: { minWidth: 98, justifyContent: 'center', paddingHorizontal: SIZES.rowPaddingHorizontal },
  error: { paddingHorizontal: SIZES.rowPaddingHorizontal, paddingBottom: SPACING.sm },
}));
