import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Text } from '@/components/ui/text/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { playHaptic } from '@/hooks/ui/haptics';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { isViewableMonth } from '@/lib/domain/budget/viewableMonths';
import { splitIntoChunks } from '@/lib/domain/collections';
import { getDateParts } from '@/lib/domain/dates/dates';
import { getMonth, getMonthStart, listMonths, type IsoMonth } from '@/lib/domain/dates/months';

type Props = { value: IsoMonth; onChange: (month: IsoMonth) => void; onClose: () => void };

const COLUMN_COUNT = 3;

export function MonthPicker({ value, onChange, onClose }: Props) {
  const styles = useStyles();
  const { today } = useAppEnvironment();
  const { formatMonth } = useFormatters();
  const [year, setYear] = useState(getDateParts(getMonthStart(value)).year);
  const currentMonth = getMonth(today);

  function chooseMonth(month: IsoMonth) {
    playHaptic('selection');
    onClose();
    onChange(month);
  }

  function getStepProps(nextYear: number) {
    return {
      isDisabled: !isViewableMonth(`${nextYear}-01`, today),
      onPress: () => setYear(nextYear),
    };
  }

  function renderMonth(month: IsoMonth) {
    const isSelected = month === value;
    return (
      <ScalePressable
        key={month}
        role="radio"
        aria-label={formatMonth(month)}
        aria-checked={isSelected}
        onPress={() => chooseMonth(month)}
        style={[
          styles.month,
          month === currentMonth && styles.currentMonth,
          isSelected && styles.selectedMonth,
        ]}
      >
        <Text variant="row" color={isSelected ? 'textInverted' : 'text'}>
          {formatMonth(month, 'short')}
        </Text>
      </ScalePressable>
    );
  }

  return (
    <Dialog label="Choose a month" onClose={onClose}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous year"
          variant="onCard"
          {...getStepProps(year - 1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="sheetTitle"
          align="center"
          style={styles.fill}
        >
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next year"
          variant="onCard"
          {...getStepProps(year + 1)}
        />
      </View>
      {splitIntoChunks(listMonths(`${year}-01`, `${year}-12`), COLUMN_COUNT).map((months) => (
        <View key={months[0]} style={styles.row}>
          {months.map(renderMonth)}
        </View>
      ))}
      <View style={styles.row}>
        <Button label="Cancel" variant="plain" onPress={onClose} style={styles.fill} />
        <Button
          label="This month"
          variant="secondary"
          onPress={() => chooseMonth(currentMonth)}
          style={styles.fill}
        />
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  month: {
    flex: 1,
    minHeight: SIZES.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: 'transparent',
  },
  currentMonth: { borderColor: colors.textMuted },
  selectedMonth: { backgroundColor: colors.text, borderColor: colors.text },
}));
