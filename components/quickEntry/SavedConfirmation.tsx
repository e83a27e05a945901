import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { TransactionInput } from '@/lib/domain/transactions/transactionInput';

type Props = { savedInput: TransactionInput };

export function SavedConfirmation({ savedInput }: Props) {
  const amountText = useFormatters().formatSignedMoney(savedInput.amount);
  const summary = savedInput.payee === '' ? 'Saved' : `Saved ${savedInput.payee},`;
  const message = `${summary} ${amountText}`;
  // Depends on savedInput, so that an identical second entry is announced too.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, savedInput]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-label={message}
      entering={FadeIn.duration(DURATIONS_MS.fade)}
      style={styles.line}
    >
      <Icon name="checkmark-circle" size={14} color="positiveFill" />
      <Text variant="label" color="textMuted" numberOfLines={1} style={styles.summary}>
        {summary}
      </Text>
      <Text variant="label" color="textMuted" style={styles.amount}>
        {amountText}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summary: { flexShrink: 1 },
  amount: { flexShrink: 0 },
});
