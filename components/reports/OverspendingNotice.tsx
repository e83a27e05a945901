import { useState } from 'react';
import { MoveMoneySheet } from '@/components/budget/sheets/MoveMoneySheet';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import { isOverspent } from '@/lib/domain/budget/categoryStatus';
import { suggestCoveringMove, type MoneyMove } from '@/lib/domain/budget/moneyMove';
import { shiftMonth } from '@/lib/domain/dates/months';
import type { CategoryReport } from '@/lib/domain/reports/categoryReport';

type Props = { report: CategoryReport };

export function OverspendingNotice({ report: { budget, category, month } }: Props) {
  const { formatMonth } = useFormatters();
  const [coveringMove, setCoveringMove] = useState<MoneyMove>();
  return (
    <>
      {isOverspent(category) && (
        <Notice
          tone="negative"
          icon="alert-circle"
          title={`This carries into ${formatMonth(shiftMonth(month, 1), 'long')}`}
          message="Move money here to clear it."
          actions={
            <Chip
              label="Cover overspending"
              isEmphasized
              onPress={() => setCoveringMove(suggestCoveringMove(budget, category))}
            />
          }
        />
      )}
      {coveringMove && (
        <MoveMoneySheet
          budget={budget}
          coveringMove={coveringMove}
          onClose={() => setCoveringMove(undefined)}
        />
      )}
    </>
  );
}
