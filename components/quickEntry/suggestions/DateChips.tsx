import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { DatePicker } from '@/components/ui/fields/DatePicker';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { addDays, type IsoDate } from '@/lib/domain/dates/dates';
import { parseTypedDate } from '@/lib/domain/quickEntry/typedDate';
import { SuggestionHint } from './SuggestionHint';

type Props = { entry: EntryForm };

export function DateChips({ entry }: Props) {
  const { formatRelativeDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { today, dateOrder } = entry.context;
  const text = entry.values.date.text.trim();
  const typedDate = parseTypedDate(text, today, dateOrder);
  const typedDates = typedDate === undefined ? [] : [typedDate];
  const dates = text === '' ? [today, addDays(today, -1)] : typedDates;
  const highlightedDate = typedDate ?? entry.resolved.date;

  function chooseDate(date: IsoDate) {
    entry.selectChoice('date', date);
    entry.focusFieldAfter('date');
  }

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  return (
    <>
      {dates.map((date) => (
        <Chip
          key={date}
          label={formatRelativeDate(date)}
          isSelected={date === highlightedDate}
          onPress={() => chooseDate(date)}
        />
      ))}
      <Chip label="Calendar" icon="calendar-outline" onPress={openCalendar} />
      {dates.length === 0 && (
        <SuggestionHint text={`Try “fri”, “3” or “${dateOrder === 'DMY' ? '31/1' : '1/31'}”`} />
      )}
      {isCalendarOpen && (
        <DatePicker
          value={highlightedDate}
          onChange={chooseDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
