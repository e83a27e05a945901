import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { CsvMapping, CsvQuestion } from '@/lib/domain/csv/csvMapping';
import type { CsvRow } from '@/lib/domain/csv/csvRow';
import { toDecimalText } from '@/lib/domain/money/money';

type Props = {
  question: CsvQuestion;
  mapping: CsvMapping;
  onChange: (changes: Partial<CsvMapping>) => void;
};

function describeQuestion({ kind, fieldValue, readings }: CsvQuestion): string {
  const { payee } = readings[0].row;
  switch (kind) {
    case 'dateOrder':
      return `Which date is ${fieldValue}?`;
    case 'decimalSeparator':
      return `How much is ${fieldValue}?`;
    case 'sign':
      return `Is ${fieldValue}${payee && ` for “${payee}”`} money in or out?`;
  }
}

function describeReading(kind: CsvQuestion['kind'], row: CsvRow, formatters: Formatters): string {
  const { formatDate, formatTypedMoney, amountNotation } = formatters;
  switch (kind) {
    case 'dateOrder':
      return formatDate(row.date, 'long');
    case 'decimalSeparator':
      // formatMoney would mask both answers while amounts are hidden.
      return formatTypedMoney(toDecimalText(Math.abs(row.amount), amountNotation.minorUnitDigits));
    case 'sign':
      return row.amount < 0 ? 'Money out' : 'Money in';
  }
}

function includesChanges(mapping: CsvMapping, changes: Partial<CsvMapping>): boolean {
  const fields = Object.keys(changes) as (keyof CsvMapping)[];
  return fields.every((field) => mapping[field] === changes[field]);
}

/** Prompts the user to resolve an ambiguous format, with a row of the file as the example. */
export function QuestionNotice({ question, mapping, onChange }: Props) {
  const formatters = useFormatters();
  return (
    <Notice
      tone="warning"
      title={describeQuestion(question)}
      message="This file can be read more than one way. Your answer is remembered for this bank."
      actions={question.readings.map(({ row, changes }, index) => {
        const isSelected = includesChanges(mapping, changes);
        return (
          <Chip
            key={index}
            label={describeReading(question.kind, row, formatters)}
            icon={isSelected ? 'checkmark' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(changes)}
          />
        );
      })}
    />
  );
}
