import { useLocalSearchParams } from 'expo-router';
import { SpendingScreen } from '@/components/reports/SpendingScreen';

export default function SpendingRoute() {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return <SpendingScreen initialMonth={month} />;
}
