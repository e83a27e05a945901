import { use, useEffect, useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { playHaptic } from '@/hooks/ui/haptics';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { SelectedChipContext } from './ChipRow';
import { ScalePressable } from './ScalePressable';

type Props = {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the radio role. A selected chip is inverted. */
  isSelected?: boolean;
  /** Inverts an action chip or an active filter. */
  isEmphasized?: boolean;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

export function Chip({
  label,
  onPress,
  isSelected,
  isEmphasized,
  tone,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isDisabled,
}: Props) {
  const styles = useStyles();
  const isChoice = isSelected !== undefined;
  const isInverted = isSelected || isEmphasized;
  const color = isInverted ? 'textInverted' : (tone ?? 'text');

  const centerChip = use(SelectedChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();
  useEffect(() => {
    if (isSelected && layout) centerChip?.(layout);
  }, [centerChip, isSelected, layout]);

  function handlePress() {
    if (isChoice) playHaptic('selection');
    onPress();
  }

  return (
    <ScalePressable
      role={isChoice ? 'radio' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      onLayout={isChoice ? ({ nativeEvent }) => setLayout(nativeEvent.layout) : undefined}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isInverted && styles.inverted,
          isChoice && centerChip && styles.scrollingChoice,
        ]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hit slop does not extend past the parent on Android, so the pressable itself is full height.
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  inverted: { backgroundColor: colors.text, borderColor: colors.text },
  // A 40-character name would hide the other choices of a ChipRow.
  scrollingChoice: { maxWidth: 240 },
  label: { flexShrink: 1 },
}));
