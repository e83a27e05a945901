import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { RuleTemplate } from '@/lib/domain/recurring/ruleDraft';

type Props = { rule: RuleTemplate; amount?: MinorUnits; caption: string };

/** The trailing column of a row. A transfer between two accounts has no sign. */
export function RuleAmount({ rule, amount = rule.amount, caption }: Props) {
  return (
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
  );
}
