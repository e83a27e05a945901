import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from '../text/Icon';
import { ScalePressable } from './ScalePressable';

type Props = {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'onBackground' | 'onCard' | 'plain';
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'onBackground', isDisabled }: Props) {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  onBackground: { backgroundColor: colors.control },
  onCard: { backgroundColor: colors.controlOnCard },
  plain: { backgroundColor: 'transparent' },
}));
