import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Icon } from '@/components/ui/text/Icon';
import { ShrinkToFit } from '@/components/ui/text/ShrinkToFit';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { isViewableMonth } from '@/lib/domain/budget/viewableMonths';
import { getMonth, shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';

type Props = { month: IsoMonth };

export function MonthPickerButton({ month, onPress }: Props & { onPress: () => void }) {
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

export function MonthArrows({ month, onChange }: Props & { onChange: (month: IsoMonth) => void }) {
  const { today } = useAppEnvironment();

  function getButtonProps(nextMonth: IsoMonth) {
    return { isDisabled: !isViewableMonth(nextMonth, today), onPress: () => onChange(nextMonth) };
  }

  return (
    <>
      {month !== getMonth(today) && (
        <IconButton
          icon="today-outline"
          label="Back to this month"
          {...getButtonProps(getMonth(today))}
        />
      )}
      <IconButton
        icon="chevron-back"
        label="Previous month"
        {...getButtonProps(shiftMonth(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        {...getButtonProps(shiftMonth(month, 1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches its full height by overlapping the screen title.
  button: { marginTop: -SPACING.xl, paddingTop: SPACING.xl },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
