import { useLocalSearchParams } from 'expo-router';
import { AccountSheet } from '@/components/accounts/AccountSheet';

export default function AccountRoute() {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <AccountSheet accountId={accountId} />;
}
