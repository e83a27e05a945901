import { StyleSheet, View } from 'react-native';
import { MonthArrows } from '@/components/ledger/MonthArrows';
import { MonthPickerButton } from '@/components/ledger/MonthPickerButton';
import { SPACING } from '@/constants/layout';
import type { IsoMonth } from '@/lib/domain/dates/months';

type Props = { month: IsoMonth; onChange: (month: IsoMonth) => void };

export function MonthStepper({ month, onChange }: Props) {
  return (
    <View style={styles.row}>
      <MonthPickerButton month={month} onChange={onChange} />
      <MonthArrows month={month} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
