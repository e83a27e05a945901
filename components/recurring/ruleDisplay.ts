import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { FREQUENCY_LABELS } from '@/components/ledger/frequencyDisplay';
import type { IconName } from '@/components/ui/text/Icon';
import { toCategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import type { RecurringOverview } from '@/lib/domain/recurring/overview';
import type { RuleTemplate } from '@/lib/domain/recurring/ruleDraft';

type RuleDisplay = { icon: IconName; title: string; subtitle: string };

export function getRuleDisplay(
  rule: RuleTemplate,
  { accounts, categories }: RecurringOverview,
): RuleDisplay {
  const { icon, label } = getCategoryDisplay(toCategoryChoice(rule), categories);
  const accountNames = [rule.accountId, rule.transferAccountId].flatMap(
    (accountId) => accounts.find(({ id }) => id === accountId)?.name ?? [],
  );
  if (rule.amount > 0) accountNames.reverse();
  return {
    icon,
    title: rule.payee || label,
    subtitle: `${FREQUENCY_LABELS[rule.frequency]} · ${accountNames.join(' to ')}`,
  };
}
