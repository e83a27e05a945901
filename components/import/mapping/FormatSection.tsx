import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import type { EncodingSample } from '@/lib/domain/csv/csvEncodings';
import type { CsvMapping } from '@/lib/domain/csv/csvMapping';
import {
  DATE_FORMAT_OPTIONS,
  DECIMAL_OPTIONS,
  listEncodingOptions,
  SIGN_OPTIONS,
} from './mappingOptions';
import { MappingRow } from './MappingRow';

type Props = {
  mapping: CsvMapping;
  /** Empty when no file is open. */
  encodingSamples: readonly EncodingSample[];
  onChange: (changes: Partial<CsvMapping>) => void;
};

export function FormatSection({ mapping, encodingSamples, onChange }: Props) {
  return (
    <Section title="Formats">
      <RowGroup>
        <MappingRow
          label="Dates"
          sheetTitle="Date format"
          options={DATE_FORMAT_OPTIONS}
          value={mapping.dateFormat}
          onChange={(dateFormat) => onChange({ dateFormat })}
        />
        <MappingRow
          label="Decimals"
          sheetTitle="Decimal separator"
          options={DECIMAL_OPTIONS}
          value={mapping.decimalSep}
          onChange={(decimalSep) => onChange({ decimalSep })}
        />
        {mapping.amountCol !== null && mapping.directionCol === null && (
          <MappingRow
            label="Spending"
            sheetTitle="How spending is written"
            options={SIGN_OPTIONS}
            value={mapping.signRule}
            onChange={(signRule) => onChange({ signRule })}
          />
        )}
        <MappingRow
          label="Text"
          sheetTitle="Text encoding"
          options={listEncodingOptions(encodingSamples)}
          value={mapping.encoding}
          onChange={(encoding) => onChange({ encoding })}
        />
      </RowGroup>
    </Section>
  );
}
