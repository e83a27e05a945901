import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { TransactionsScreen } from '@/components/transactionList/TransactionsScreen';

type RouteParams = { accountId?: string; categoryChoice?: string; searchText?: string };

export default function TransactionsRoute() {
  const { accountId, categoryChoice, searchText } = useLocalSearchParams<RouteParams>();
  // router.setParams would change the sheet's route when one opens before a debounced search.
  const navigation = useNavigation<NavigationProp<{ transactions: RouteParams }>>();
  return (
    <TransactionsScreen
      requestedFilter={{ accountId, categoryChoice, searchText }}
      onChangeFilter={(changes) => navigation.setParams(changes)}
    />
  );
}
