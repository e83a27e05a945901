import { ScrollView, View } from 'react-native';
import { RowGroup } from '@/components/ui/layout/Card';
import { NO_BREAK_SPACE } from '@/components/ui/text/preventWrapping';
import { Text } from '@/components/ui/text/Text';
import type { ColorName } from '@/constants/colors';
import { SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { ColumnField } from '@/lib/domain/banks/columnChanges';
import { listColumnNames } from '@/lib/domain/banks/importDraft';
import { getField, type CsvRecord } from '@/lib/domain/csv/csvFile';
import type { CsvMapping } from '@/lib/domain/csv/csvMapping';
import { COLUMN_LABELS } from './mappingOptions';

type Props = { mapping: CsvMapping; records: readonly CsvRecord[] };

const MAX_COLUMN_WIDTH = 170;

function findColumnLabel(mapping: CsvMapping, columnIndex: number): string | undefined {
  const fields = Object.keys(COLUMN_LABELS) as ColumnField[];
  const mappedField = fields.find((field) => mapping[field] === columnIndex);
  return mappedField && COLUMN_LABELS[mappedField];
}

/** A no-break space gives an empty cell the height of a line. */
function Cell({ text, color, isHeader }: { text?: string; color: ColorName; isHeader?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isHeader && styles.headerCell]}>
      <Text variant="label" color={color} numberOfLines={1} style={styles.text}>
        {text || NO_BREAK_SPACE}
      </Text>
    </View>
  );
}

/** The first rows as the file writes them, under the role that each column has. */
export function PreviewTable({ mapping, records }: Props) {
  const styles = useStyles();
  return (
    <RowGroup>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {listColumnNames(mapping).map((name, columnIndex) => {
          const label = findColumnLabel(mapping, columnIndex);
          return (
            <View key={columnIndex} style={[styles.column, columnIndex > 0 && styles.divided]}>
              <Cell text={label} color="positive" isHeader />
              <Cell text={name} color="textSecondary" isHeader />
              {records.map((record) => (
                <Cell
                  key={record.lineNumber}
                  text={getField(record, columnIndex)}
                  color={label ? 'text' : 'textMuted'}
                />
              ))}
            </View>
          );
        })}
      </ScrollView>
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The card's border replaces the last row's.
  columns: { flexGrow: 1, marginBottom: -SIZES.border },
  column: { flexGrow: 1, maxWidth: MAX_COLUMN_WIDTH, borderColor: colors.border },
  divided: { borderLeftWidth: SIZES.border },
  cell: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
  headerCell: { backgroundColor: colors.controlOnCard },
  text: { fontVariant: ['tabular-nums'] },
}));
