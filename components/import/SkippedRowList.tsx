import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup, RowGroupItem } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import type { IconName } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import type { SkippedRow, SkipReason } from '@/lib/domain/csv/csvRow';

const MAX_QUOTED_LENGTH = 40;
/** A longer list needs a full-height sheet to be virtualized. */
const MAX_SHORT_SHEET_ROW_COUNT = 6;

const REASON_ICONS: Record<SkipReason, IconName> = {
  unclosedQuote: 'text-outline',
  invalidDate: 'calendar-outline',
  invalidAmount: 'calculator-outline',
  unknownDirection: 'swap-vertical-outline',
  zeroAmount: 'remove-outline',
  pending: 'time-outline',
  declined: 'close-circle-outline',
  otherCurrency: 'globe-outline',
};

function describeReason({ reason, fieldValue }: SkippedRow): string {
  const ellipsis = fieldValue.length > MAX_QUOTED_LENGTH ? '…' : '';
  const quotedValue = `“${fieldValue.slice(0, MAX_QUOTED_LENGTH)}${ellipsis}”`;
  switch (reason) {
    case 'unclosedQuote':
      return 'It opens a quotation mark and never closes it.';
    case 'invalidDate':
      return fieldValue ? `${quotedValue} isn’t a date.` : 'It has no date.';
    case 'invalidAmount':
      return fieldValue ? `${quotedValue} isn’t an amount.` : 'It has no amount.';
    case 'unknownDirection':
      return 'It doesn’t say whether the money came in or went out.';
    case 'zeroAmount':
      return 'Its amount is zero.';
    case 'pending':
      return 'It’s still pending. A later statement will bring it in.';
    case 'declined':
      return 'It was declined or reversed.';
    case 'otherCurrency':
      return `It’s in another currency, ${quotedValue}.`;
  }
}

function SkippedRowItem({ row }: { row: SkippedRow }) {
  return (
    <Row
      icon={REASON_ICONS[row.reason]}
      title={`Line ${row.lineNumber}`}
      subtitle={describeReason(row)}
    />
  );
}

type ListProps = { rows: readonly SkippedRow[]; header: ReactElement };

export function SkippedRowList({ rows, header }: ListProps) {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.lineNumber)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SkippedRowItem row={item} />
        </RowGroupItem>
      )}
    />
  );
}

type SheetProps = { title: string; rows: readonly SkippedRow[]; onClose: () => void };

export function SkippedRowsSheet({ title, rows, onClose }: SheetProps) {
  const isLong = rows.length > MAX_SHORT_SHEET_ROW_COUNT;
  const advice = (
    <Text variant="message" color="textSecondary" style={isLong && styles.listHeader}>
      If a real transaction is missing, check this file’s columns and formats.
    </Text>
  );
  return (
    <ModalSheet title={title} isFullHeight={isLong} hasOwnScrollView={isLong} onClose={onClose}>
      {isLong ? <SkippedRowList rows={rows} header={advice} /> : advice}
      {!isLong && rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <SkippedRowItem key={row.lineNumber} row={row} />
          ))}
        </RowGroup>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  listHeader: { paddingBottom: SPACING.md },
});
