import { router } from 'expo-router';
import { getMonthRange, type IsoMonth } from '@/lib/domain/dates/months';

/** Opens the transactions behind one of the month's figures. */
export function openMonthActivity(title: string, categoryChoice: string, month: IsoMonth): void {
  router.navigate({
    pathname: '/activity',
    params: { title, categoryChoice, ...getMonthRange(month) },
  });
}
