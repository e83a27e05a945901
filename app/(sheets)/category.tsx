import { useLocalSearchParams } from 'expo-router';
import { CategorySheet } from '@/components/categories/editor/CategorySheet';

export default function CategoryRoute() {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return <CategorySheet categoryId={categoryId} />;
}
