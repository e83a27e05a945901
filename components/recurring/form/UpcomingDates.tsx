import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { addDays, MAX_DATE } from '@/lib/domain/dates/dates';
import { findResumeDate } from '@/lib/domain/recurring/nextDate';
import { listOccurrences, type PendingSchedule } from '@/lib/domain/recurring/occurrences';

type Props = { schedule: PendingSchedule };

const PREVIEW_DATE_COUNT = 3;

export function UpcomingDates({ schedule }: Props) {
  const { today } = useAppEnvironment();
  const { formatDate } = useFormatters();
  const nextDate = findResumeDate(schedule, addDays(today, 1));
  const dates = listOccurrences({ ...schedule, nextDate }, MAX_DATE, PREVIEW_DATE_COUNT);
  const datesText = dates.map((date) => formatDate(date)).join(' · ');
  return (
    <View style={styles.line}>
      <Icon name="repeat" size={16} color="textMuted" />
      <Text aria-live="polite" variant="chip" color="textSecondary" style={styles.text}>
        {dates.length > 0 ? `Next: ${datesText}` : 'No future dates'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 2 },
  text: { flexShrink: 1 },
});
