import { useController } from 'react-hook-form';
import { FREQUENCY_LABELS } from '@/components/ledger/frequencyDisplay';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { DateField } from '@/components/ui/fields/DateField';
import { Field } from '@/components/ui/fields/Field';
import type { RuleForm } from '@/hooks/recurring/useRuleForm';
import type { IsoDate } from '@/lib/domain/dates/dates';
import { FREQUENCIES } from '@/lib/domain/ledger/recurringRule';

type Props = { form: RuleForm };

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));

export function ScheduleFields({ form: { control, trigger } }: Props) {
  const frequency = useController({ control, name: 'frequency' });
  const startDate = useController({ control, name: 'startDate' });
  const endDate = useController({ control, name: 'endDate' });

  function changeStartDate(date: IsoDate) {
    startDate.field.onChange(date);
    void trigger('endDate');
  }

  function changeEndDate(date: IsoDate | null) {
    endDate.field.onChange(date);
    void trigger('endDate');
  }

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
      <DateField label="Starts" value={startDate.field.value} onChange={changeStartDate} />
      <DateField
        label="Ends"
        placeholder="Never"
        value={endDate.field.value}
        error={endDate.fieldState.error?.message}
        onChange={changeEndDate}
        onClear={() => changeEndDate(null)}
      />
    </>
  );
}
