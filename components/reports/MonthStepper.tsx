import { StyleSheet, View } from 'react-native';
import { MonthArrows } from '@/components/ledger/MonthArrows';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { IsoMonth } from '@/lib/domain/dates/months';

type Props = { month: IsoMonth; onChange: (month: IsoMonth) => void };

export function MonthStepper({ month, onChange }: Props) {
  const { formatMonth } = useFormatters();
  return (
    <View style={styles.row}>
      <Text aria-live="polite" variant="sheetTitle" style={styles.month}>
        {formatMonth(month)}
      </Text>
      <MonthArrows month={month} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  month: { flex: 1, paddingLeft: 2 },
});
