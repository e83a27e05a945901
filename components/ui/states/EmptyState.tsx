import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { IconTile } from '../layout/Tiles';
import type { IconName } from '../text/Icon';
import { Text } from '../text/Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone = 'positive', title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Text role="heading" variant="sheetTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  actions: { width: '100%', maxWidth: 256, gap: SPACING.sm, marginTop: SPACING.lg },
});
