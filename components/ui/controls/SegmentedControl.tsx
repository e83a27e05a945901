import { Pressable, View } from 'react-native';
import { OPACITIES } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { playHaptic } from '@/hooks/ui/haptics';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Text } from '../text/Text';

type Props<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();

  function selectValue(nextValue: Value) {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="chip"
                color={isSelected ? 'textInverted' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  touchTarget: { flexGrow: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  pressed: { opacity: OPACITIES.pressed },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.iconTile,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
