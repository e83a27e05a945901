import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '@/constants/layout';
import type { TaskProgress } from '@/hooks/app/useCancellableService';
import { Button } from '../controls/Button';
import { ProgressBar } from '../layout/ProgressBar';
import { Text } from '../text/Text';
import { Dialog } from './Dialog';

type Props = { title: string; progress: TaskProgress; onCancel: () => void };

export function ProgressDialog({ title, progress, onCancel }: Props) {
  const percent = useStore(progress, ({ ratio }) => Math.round(ratio * 100));
  return (
    <Dialog label={title} onClose={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.titleLine}>
          <Text variant="button" style={styles.title}>
            {title}
          </Text>
          <Text variant="row" color="textSecondary" style={styles.percent}>
            {percent}%
          </Text>
        </View>
        <ProgressBar ratio={percent / 100} tone="positive" isLarge />
        <Text variant="label" color="textMuted">
          If you cancel, nothing changes.
        </Text>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  titleLine: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  title: { flexShrink: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
