import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text/Text';
import { RADII, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/ui/useTheme';
import { BAND_OPACITY } from './chartGeometry';
import type { LegendEntry } from './chartTypes';

type Props = { entries: readonly LegendEntry[] };

function LegendSymbol({ symbol, color }: Pick<LegendEntry, 'symbol' | 'color'>) {
  const colors = useColors();
  const style = [styles[symbol], { backgroundColor: colors[color] }];
  return (
    <View style={styles.symbol}>
      <View style={style} />
      {symbol === 'dashes' && <View style={style} />}
    </View>
  );
}

/** Hidden from screen readers, which read the chart's summary instead. */
export function ChartLegend({ entries }: Props) {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, symbol, color }) => (
        <View key={label} style={styles.entry}>
          <LegendSymbol symbol={symbol} color={color} />
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
  symbol: { flexDirection: 'row', gap: 2 },
  line: { width: 12, height: 2.5, borderRadius: RADII.round },
  dashes: { width: 5, height: 2 },
  band: { width: 12, height: 9, borderRadius: 2, opacity: BAND_OPACITY * 1.5 },
  bar: { width: 9, height: 9, borderRadius: 2 },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
