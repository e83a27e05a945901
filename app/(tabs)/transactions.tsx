import { useNavigation, useRoute } from 'expo-router';
import type { NavigationProp, RouteProp } from 'expo-router/react-navigation';
import { TransactionsScreen } from '@/components/transactionList/TransactionsScreen';

type ParamList = {
  transactions: { accountId?: string; categoryChoice?: string; searchText?: string } | undefined;
};

export default function TransactionsRoute() {
  // useLocalSearchParams would decode "%20" in the search text.
  const { accountId, categoryChoice, searchText } = useRoute<RouteProp<ParamList>>().params ?? {};
  // router.setParams would change the sheet's route when one opens before a debounced search.
  const navigation = useNavigation<NavigationProp<ParamList>>();
  return (
    <TransactionsScreen
      requestedFilter={{ accountId, categoryChoice, searchText }}
      onChangeFilter={(changes) => navigation.setParams(changes)}
    />
  );
}
