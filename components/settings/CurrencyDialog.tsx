import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useCurrencyFormatters } from '@/hooks/app/useCurrencyFormatters';
import { useFormatters } from '@/hooks/app/useFormatters';
import { formatCount } from '@/lib/domain/formatCount';
import { MAX_AMOUNT, toDecimalText } from '@/lib/domain/money/money';
import type { CurrencyChangeEffect } from '@/lib/domain/settings/currencyChange';

type Props = {
  currency: string;
  effect: CurrencyChangeEffect;
  isSaving: boolean;
  onConfirm: () => void;
  onChooseAnother: () => void;
  onBackUp: () => void;
  onClose: () => void;
};

type RoundingProps = {
  currency: string;
  effect: Extract<CurrencyChangeEffect, { status: 'rounded' }>;
};

function RoundingEffect({ currency, effect: { balanceChanges, raisedCount } }: RoundingProps) {
  const { formatMoney } = useFormatters();
  const {
    formatMoney: formatNewMoney,
    formatTypedMoney,
    amountNotation,
  } = useCurrencyFormatters(currency);
  const minorUnitText = formatTypedMoney(toDecimalText(1, amountNotation.minorUnitDigits));
  if (balanceChanges.length === 0) return null;
  return (
    <Card style={styles.effect}>
      <Text variant="heading" color="textMuted">
        Balances after rounding
      </Text>
      {balanceChanges.map(({ id, name, balance, newBalance }) => (
        <View key={id} accessible style={styles.line}>
          <Text variant="chip" color="textSecondary" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="label" color="textMuted" style={styles.amounts}>
            {formatMoney(balance)} → <Text variant="chip">{formatNewMoney(newBalance)}</Text>
          </Text>
        </View>
      ))}
      {raisedCount > 0 && (
        <Text variant="label" color="textMuted">
          {formatCount(raisedCount, 'small amount')} will be {minorUnitText} instead of zero.
        </Text>
      )}
    </Card>
  );
}

export function CurrencyDialog({
  currency,
  effect,
  isSaving,
  onConfirm,
  onChooseAnother,
  onBackUp,
  onClose,
}: Props) {
  const { settings } = useAppEnvironment();
  const formatters = useFormatters();
  const newFormatters = useCurrencyFormatters(currency);

  if (effect.status === 'tooLarge')
    return (
      <ConfirmDialog
        icon="alert-circle-outline"
        title={`An amount is too large for ${currency}`}
        message={`Your budget has an amount of ${formatters.formatMoney(effect.maxMagnitude)}, and the limit is ${newFormatters.formatMoney(MAX_AMOUNT)}. Nothing changed.`}
        confirmLabel="Choose another currency"
        cancelLabel={`Keep ${settings.currency}`}
        onConfirm={onChooseAnother}
        onClose={onClose}
      />
    );

  const isRounded = effect.status === 'rounded';
  const relabelText = `There’s no exchange rate: ${formatters.formatTypedMoney('100')} becomes ${newFormatters.formatTypedMoney('100')}.`;
  const roundingText = isRounded
    ? ` ${currency} has fewer decimals, so ${formatCount(effect.roundedCount, 'amount')} will be rounded for good.`
    : '';
  return (
    <ConfirmDialog
      icon="swap-horizontal-outline"
      title={`Switch to ${currency}?`}
      message={relabelText + roundingText}
      confirmLabel={isRounded ? 'Round and switch' : `Switch to ${currency}`}
      isDestructive={isRounded}
      isLoading={isSaving}
      alternative={isRounded ? { label: 'Back up first', onPress: onBackUp } : undefined}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {isRounded && <RoundingEffect currency={currency} effect={effect} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  effect: { gap: SPACING.sm, padding: SPACING.md, marginBottom: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  amounts: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
