import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/colors';
import { SIZES } from '@/constants/layout';
import { useColors } from '@/hooks/ui/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = SIZES.icon, color = 'textSecondary' }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
