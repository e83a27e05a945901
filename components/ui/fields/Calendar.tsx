import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { playHaptic } from '@/hooks/ui/haptics';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getDateParts, type IsoDate } from '@/lib/domain/dates/dates';
import { listCalendarWeeks, type IsoMonth } from '@/lib/domain/dates/months';
import { Text } from '../text/Text';

type Props = {
  month: IsoMonth;
  selectedDate: IsoDate | null;
  onSelectDate: (date: IsoDate) => void;
  /** Returns the content under a day's number, and the suffix of its accessibility label. */
  getDayMarker?: (date: IsoDate) => { content: ReactNode; description: string } | undefined;
};

/** The weekday initials and the day grid of one month. */
export function Calendar({ month, selectedDate, onSelectDate, getDayMarker }: Props) {
  const styles = useStyles();
  const { today, locale } = useAppEnvironment();
  const { formatDate, formatWeekdayInitial } = useFormatters();
  const weeks = listCalendarWeeks(month, locale.firstWeekday);
  const fullWeek = weeks[1].filter((date) => date !== null);

  function selectDate(date: IsoDate) {
    playHaptic('selection');
    onSelectDate(date);
  }

  function renderDay(date: IsoDate | null, index: number) {
    if (date === null) return <View key={index} style={styles.day} />;
    const isSelected = date === selectedDate;
    const marker = getDayMarker?.(date);
    const dateText = formatDate(date, 'full');
    return (
      <Pressable
        key={index}
        role="radio"
        aria-checked={isSelected}
        aria-label={marker ? `${dateText}, ${marker.description}` : dateText}
        onPress={() => selectDate(date)}
        style={({ pressed }) => [
          styles.day,
          date === today && styles.today,
          pressed && styles.pressedDay,
          isSelected && styles.selectedDay,
        ]}
      >
        <Text
          variant="row"
          color={isSelected ? 'textInverted' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        >
          {getDateParts(date).day}
        </Text>
        {marker && <View style={styles.marker}>{marker.content}</View>}
      </Pressable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {fullWeek.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  day: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconTile,
    borderWidth: SIZES.border,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.textMuted },
  pressedDay: { backgroundColor: colors.pressedOverlay },
  selectedDay: { backgroundColor: colors.text, borderColor: colors.text },
  marker: { position: 'absolute', bottom: SPACING.xs, flexDirection: 'row', gap: 2 },
}));
