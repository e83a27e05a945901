import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { getDateParts, isValidDate, type IsoDate } from '@/lib/domain/dates/dates';
import { getMonth, getMonthStart, shiftMonth } from '@/lib/domain/dates/months';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { Dialog } from '../overlays/Dialog';
import { Text } from '../text/Text';
import { Calendar } from './Calendar';

export type DateValueProps = {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Offers to remove an optional date. */
  onClear?: () => void;
};

/** A calendar dialog that closes when a day is chosen. */
export function DatePicker({
  value,
  onChange,
  onClear,
  onClose,
}: DateValueProps & { onClose: () => void }) {
  const { today } = useAppEnvironment();
  const { formatMonth } = useFormatters();
  const [month, setMonth] = useState(getMonth(value ?? today));
  const { year } = getDateParts(getMonthStart(month));

  function getStepProps(monthCount: number) {
    const nextMonth = shiftMonth(month, monthCount);
    return {
      isDisabled: !isValidDate(getMonthStart(nextMonth)),
      onPress: () => setMonth(nextMonth),
    };
  }

  function chooseDate(date: IsoDate) {
    onClose();
    onChange(date);
  }

  function clearDate() {
    onClose();
    onClear?.();
  }

  return (
    <Dialog label="Choose a date" onClose={onClose}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="onCard"
          {...getStepProps(-1)}
        />
        <Text role="heading" aria-live="polite" variant="button" align="center" style={styles.fill}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="onCard"
          {...getStepProps(1)}
        />
      </View>
      <View style={styles.calendar}>
        <Calendar month={month} selectedDate={value} onSelectDate={chooseDate} />
      </View>
      <View style={styles.row}>
        <Chip
          label={String(year - 1)}
          accessibilityLabel="Previous year"
          icon="chevron-back"
          {...getStepProps(-12)}
        />
        <Chip label="Today" onPress={() => chooseDate(today)} />
        <Chip
          label={String(year + 1)}
          accessibilityLabel="Next year"
          trailingIcon="chevron-forward"
          {...getStepProps(12)}
        />
      </View>
      <View style={styles.row}>
        {onClear && value !== null && (
          <Button label="Remove date" variant="plain" onPress={clearDate} style={styles.fill} />
        )}
        <Button label="Cancel" variant="plain" onPress={onClose} style={styles.fill} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  fill: { flex: 1 },
  // Six weeks, so that the arrows do not move between months.
  calendar: { minHeight: 6 * SIZES.touchTarget + SPACING.xl },
});
