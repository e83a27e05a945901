import { router } from 'expo-router';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useRuleSuggestions } from '@/hooks/recurring/useRecurringQueries';
import { formatCount } from '@/lib/domain/formatCount';

export function NoRulesNotice() {
  const suggestionCount = useRuleSuggestions().data?.length ?? 0;
  const action =
    suggestionCount > 0
      ? { label: `Review ${formatCount(suggestionCount, 'suggestion')}`, href: '/recurring' }
      : { label: 'Add a bill or paycheck', href: '/rule' };
  return (
    <Notice
      tone="positive"
      icon="repeat-outline"
      title="Add what repeats"
      message="With your pay and bills, Tallyfern can warn you before the money runs low."
      actions={
        <Chip label={action.label} isEmphasized onPress={() => router.navigate(action.href)} />
      }
    />
  );
}
