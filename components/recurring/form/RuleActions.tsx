import { useState } from 'react';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import {
  usePauseRule,
  useRestoreOccurrence,
  useResumeRule,
  useSkipOccurrence,
} from '@/hooks/recurring/useRuleMutations';
import { playHaptic } from '@/hooks/ui/haptics';
import type { IsoDate } from '@/lib/domain/dates/dates';
import type { Account } from '@/lib/domain/ledger/account';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { hasEnded } from '@/lib/domain/recurring/occurrences';
import { findArchivedAccount } from '@/lib/domain/recurring/ruleDraft';

type Props = { rule: RecurringRule; accounts: readonly Account[] };

function PausedNotice({ rule, accounts }: Props) {
  const resumeMutation = useResumeRule();
  const archivedAccount = findArchivedAccount(rule, accounts);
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

function ActiveNotice({ rule }: Pick<Props, 'rule'>) {
  const { formatDate } = useFormatters();
  const pauseMutation = usePauseRule();
  const skipMutation = useSkipOccurrence();
  const restoreMutation = useRestoreOccurrence();
  // Undo is a chip, because a toast would cover the sheet's close button.
  const [skippedDates, setSkippedDates] = useState<IsoDate[]>([]);
  const lastSkippedDate = skippedDates.findLast((date) => date < rule.nextDate);

  function skipNextDate() {
    playHaptic('selection');
    setSkippedDates([...skippedDates, rule.nextDate]);
    skipMutation.mutate({ ruleId: rule.id, date: rule.nextDate });
  }

  function undoSkip(date: IsoDate) {
    playHaptic('undo');
    restoreMutation.mutate({ ruleId: rule.id, date });
  }

  const undoChip = lastSkippedDate !== undefined && (
    <Chip
      label="Undo"
      accessibilityLabel="Undo skip"
      tone="positive"
      onPress={() => undoSkip(lastSkippedDate)}
    />
  );
  if (hasEnded(rule)) {
    return (
      <Notice
        icon="flag-outline"
        title="Ended"
        message="Change or remove the end date to continue it."
        actions={undoChip}
      />
    );
  }
  return (
    <Notice
      icon="calendar-outline"
      title={`Next on ${formatDate(rule.nextDate, 'weekday')}`}
      message={
        lastSkippedDate
          ? `Skipped ${formatDate(lastSkippedDate)}.`
          : 'Changes apply to future dates only.'
      }
      actions={
        <>
          <Chip label="Skip next" icon="play-skip-forward-outline" onPress={skipNextDate} />
          <Chip label="Pause" icon="pause-outline" onPress={() => pauseMutation.mutate(rule.id)} />
          {undoChip}
        </>
      }
    />
  );
}

/** The stored rule's state, with the actions that apply at once and leave the form as it is. */
export function RuleActions({ rule, accounts }: Props) {
  return rule.active ? (
    <ActiveNotice rule={rule} />
  ) : (
    <PausedNotice rule={rule} accounts={accounts} />
  );
}
