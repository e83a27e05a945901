import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { ColorName } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { MinorUnits } from '@/lib/domain/money/money';
import { ScalePressable } from '../controls/ScalePressable';
import { Icon } from '../text/Icon';
import { MoneyText } from '../text/MoneyText';
import { ShrinkToFit } from '../text/ShrinkToFit';
import { Text } from '../text/Text';
import { Card, Separator } from './Card';

export type Statistic = { label: string; value: string; color?: ColorName; onPress?: () => void };

type Props = {
  label: string;
  amount: MinorUnits;
  amountColor?: ColorName;
  /** Opens the explanation of the amount. */
  onPressAmount?: () => void;
  /** Short text on the label's line. */
  labelAccessory?: ReactNode;
  /** A chip beside the amount. */
  action?: ReactNode;
  /** A chart or a bar. */
  children?: ReactNode;
  statistics?: readonly Statistic[];
};

type FigureProps = { accessibilityLabel: string; onPress?: () => void; children: ReactNode };

function Figure({ accessibilityLabel, onPress, children }: FigureProps) {
  const styles = useStyles();
  if (!onPress)
    return (
      <View accessible style={styles.figure}>
        {children}
      </View>
    );
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.figure, styles.pressableFigure]}
    >
      {children}
    </ScalePressable>
  );
}

function StatisticsRow({ statistics }: { statistics: readonly Statistic[] }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.statistics, hasLargeText && styles.wrapping]}>
      {statistics.map(({ label, value, color, onPress }, index) => (
        <View
          key={label}
          style={
            hasLargeText ? styles.ownLine : [styles.statistic, index > 0 && styles.dividedStatistic]
          }
        >
          <Figure accessibilityLabel={`${label}, ${value}`} onPress={onPress}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <ShrinkToFit>
              <Text variant="row" color={color} style={styles.statisticValue}>
                {value}
              </Text>
            </ShrinkToFit>
          </Figure>
        </View>
      ))}
    </View>
  );
}

export function SummaryCard({
  label,
  amount,
  amountColor,
  onPressAmount,
  labelAccessory,
  action,
  children,
  statistics,
}: Props) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatMoney } = useFormatters();
  return (
    <Animated.View entering={FadeIn.duration(DURATIONS_MS.card)}>
      <Card>
        <View style={[styles.header, hasLargeText && styles.wrapping]}>
          <Figure accessibilityLabel={`${label}, ${formatMoney(amount)}`} onPress={onPressAmount}>
            <View style={styles.labelLine}>
              <View style={styles.label}>
                <Text variant="label" color="textMuted" style={styles.labelText}>
                  {label}
                </Text>
                {onPressAmount && (
                  <Icon name="information-circle-outline" size={14} color="textMuted" />
                )}
              </View>
              {labelAccessory}
            </View>
            <ShrinkToFit>
              <MoneyText amount={amount} variant="summaryAmount" color={amountColor} />
            </ShrinkToFit>
          </Figure>
          {action ? (
            <View style={hasLargeText ? styles.ownLine : styles.action}>{action}</View>
          ) : null}
        </View>
        {children}
        {statistics && <Separator />}
        {statistics && <StatisticsRow statistics={statistics} />}
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figure: { flex: 1, justifyContent: 'space-between', gap: 2 },
  pressableFigure: { minHeight: SIZES.touchTarget },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labelText: { flexShrink: 1 },
  action: { maxWidth: '50%' },
  wrapping: { flexWrap: 'wrap' },
  ownLine: { width: '100%', flexDirection: 'row' },
  statistics: { flexDirection: 'row', gap: SPACING.sm },
  statistic: { flex: 1, flexDirection: 'row' },
  dividedStatistic: {
    paddingLeft: SPACING.md,
    borderLeftWidth: SIZES.border,
    borderColor: colors.border,
  },
  statisticValue: { fontVariant: ['tabular-nums'] },
}));
