import { router } from 'expo-router';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { Row } from '@/components/ui/layout/Row';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { Category } from '@/lib/domain/ledger/category';
import type { ReorderProps } from './SortableList';

type Props = { category: Category; reorderProps?: ReorderProps };

export function CategoryRow({ category: { id, name, icon, targetAmount }, reorderProps }: Props) {
  const { formatMoney } = useFormatters();
  return (
    <Row
      icon={getCategoryIconName(icon)}
      title={name}
      subtitle={targetAmount === null ? 'No target' : `${formatMoney(targetAmount)} a month`}
      hasChevron
      onPress={() => router.navigate({ pathname: '/category', params: { categoryId: id } })}
      {...reorderProps}
    />
  );
}
