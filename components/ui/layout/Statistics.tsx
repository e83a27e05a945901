import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Figure } from '../text/Figure';
import { ShrinkToFit } from '../text/ShrinkToFit';
import { Text } from '../text/Text';

export type Statistic = { label: string; value: string; color?: ColorName; onPress?: () => void };

type Props = { statistics: readonly Statistic[] };

/** The screen gutter, card border and card padding on one side. */
const CARD_INSET = SPACING.lg + SIZES.border + SPACING.lg;
const DIVIDER_MARGINS = { marginLeft: 5, marginRight: 11 };
const COLUMN_GAP = DIVIDER_MARGINS.marginLeft + SIZES.border + DIVIDER_MARGINS.marginRight;
/** The mean width of an amount's characters, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.59;
const MIN_FONT_SIZE = 12;
const LINE_HEIGHT = 28;

function StatisticColumns({ statistics, fontSize }: Props & { fontSize: number }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {statistics.map(({ label, value, color, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <Figure accessibilityLabel={`${label}, ${value}`} onPress={onPress} style={styles.column}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <ShrinkToFit>
              <Text variant="row" color={color} style={[styles.value, { fontSize }]}>
                {value}
              </Text>
            </ShrinkToFit>
          </Figure>
        </Fragment>
      ))}
    </View>
  );
}

function StatisticLines({ statistics }: Props) {
  const styles = useStyles();
  const minHeight = statistics.some(({ onPress }) => onPress) ? SIZES.touchTarget : LINE_HEIGHT;
  return (
    <View style={styles.lines}>
      {statistics.map(({ label, value, color, onPress }) => (
        <Figure
          key={label}
          accessibilityLabel={`${label}, ${value}`}
          onPress={onPress}
          style={[styles.line, { minHeight }]}
        >
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="row" color={color} style={styles.value}>
            {value}
          </Text>
        </Figure>
      ))}
    </View>
  );
}

/** Equal columns with one font size, or one line each when that size would be hard to read. */
export function Statistics({ statistics }: Props) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const columnWidth = (windowWidth - 2 * CARD_INSET + COLUMN_GAP) / statistics.length - COLUMN_GAP;
  const maxLength = Math.max(...statistics.map(({ value }) => value.length));
  const fittingSize = columnWidth / (maxLength * CHARACTER_WIDTH_RATIO * fontScale);

  if (hasLargeText || fittingSize < MIN_FONT_SIZE)
    return <StatisticLines statistics={statistics} />;
  return (
    <StatisticColumns
      statistics={statistics}
      fontSize={Math.min(fittingSize, TEXT_STYLES.row.fontSize)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'space-between', gap: 2 },
  divider: { ...DIVIDER_MARGINS, width: SIZES.border, backgroundColor: colors.border },
  lines: { marginVertical: -SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  value: { fontVariant: ['tabular-nums'] },
}));
