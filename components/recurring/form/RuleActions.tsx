import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import { usePauseRule, useResumeRule, useSkipNextDate } from '@/hooks/recurring/useRuleMutations';
import type { Account } from '@/lib/domain/ledger/account';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { hasEnded } from '@/lib/domain/recurring/occurrences';
import { findArchivedAccount } from '@/lib/domain/recurring/ruleDraft';

type Props = { rule: RecurringRule; accounts: readonly Account[] };

/** The stored rule's state, with the actions that apply at once and leave the form as it is. */
export function RuleActions({ rule, accounts }: Props) {
  const { formatDate } = useFormatters();
  const pauseMutation = usePauseRule();
  const resumeMutation = useResumeRule();
  const skipNextDate = useSkipNextDate();
  const archivedAccount = findArchivedAccount(rule, accounts);

  if (hasEnded(rule)) {
    return (
      <Notice
        icon="flag-outline"
        title="Ended"
        message="Change or remove the end date to continue it."
      />
    );
  }
  if (rule.active) {
    return (
      <Notice
        icon="calendar-outline"
        title={`Next on ${formatDate(rule.nextDate, 'weekday')}`}
        message="Changes apply to future dates only."
        actions={
          <>
            <Chip
              label="Skip next"
              icon="play-skip-forward-outline"
              onPress={() => skipNextDate(rule)}
            />
            <Chip
              label="Pause"
              icon="pause-outline"
              onPress={() => pauseMutation.mutate(rule.id)}
            />
          </>
        }
      />
    );
  }
  if (archivedAccount) {
    return (
      <Notice
        icon="archive-outline"
        tone="warning"
        title="Paused"
        message={`${archivedAccount.name} is archived. To resume, unarchive it or save this with another account.`}
      />
    );
  }
  return (
    <Notice
      icon="pause-circle-outline"
      tone="warning"
      title="Paused"
      message="It isn’t in your forecast, and dates that pass are skipped."
      actions={
        <Chip
          label="Resume"
          icon="play"
          isEmphasized
          onPress={() => resumeMutation.mutate(rule.id)}
        />
      }
    />
  );
}
