import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import { formatCount } from '@/lib/domain/formatCount';
import type { ImportReview } from '@/lib/domain/import/review';
import { setNewOpeningBalance, setOpeningInclusion } from '@/lib/domain/import/reviewEdits';
import type { ReviewSummary } from '@/lib/domain/import/reviewSummary';

type Props = { review: ImportReview; summary: ReviewSummary; onEdit: ImportFlow['editReview'] };

const PERIODS = ['before', 'on'] as const;

export function OpeningBalanceSection({ review, summary, onEdit }: Props) {
  const { formatDate, formatMoney } = useFormatters();
  const { account, openingInclusion, newOpeningBalance } = review;
  const offeredBalance = newOpeningBalance ?? summary.impliedOpeningBalance;
  const periods = PERIODS.filter((period) => summary.periods[period].rowCount > 0);
  if (periods.length === 0 && offeredBalance === null) return null;

  const dateText = formatDate(account.openingDate);
  const enteredText = formatMoney(account.openingBalance);
  return (
    <Section
      title="Opening balance"
      detail={formatMoney(newOpeningBalance ?? account.openingBalance)}
    >
      <RowGroup>
        {offeredBalance !== null && (
          <SwitchRow
            title={`Use ${formatMoney(offeredBalance)} from your bank`}
            subtitle={`You entered ${enteredText}, which doesn’t agree with this file’s balances.`}
            value={newOpeningBalance !== null}
            onChange={(isUsed) =>
              onEdit((current) => setNewOpeningBalance(current, isUsed ? offeredBalance : null))
            }
          />
        )}
        {periods.map((period) => (
          <SwitchRow
            key={period}
            title={`Already includes ${formatCount(summary.periods[period].rowCount, 'row')} ${period} ${dateText}`}
            subtitle={
              openingInclusion[period]
                ? 'Added to your history without moving the balance again.'
                : 'Added on top of the opening balance.'
            }
            value={openingInclusion[period]}
            onChange={(isIncluded) =>
              onEdit((current) => setOpeningInclusion(current, period, isIncluded))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
