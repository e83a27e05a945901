import { View } from 'react-native';
import { Text } from '@/components/ui/text/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { PLOT_HEIGHT } from './chartGeometry';
import type { ChartPoint, TooltipContent } from './chartTypes';

type Props = {
  content: TooltipContent;
  /** The selected point, in pixels. */
  anchor: ChartPoint;
  chartWidth: number;
};

/** The approximate height of one line, and of the padding around all lines. */
const LINE_HEIGHT = 18;

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALES.title, numberOfLines: 1 };

/** Positioned beside `anchor` where the chart's width allows, and always above or below it. */
export function ChartTooltip({ content, anchor, chartWidth }: Props) {
  const styles = useStyles();
  const isLeftOfAnchor = anchor.x > chartWidth / 2;
  const fitsAboveAnchor = (content.lines.length + 2) * LINE_HEIGHT < anchor.y - SPACING.sm;
  const offset = (isLeftOfAnchor ? chartWidth - anchor.x : anchor.x) + SPACING.md;
  return (
    <View
      style={[
        styles.track,
        isLeftOfAnchor && styles.reversed,
        !fitsAboveAnchor && [styles.bottom, { paddingTop: anchor.y + SPACING.md }],
      ]}
    >
      <View style={[styles.shrinking, { width: offset }]} />
      <View style={styles.tooltip}>
        <Text variant="chip" {...TEXT_PROPS}>
          {content.title}
        </Text>
        {content.lines.map(({ label, value, color }, index) => (
          <View key={index} style={styles.line}>
            <Text variant="caption" color="textSecondary" style={styles.label} {...TEXT_PROPS}>
              {label}
            </Text>
            <Text variant="badge" color={color} style={styles.value} {...TEXT_PROPS}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { minHeight: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-start' },
  reversed: { flexDirection: 'row-reverse' },
  bottom: { alignItems: 'flex-end' },
  shrinking: { flexShrink: 1 },
  tooltip: {
    maxWidth: '100%',
    gap: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.iconTile,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.controlOnCard,
  },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  label: { flexShrink: 1, maxWidth: 136 },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
