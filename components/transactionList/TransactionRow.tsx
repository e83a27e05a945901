import { View, type PressableProps } from 'react-native';
import { SelectionMark } from '@/components/ui/controls/SelectionMark';
import { Row } from '@/components/ui/layout/Row';
import { IconTile } from '@/components/ui/layout/Tiles';
import { Badge } from '@/components/ui/text/Badge';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { Category } from '@/lib/domain/ledger/category';
import type { ListedTransaction } from '@/lib/domain/transactionList/transactionPage';
import { getTransactionDisplay } from './transactionDisplay';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  transaction: ListedTransaction;
  categories: readonly Category[];
  showsAccount: boolean;
  /** Undefined unless the list is selecting rows. */
  isSelected: boolean | undefined;
};

const DETAIL_SEPARATOR = ' · ';

export function TransactionRow({
  transaction,
  categories,
  showsAccount,
  isSelected,
  ...pressableProps
}: Props) {
  const styles = useStyles();
  const { today } = useAppEnvironment();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const { kind, date, amount, matchedAmount, runningBalance } = transaction;
  const { icon, title, prompt, details } = getTransactionDisplay(
    transaction,
    categories,
    showsAccount,
  );
  const isSelecting = isSelected !== undefined;
  const isUpcoming = date > today;
  const splitTotalText = matchedAmount === amount ? undefined : `of ${formatSignedMoney(amount)}`;
  // Muted text has too little contrast on a tint.
  const detailColor = prompt || isSelected ? 'textSecondary' : 'textMuted';
  const accessibilityLabel = [
    title,
    formatSignedMoney(matchedAmount),
    splitTotalText,
    prompt,
    ...details,
    isUpcoming && 'upcoming',
    runningBalance !== null && `balance ${formatMoney(runningBalance)}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={[prompt !== undefined && styles.uncategorized, isSelected && styles.selected]}>
      <Row
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        title={title}
        leading={
          isSelecting ? (
            <View style={styles.selectionMark}>
              <SelectionMark isSelected={isSelected} />
            </View>
          ) : (
            <IconTile icon={icon} tone={prompt ? 'warning' : undefined} />
          )
        }
        trailing={
          <MoneyText
            amount={matchedAmount}
            isSigned
            color={kind === 'transfer' ? 'text' : undefined}
          />
        }
        footer={
          <View style={styles.detailLine}>
            <Text variant="label" color={detailColor} numberOfLines={1} style={styles.details}>
              {prompt && (
                <Text variant="label" color="warning">
                  {prompt}
                </Text>
              )}
              {prompt && details.length > 0 && DETAIL_SEPARATOR}
              {details.join(DETAIL_SEPARATOR)}
            </Text>
            {isUpcoming && <Badge label="Upcoming" />}
            {runningBalance !== null && (
              <MoneyText amount={runningBalance} variant="label" color={detailColor} />
            )}
            {splitTotalText && (
              <Text variant="label" color={detailColor}>
                {splitTotalText}
              </Text>
            )}
          </View>
        }
        {...pressableProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  uncategorized: { backgroundColor: colors.warningTint },
  selected: { backgroundColor: colors.positiveTint },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  details: { flexGrow: 1, flexBasis: 72 },
  selectionMark: { width: SIZES.iconTile, alignItems: 'center' },
}));
