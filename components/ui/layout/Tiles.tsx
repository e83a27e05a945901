import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { getDateParts, type IsoDate } from '@/lib/domain/dates/dates';
import { getMonth } from '@/lib/domain/dates/months';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

type IconTileProps = { icon: IconName; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone, isLarge }: IconTileProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        tone && { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} color={tone} size={isLarge ? 30 : SIZES.icon} />
    </View>
  );
}

/** Decorative, like an icon, so `symbol` does not grow with the system text size. */
export function SymbolTile({ symbol }: { symbol: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text
        variant={symbol.length > 2 ? 'badge' : 'row'}
        color="textSecondary"
        allowFontScaling={false}
      >
        {symbol}
      </Text>
    </View>
  );
}

export function DateTile({ date }: { date: IsoDate }) {
  const styles = useStyles();
  const { formatMonth } = useFormatters();
  return (
    <View style={styles.tile}>
      <Text variant="caption" color="textSecondary" style={styles.month}>
        {formatMonth(getMonth(date), 'short')}
      </Text>
      <Text variant="row">{getDateParts(date).day}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: SIZES.iconTile,
    minHeight: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconTile,
    backgroundColor: colors.controlOnCard,
  },
  large: { width: 64, height: 64, borderRadius: RADII.dialog },
  month: { marginBottom: -3 },
}));
