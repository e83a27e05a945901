import { IconButton } from '@/components/ui/controls/IconButton';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { isViewableMonth } from '@/lib/domain/budget/viewableMonths';
import { getMonth, shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';

type Props = { month: IsoMonth; onChange: (month: IsoMonth) => void };

/** The buttons that step through months, for a parent that lays them out in a row. */
export function MonthArrows({ month, onChange }: Props) {
  const { today } = useAppEnvironment();
  const currentMonth = getMonth(today);

  function getStepProps(monthCount: number) {
    const nextMonth = shiftMonth(month, monthCount);
    return { isDisabled: !isViewableMonth(nextMonth, today), onPress: () => onChange(nextMonth) };
  }

  return (
    <>
      {month !== currentMonth && (
        <IconButton
          icon="today-outline"
          label="Back to this month"
          onPress={() => onChange(currentMonth)}
        />
      )}
      <IconButton icon="chevron-back" label="Previous month" {...getStepProps(-1)} />
      <IconButton icon="chevron-forward" label="Next month" {...getStepProps(1)} />
    </>
  );
}
