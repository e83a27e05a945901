import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';

/** A padded card for free-form content. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

export function Separator() {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

/** A card of rows, with a separator between each pair of children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Consecutive items draw one RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  separator: { height: SIZES.border, backgroundColor: colors.border },
}));
