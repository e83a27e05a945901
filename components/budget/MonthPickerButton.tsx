import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Icon } from '@/components/ui/text/Icon';
import { ShrinkToFit } from '@/components/ui/text/ShrinkToFit';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { IsoMonth } from '@/lib/domain/dates/months';

type Props = { month: IsoMonth; onPress: () => void };

export function MonthPickerButton({ month, onPress }: Props) {
  const monthText = useFormatters().formatMonth(month);
  return (
    <ScalePressable
      aria-label={`${monthText}, choose a month`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <ShrinkToFit>
        <View style={styles.label}>
          <Text aria-live="polite" variant="row" color="textSecondary">
            {monthText}
          </Text>
          <Icon name="chevron-down" size={14} />
        </View>
      </ShrinkToFit>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches its full height by overlapping the screen title.
  button: { marginTop: -SPACING.xl, paddingTop: SPACING.xl },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
