import { useState } from 'react';
import { listAccountOptions } from '@/components/ledger/accountDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { ImportReview } from '@/lib/domain/import/review';
import type { ReviewSummary } from '@/lib/domain/import/reviewSummary';
import type { Account } from '@/lib/domain/ledger/account';
import { VerificationLine } from '../VerificationLine';

type Props = {
  review: ImportReview;
  summary: ReviewSummary;
  accounts: readonly Account[];
  onChangeAccount: (accountId: string) => void;
};

export function ReviewSummaryCard({ review, summary, accounts, onChangeAccount }: Props) {
  const { formatDate, formatSignedMoney } = useFormatters();
  const [isChoosingAccount, setIsChoosingAccount] = useState(false);
  const { account, statement } = review;
  const { balance, moneyIn, moneyOut, verification } = summary;
  return (
    <>
      <SummaryCard
        label="Balance after import"
        amount={balance}
        action={
          <Chip
            label={account.name}
            accessibilityLabel={`Import into, ${account.name}`}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosingAccount(true)}
          />
        }
        statistics={[
          {
            label: 'Money in',
            value: formatSignedMoney(moneyIn),
            color: moneyIn > 0 ? 'positive' : undefined,
          },
          { label: 'Money out', value: formatSignedMoney(moneyOut) },
          { label: 'Through', value: formatDate(statement.dateRange.endDate) },
        ]}
      >
        {verification && <VerificationLine verification={verification} />}
      </SummaryCard>
      {isChoosingAccount && (
        <OptionSheet
          title="Import into"
          options={listAccountOptions(accounts)}
          value={account.id}
          onChange={(accountId) => accountId !== account.id && onChangeAccount(accountId)}
          onClose={() => setIsChoosingAccount(false)}
        />
      )}
    </>
  );
}
