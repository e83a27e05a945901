import { useLocalSearchParams } from 'expo-router';
import { CategoryDetailScreen } from '@/components/reports/CategoryDetailScreen';

export default function CategoryDetailRoute() {
  const { categoryId, month } = useLocalSearchParams<{ categoryId: string; month?: string }>();
  return <CategoryDetailScreen categoryId={categoryId} initialMonth={month} />;
}
