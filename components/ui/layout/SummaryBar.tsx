import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { Text } from '../text/Text';
import { ProgressBar } from './ProgressBar';

type Props = {
  ratio: number;
  tone: Tone;
  markerRatio?: number;
  leftCaption: string;
  rightCaption?: string;
};

/** The large bar of a SummaryCard, above its captions. */
export function SummaryBar({ leftCaption, rightCaption, ...barProps }: Props) {
  return (
    <View style={styles.container}>
      <ProgressBar {...barProps} isLarge />
      <View accessible style={styles.captions}>
        <Text variant="label" color="textMuted">
          {leftCaption}
        </Text>
        {rightCaption !== undefined && (
          <Text variant="label" color="textMuted">
            {rightCaption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
