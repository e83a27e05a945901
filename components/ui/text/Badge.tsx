import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: Props) {
  const colors = useColors();
  const color = tone ?? 'textSecondary';
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.controlOnCard;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
