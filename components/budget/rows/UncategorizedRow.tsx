import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { openActivity } from '@/hooks/ledger/ledgerNavigation';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { getMonthRange } from '@/lib/domain/dates/months';
import { formatCount } from '@/lib/domain/formatCount';
import { ChangeFigure, SpentFigure } from './RowFigures';

type Props = { budget: BudgetMonth };

export function UncategorizedRow({ budget: { month, uncategorized } }: Props) {
  if (uncategorized.transactionCount === 0) return null;
  return (
    <RowGroup>
      <Row
        title="Uncategorized"
        subtitle={
          <Text variant="label" color="warning">
            {formatCount(uncategorized.transactionCount, 'transaction')}
          </Text>
        }
        icon="help-outline"
        iconTone="warning"
        trailing={
          <>
            <SpentFigure figures={uncategorized} />
            <ChangeFigure figures={uncategorized} month={month} />
          </>
        }
        onPress={() =>
          openActivity('Uncategorized', {
            ...getMonthRange(month),
            categoryChoice: 'uncategorized',
          })
        }
      />
    </RowGroup>
  );
}
