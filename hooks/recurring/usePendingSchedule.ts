import { useWatch } from 'react-hook-form';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { findNextDate, type ScheduleHistory } from '@/lib/domain/recurring/nextDate';
import type { PendingSchedule } from '@/lib/domain/recurring/occurrences';
import type { RuleForm } from './useRuleForm';

/** Returns the schedule that saving `form` would store. */
export function usePendingSchedule(
  { control }: RuleForm,
  history: ScheduleHistory,
): PendingSchedule {
  const { today } = useAppEnvironment();
  const [frequency, startDate, endDate] = useWatch({
    control,
    name: ['frequency', 'startDate', 'endDate'],
  });
  const nextDate = findNextDate({ frequency, startDate }, history, today);
  return { frequency, startDate, endDate, nextDate };
}
