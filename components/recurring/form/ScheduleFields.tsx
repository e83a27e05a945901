import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { DateField } from '@/components/ui/fields/DatePicker';
import { Field } from '@/components/ui/fields/Field';
import { SPACING } from '@/constants/layout';
import type { RuleForm } from '@/hooks/recurring/useRuleForm';
import { FREQUENCIES } from '@/lib/domain/ledger/recurringRule';
import { FREQUENCY_LABELS } from '../frequencyDisplay';

type Props = { form: RuleForm };

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));

export function ScheduleFields({ form: { control } }: Props) {
  const frequency = useController({ control, name: 'frequency' });
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  return (
    <>
      <Field label="Repeats">
        <SegmentedControl
          label="Repeats"
          options={FREQUENCY_OPTIONS}
          value={frequency.field.value}
          onChange={frequency.field.onChange}
        />
      </Field>
      <View style={styles.row}>
        <View style={styles.column}>
          <DateField
            label="Starts"
            value={startDate.field.value}
            onChange={startDate.field.onChange}
          />
        </View>
        <View style={styles.column}>
          <DateField
            label="Ends"
            placeholder="Never"
            value={endDate.field.value}
            error={endDate.fieldState.error?.message}
            onChange={endDate.field.onChange}
            onClear={() => endDate.field.onChange(null)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexBasis: 160 },
});
