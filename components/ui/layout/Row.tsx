import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { IconTile } from './Tiles';

export type RowProps = Omit<PressableProps, 'style' | 'children'> & {
  title: string;
  titleColor?: ColorName;
  /** A string is shown as a muted label. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
  /** Stacked and aligned right. Moves below the title when both do not fit. */
  trailing?: ReactNode;
  /** Full-width lines under both columns, such as a long subtitle or a badge. */
  footer?: ReactNode;
  hasChevron?: boolean;
};

export function Row({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  footer,
  hasChevron,
  ...pressableProps
}: RowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.columns}>
        <View style={[styles.textColumn, hasLargeText && styles.wideTextColumn]}>
          <Text variant="row" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="label" color="textMuted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing ? <View style={styles.trailingColumn}>{trailing}</View> : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );

  if (!pressableProps.onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.rowPaddingHorizontal,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  // No flexShrink: Yoga gives a sole child that grows and shrinks a basis of 0, so nothing wraps.
  textColumn: { flexGrow: 1, flexBasis: 88, gap: 2 },
  wideTextColumn: { flexBasis: 160 },
  footer: { width: '100%', gap: 6 },
  trailingColumn: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
}));
