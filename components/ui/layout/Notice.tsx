import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/ui/useTheme';
import { ChipGroup } from '../controls/ChipRow';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Card } from './Card';

type Props = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Chips. */
  actions?: ReactNode;
};

/** A card with a message or a prompt, and its actions. */
export function Notice({ title, message, tone, icon, actions }: Props) {
  const colors = useColors();
  const tint = tone && colors[`${tone}Tint`];
  return (
    <Card style={[styles.card, tone && { backgroundColor: tint, borderColor: tint }]}>
      {icon && <Icon name={icon} color={tone} />}
      <View style={styles.content}>
        <Text variant="row">{title}</Text>
        {message !== undefined && (
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        )}
        {actions ? (
          <View style={styles.actions}>
            <ChipGroup>{actions}</ChipGroup>
          </View>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, gap: SPACING.xs },
  actions: { marginTop: 2, marginBottom: -SPACING.xs },
});
