import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { isViewableMonth } from '@/lib/domain/budget/viewableMonths';
import { shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';

type Props = {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
  /** Shown between the arrows. */
  children?: ReactNode;
};

/** The previous and next buttons, for a parent that lays them out in a row. */
export function MonthArrows({ month, onChange, children }: Props) {
  const { today } = useAppEnvironment();

  function getStepProps(monthCount: number) {
    const nextMonth = shiftMonth(month, monthCount);
    return { isDisabled: !isViewableMonth(nextMonth, today), onPress: () => onChange(nextMonth) };
  }

  return (
    <>
      <IconButton icon="chevron-back" label="Previous month" {...getStepProps(-1)} />
      {children}
      <IconButton icon="chevron-forward" label="Next month" {...getStepProps(1)} />
    </>
  );
}
