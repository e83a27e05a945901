import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import type { MinorUnits } from '@/lib/domain/money/money';
import { Figure } from '../text/Figure';
import { Icon, type IconName } from '../text/Icon';
import { MoneyText } from '../text/MoneyText';
import { ShrinkToFit } from '../text/ShrinkToFit';
import { Text } from '../text/Text';
import { Card, Separator } from './Card';
import { Statistics, type Statistic } from './Statistics';

type Props = {
  label: string;
  amount: MinorUnits;
  amountColor?: ColorName;
  /** Opens the explanation of the amount. */
  onPressAmount?: () => void;
  /** Shown after the label when the amount can be pressed. */
  amountIcon?: IconName;
  /** Short text on the label's line. */
  labelAccessory?: ReactNode;
  /** A chip beside the amount. */
  action?: ReactNode;
  /** A chart or a bar. */
  children?: ReactNode;
  statistics?: readonly Statistic[];
};

/** A longer amount would have to shrink to fit beside the action. */
const MAX_AMOUNT_LENGTH_BESIDE_ACTION = 12;

export function SummaryCard({
  label,
  amount,
  amountColor,
  onPressAmount,
  amountIcon = 'information-circle-outline',
  labelAccessory,
  action,
  children,
  statistics,
}: Props) {
  const hasLargeText = useHasLargeText();
  const { formatMoney } = useFormatters();
  const amountText = formatMoney(amount);
  const isActionBelow = hasLargeText || amountText.length > MAX_AMOUNT_LENGTH_BESIDE_ACTION;
  return (
    <Animated.View entering={FadeIn.duration(DURATIONS_MS.card)}>
      <Card>
        <View style={[styles.header, isActionBelow && styles.wrapping]}>
          <Figure
            accessibilityLabel={`${label}, ${amountText}`}
            onPress={onPressAmount}
            style={styles.figure}
          >
            <View style={styles.labelLine}>
              <Text variant="label" color="textMuted" style={styles.label}>
                {label}
                {onPressAmount && (
                  <>
                    &nbsp;
                    <Icon name={amountIcon} size={13} color="textMuted" />
                  </>
                )}
              </Text>
              {labelAccessory}
            </View>
            <ShrinkToFit>
              <MoneyText amount={amount} variant="summaryAmount" color={amountColor} />
            </ShrinkToFit>
          </Figure>
          {action ? (
            <View style={isActionBelow ? styles.ownLine : styles.action}>{action}</View>
          ) : null}
        </View>
        {children}
        {statistics && <Separator />}
        {statistics && <Statistics statistics={statistics} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figure: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  action: { maxWidth: '50%' },
  wrapping: { flexWrap: 'wrap' },
  ownLine: { width: '100%', flexDirection: 'row' },
});
