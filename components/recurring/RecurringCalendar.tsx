import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { Calendar } from '@/components/ui/fields/Calendar';
import { Card, Separator } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/text/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useColors } from '@/hooks/ui/useTheme';
import { groupItems } from '@/lib/domain/collections';
import type { IsoDate } from '@/lib/domain/dates/dates';
import type { MonthEntry, RecurringOverview } from '@/lib/domain/recurring/overview';
import { MonthEntryList } from './MonthEntryList';
import { getRuleDisplay } from './ruleDisplay';

type Props = {
  overview: RecurringOverview;
  /** Called when a selected day's entries have been laid out below the grid. */
  onDayLayout: () => void;
};

// Each marker has its own shape, so that color is not the only signal.
const MARKERS = {
  upcoming: { label: 'Upcoming', color: 'text', isFilled: true, borderRadius: RADII.round },
  paid: { label: 'Paid', color: 'textMuted', isFilled: false, borderRadius: RADII.round },
  income: { label: 'Income', color: 'positiveFill', isFilled: true, borderRadius: 1 },
} as const;

type Marker = (typeof MARKERS)[keyof typeof MARKERS];

const MAX_MARKERS_PER_DAY = 3;

function getMarker({ rule, isPaid }: MonthEntry): Marker {
  if (rule.kind === 'income') return MARKERS.income;
  return isPaid ? MARKERS.paid : MARKERS.upcoming;
}

function MarkerDot({ marker, isInverted }: { marker: Marker; isInverted?: boolean }) {
  const color = useColors()[isInverted ? 'textInverted' : marker.color];
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color, borderRadius: marker.borderRadius },
        marker.isFilled && { backgroundColor: color },
      ]}
    />
  );
}

/** The month's grid above its entries. Selecting a day narrows the entries to that day. */
export function RecurringCalendar({ overview, onDayLayout }: Props) {
  const { formatMonth, formatRelativeDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const entriesByDate = groupItems(overview.entries, ({ date }) => date);

  function getDayMarker(date: IsoDate) {
    const entries = entriesByDate.get(date);
    if (!entries) return undefined;
    return {
      description: entries.map(({ rule }) => getRuleDisplay(rule, overview).title).join(', '),
      content: entries
        .slice(0, MAX_MARKERS_PER_DAY)
        .map((entry, index) => (
          <MarkerDot key={index} marker={getMarker(entry)} isInverted={date === selectedDate} />
        )),
    };
  }

  return (
    <>
      <Card style={styles.card}>
        <Calendar
          month={overview.month}
          selectedDate={selectedDate}
          onSelectDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
          getDayMarker={getDayMarker}
        />
        <Separator />
        <View aria-hidden style={styles.legend}>
          {Object.values(MARKERS).map((marker) => (
            <View key={marker.label} style={styles.legendItem}>
              <MarkerDot marker={marker} />
              <Text variant="caption" color="textMuted">
                {marker.label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {selectedDate === null ? (
        <MonthEntryList
          title={`All of ${formatMonth(overview.month, 'long')}`}
          entries={overview.entries}
          overview={overview}
        />
      ) : (
        <View key={selectedDate} onLayout={onDayLayout}>
          <MonthEntryList
            title={formatRelativeDate(selectedDate)}
            actions={<Chip label="Whole month" onPress={() => setSelectedDate(null)} />}
            entries={entriesByDate.get(selectedDate) ?? []}
            overview={overview}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  dot: { width: 6, height: 6, borderWidth: SIZES.border },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
