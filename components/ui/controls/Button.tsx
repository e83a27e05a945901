import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { ScalePressable } from './ScalePressable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

type Props = {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimaryButton',
  secondary: 'text',
  destructive: 'negative',
  plain: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant={variant === 'plain' ? 'row' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primaryButton },
  secondary: { backgroundColor: colors.control, borderWidth: SIZES.border },
  destructive: { backgroundColor: colors.control, borderWidth: SIZES.border },
  plain: { minHeight: SIZES.touchTarget },
}));
