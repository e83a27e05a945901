import { useState } from 'react';
import { Chip } from '@/components/ui/controls/Chip';
import type { Option } from '@/components/ui/fields/OptionList';
import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { buildColumnChanges, type ColumnField } from '@/lib/domain/banks/columnChanges';
import { listColumnNames } from '@/lib/domain/banks/importDraft';
import { getField, type CsvRecord } from '@/lib/domain/csv/csvFile';
import type { CsvMapping } from '@/lib/domain/csv/csvMapping';
import { BALANCE_KIND_OPTIONS, COLUMN_LABELS } from './mappingOptions';
import { MappingRow } from './MappingRow';

type Props = {
  mapping: CsvMapping;
  /** The source of the sample values. Empty when no file is open. */
  records: readonly CsvRecord[];
  onChange: (changes: Partial<CsvMapping>) => void;
};

const MAX_SAMPLE_LENGTH = 60;
const NO_COLUMN: Option<null> = { value: null, label: 'None' };
const TWO_COLUMNS: Option<null> = {
  value: null,
  label: 'Two columns',
  description: 'Separate debit and credit columns',
};

export function ColumnSection({ mapping, records, onChange }: Props) {
  const [showsAllColumns, setShowsAllColumns] = useState(false);
  const hasAmountColumn = mapping.amountCol !== null;

  const listValues = (columnIndex: number | null) =>
    records.map((record) => getField(record, columnIndex)).filter(Boolean);
  const getSample = (columnIndex: number | null) =>
    listValues(columnIndex).at(0)?.slice(0, MAX_SAMPLE_LENGTH);
  const columnOptions = listColumnNames(mapping).map((label, value) => ({
    value,
    label,
    description: getSample(value),
  }));
  const inflowLabels = new Set([null, mapping.inflowLabel, ...listValues(mapping.directionCol)]);

  function renderColumn(field: ColumnField, nullOption?: Option<null>) {
    return (
      <MappingRow<number | null>
        label={COLUMN_LABELS[field]}
        sheetTitle={`${COLUMN_LABELS[field]} column`}
        sample={getSample(mapping[field])}
        options={nullOption ? [nullOption, ...columnOptions] : columnOptions}
        value={mapping[field]}
        onChange={(columnIndex) => onChange(buildColumnChanges(field, columnIndex))}
      />
    );
  }

  function renderOptionalColumn(field: ColumnField) {
    return (showsAllColumns || mapping[field] !== null) && renderColumn(field, NO_COLUMN);
  }

  return (
    <Section
      title="Columns"
      actions={
        <Chip
          label={showsAllColumns ? 'Fewer options' : 'More options'}
          onPress={() => setShowsAllColumns(!showsAllColumns)}
        />
      }
    >
      <RowGroup>
        {renderColumn('dateCol')}
        {renderColumn('amountCol', TWO_COLUMNS)}
        {!hasAmountColumn && renderColumn('debitCol', NO_COLUMN)}
        {!hasAmountColumn && renderColumn('creditCol', NO_COLUMN)}
        {hasAmountColumn && renderOptionalColumn('directionCol')}
        {mapping.directionCol !== null && (
          <MappingRow
            label="Money in"
            sheetTitle="Which value means money in?"
            options={[...inflowLabels].map((value) => ({ value, label: value ?? 'Automatic' }))}
            value={mapping.inflowLabel}
            onChange={(inflowLabel) => onChange({ inflowLabel })}
          />
        )}
        {renderColumn('payeeCol')}
        {renderOptionalColumn('payerCol')}
        {renderColumn('memoCol', NO_COLUMN)}
        {renderOptionalColumn('balanceCol')}
        {showsAllColumns && mapping.balanceCol !== null && (
          <MappingRow
            label="Balance is"
            sheetTitle="What the balance shows"
            options={BALANCE_KIND_OPTIONS}
            value={mapping.balanceKind}
            onChange={(balanceKind) => onChange({ balanceKind })}
          />
        )}
        {renderOptionalColumn('feeCol')}
        {renderOptionalColumn('statusCol')}
        {renderOptionalColumn('currencyCol')}
      </RowGroup>
    </Section>
  );
}
