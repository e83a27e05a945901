import { useLocalSearchParams } from 'expo-router';
import { ActivityScreen } from '@/components/transactionList/ActivityScreen';

type RouteParams = {
  title?: string;
  startDate?: string;
  endDate?: string;
  categoryChoice?: string;
  payeeKey?: string;
};

export default function ActivityRoute() {
  const {
    title = 'Transactions',
    startDate,
    endDate,
    categoryChoice,
    payeeKey,
  } = useLocalSearchParams<RouteParams>();
  return <ActivityScreen title={title} filter={{ startDate, endDate, categoryChoice, payeeKey }} />;
}
