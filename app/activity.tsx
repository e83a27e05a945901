import { useLocalSearchParams } from 'expo-router';
import { ActivityScreen } from '@/components/transactionList/ActivityScreen';
import { isValidDate, type IsoDate } from '@/lib/domain/dates/dates';

type SearchParams = {
  title?: string;
  startDate?: string;
  endDate?: string;
  categoryChoice?: string;
  payeeKey?: string;
};

function parseDateParam(text: string | undefined): IsoDate | undefined {
  return text !== undefined && isValidDate(text) ? text : undefined;
}

export default function ActivityRoute() {
  const params = useLocalSearchParams<SearchParams>();
  const filter = {
    startDate: parseDateParam(params.startDate),
    endDate: parseDateParam(params.endDate),
    categoryChoice: params.categoryChoice,
    payeeKey: params.payeeKey,
  };
  return <ActivityScreen title={params.title ?? 'Transactions'} filter={filter} />;
}
