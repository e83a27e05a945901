import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Text } from '../text/Text';

type Props = {
  title: string;
  /** Text at the right, such as a total. */
  detail?: string;
  /** Chips at the right. */
  actions?: ReactNode;
};

export function SectionHeading({ title, detail, actions }: Props) {
  return (
    <View style={styles.line}>
      <View style={[styles.line, styles.texts]}>
        <Text role="heading" variant="heading" color="textMuted" style={styles.text}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="heading" color="textMuted" style={styles.text}>
            {detail}
          </Text>
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

/** A heading and the card beneath it. */
export function Section({ children, ...headingProps }: Props & { children: ReactNode }) {
  return (
    <View>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 2, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', gap: SPACING.sm, paddingBottom: 2 },
});
