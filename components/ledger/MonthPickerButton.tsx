import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Icon } from '@/components/ui/text/Icon';
import { ShrinkToFit } from '@/components/ui/text/ShrinkToFit';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { MonthPicker } from './MonthPicker';

type Props = {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
  /** Uses the layout for a tab's subtitle. Otherwise the button fills a row. */
  isSubtitle?: boolean;
};

export function MonthPickerButton({ month, onChange, isSubtitle }: Props) {
  const monthText = useFormatters().formatMonth(month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ScalePressable
        aria-label={`${monthText}, choose a month`}
        onPress={() => setIsPickerOpen(true)}
        style={isSubtitle ? styles.subtitleButton : styles.rowButton}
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
      {isPickerOpen && (
        <MonthPicker value={month} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches its full height by overlapping the screen title.
  subtitleButton: { marginTop: -SPACING.xl, paddingTop: SPACING.xl },
  rowButton: { flex: 1, paddingLeft: 2, paddingVertical: SPACING.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
