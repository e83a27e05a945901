import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';

type Props = { stepIndex: number; stepCount: number };

export function StepDots({ stepIndex, stepCount }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index <= stepIndex && styles.activeDot,
            index === stepIndex && styles.currentDot,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 5 },
  dot: { width: 6, height: 6, borderRadius: RADII.round, backgroundColor: colors.switchTrack },
  activeDot: { backgroundColor: colors.positiveFill },
  currentDot: { width: 20 },
}));
