import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { AmountAxis } from './chartGeometry';
import type { AxisLabel } from './chartTypes';

/** The plot does not grow with the system text size, so its labels grow only a little. */
const MAX_FONT_SCALE = 1.2;
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 96;
const MIN_VERTICAL_DISTANCE = 13;
const MIN_HORIZONTAL_GAP = 10;
const APPROXIMATE_CHARACTER_WIDTH = 6;

type AmountLabelsProps = { axis: AmountAxis; thresholdAmount?: MinorUnits };

/** The threshold's label replaces any tick label that it would overlap. */
export function AmountLabels({ axis: { ticks, toPixelY }, thresholdAmount }: AmountLabelsProps) {
  const { formatCompactMoney } = useFormatters();
  const amounts =
    thresholdAmount === undefined
      ? ticks
      : ticks
          .filter(
            (tick) => Math.abs(toPixelY(tick) - toPixelY(thresholdAmount)) >= MIN_VERTICAL_DISTANCE,
          )
          .concat(thresholdAmount);
  return (
    <View aria-hidden>
      {amounts.map((amount) => (
        <View
          key={amount}
          style={[styles.amountLabel, { top: toPixelY(amount) - LABEL_HEIGHT / 2 }]}
        >
          <Text
            variant="caption"
            color={amount === thresholdAmount ? 'warning' : 'textMuted'}
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatCompactMoney(amount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function estimateTextWidth(text: string): number {
  return text.length * APPROXIMATE_CHARACTER_WIDTH;
}

/** Keeps every nth label, with the smallest n at which neighbors do not overlap. */
function selectFittingLabels(labels: readonly AxisLabel[]): readonly AxisLabel[] {
  if (labels.length < 2) return labels;
  const spacing = (labels[labels.length - 1].x - labels[0].x) / (labels.length - 1);
  const maxTextWidth = Math.max(...labels.map(({ text }) => estimateTextWidth(text)));
  const stride = Math.ceil((maxTextWidth + MIN_HORIZONTAL_GAP) / spacing);
  return labels.filter((_, index) => (labels.length - 1 - index) % stride === 0);
}

/** Each `x` is in pixels. */
export function HorizontalLabels({ labels }: { labels: readonly AxisLabel[] }) {
  return (
    <View aria-hidden style={styles.horizontalAxis}>
      {selectFittingLabels(labels).map(({ x, text }) => (
        <Text
          key={x}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.horizontalLabel,
            { left: Math.max(x, estimateTextWidth(text) / 2) - LABEL_WIDTH / 2 },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The labels stay in the layout flow without taking height, so the widest sets the column's width.
  amountLabel: { height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT, justifyContent: 'center' },
  horizontalAxis: { height: LABEL_HEIGHT },
  horizontalLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
