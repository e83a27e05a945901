import { useLocalSearchParams } from 'expo-router';
import { QuickEntryScreen } from '@/components/quickEntry/QuickEntryScreen';

type SearchParams = { accountId?: string; transactionId?: string };

export default function QuickEntryRoute() {
  const { accountId, transactionId } = useLocalSearchParams<SearchParams>();
  return <QuickEntryScreen accountId={accountId} transactionId={transactionId} />;
}
