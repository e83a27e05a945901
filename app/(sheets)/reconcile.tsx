import { useLocalSearchParams } from 'expo-router';
import { ReconcileSheet } from '@/components/accounts/ReconcileSheet';

export default function ReconcileRoute() {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return <ReconcileSheet accountId={accountId} />;
}
