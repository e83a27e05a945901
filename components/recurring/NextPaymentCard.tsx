import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/Tiles';
import { Badge } from '@/components/ui/text/Badge';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openRuleEditor } from '@/hooks/ledger/ledgerNavigation';
import { countDaysBetween } from '@/lib/domain/dates/dates';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import type { RecurringOverview } from '@/lib/domain/recurring/overview';
import { getRuleDisplay } from './ruleDisplay';

type Props = { rule: RecurringRule; overview: RecurringOverview };

const ATTENTION_DAY_COUNT = 3;

function formatCountdown(dayCount: number): string {
  if (dayCount <= 0) return 'Due now';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function NextPaymentCard({ rule, overview }: Props) {
  const { today } = useAppEnvironment();
  const { formatDate, formatMoney } = useFormatters();
  const { icon, title, subtitle } = getRuleDisplay(rule, overview);
  const dayCount = countDaysBetween(today, rule.nextDate);
  const dateText = formatDate(rule.nextDate, 'weekday');
  return (
    <ScalePressable
      aria-label={`Next payment, ${title}, ${formatMoney(rule.amount)}, ${dateText}`}
      onPress={() => openRuleEditor(rule.id)}
    >
      <Card>
        <View style={styles.line}>
          <Text variant="label" color="textMuted">{`Next payment · ${dateText}`}</Text>
          <Badge
            label={formatCountdown(dayCount)}
            tone={dayCount <= ATTENTION_DAY_COUNT ? 'warning' : undefined}
          />
        </View>
        <View style={styles.payment}>
          <IconTile icon={icon} />
          <View style={[styles.line, styles.fill]}>
            <View style={styles.payee}>
              <Text variant="button" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="label" color="textMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            </View>
            <MoneyText amount={rule.amount} variant="sheetTitle" />
          </View>
        </View>
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  payment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  payee: { flexGrow: 1, flexBasis: 112, gap: 2 },
});
