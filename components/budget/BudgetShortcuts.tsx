import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipRow } from '@/components/ui/controls/ChipRow';
import type { IsoMonth } from '@/lib/domain/dates/months';

type Props = { month: IsoMonth; onMoveMoney: () => void };

/** In a narrower window the chips fit only without their icons. */
const MIN_ICON_WINDOW_WIDTH = 350;

export function BudgetShortcuts({ month, onMoveMoney }: Props) {
  const hasIcons = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <ChipRow>
      <Chip
        label="Spending"
        icon={hasIcons ? 'stats-chart-outline' : undefined}
        onPress={() => router.navigate({ pathname: '/spending', params: { month } })}
      />
      <Chip
        label="Categories"
        icon={hasIcons ? 'create-outline' : undefined}
        onPress={() => router.navigate('/categories')}
      />
      <Chip
        label="Move"
        accessibilityLabel="Move money"
        icon={hasIcons ? 'swap-horizontal-outline' : undefined}
        onPress={onMoveMoney}
      />
    </ChipRow>
  );
}
