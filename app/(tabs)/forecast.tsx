import { useLocalSearchParams } from 'expo-router';
import { ForecastScreen } from '@/components/forecast/ForecastScreen';

export default function ForecastRoute() {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <ForecastScreen accountId={accountId} />;
}
