import { Row } from '@/components/ui/layout/Row';
import { DateTile, IconTile } from '@/components/ui/layout/Tiles';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import type { IsoDate } from '@/lib/domain/dates/dates';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { RecurringOverview } from '@/lib/domain/recurring/overview';
import type { RuleTemplate } from '@/lib/domain/recurring/ruleDraft';
import { getRuleDisplay } from './ruleDisplay';

type Props = {
  rule: RuleTemplate;
  overview: RecurringOverview;
  /** Shown under the amount. */
  caption: string;
  /** Shown instead of the category's icon. */
  date?: IsoDate;
  /** Shown instead of the rule's amount. */
  amount?: MinorUnits;
  onPress?: () => void;
};

/** A transfer between two accounts has no sign. */
export function RuleRow({ rule, overview, caption, date, amount = rule.amount, onPress }: Props) {
  const { icon, title, subtitle } = getRuleDisplay(rule, overview);
  return (
    <Row
      leading={date === undefined ? <IconTile icon={icon} /> : <DateTile date={date} />}
      title={title}
      subtitle={
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      }
      trailing={
        <>
          {rule.transferAccountId === null ? (
            <MoneyText amount={amount} isSigned />
          ) : (
            <MoneyText amount={Math.abs(amount)} color="textSecondary" />
          )}
          <Text variant="label" color="textMuted">
            {caption}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}
