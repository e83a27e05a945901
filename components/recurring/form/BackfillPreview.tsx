import { useController, useWatch } from 'react-hook-form';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { RuleForm } from '@/hooks/recurring/useRuleForm';
import { formatCount } from '@/lib/domain/formatCount';
import type { AccountWithBalance } from '@/lib/domain/ledger/account';
import { parseTypedAmount } from '@/lib/domain/money/typedAmount';
import {
  getBalanceAfterBackfill,
  listOpeningBalanceChoices,
  type OpeningBalanceChoice,
} from '@/lib/domain/recurring/backfill';
import type { PendingSchedule } from '@/lib/domain/recurring/occurrences';
import { listAccountSides } from '@/lib/domain/recurring/ruleForm';

type Props = {
  form: RuleForm;
  schedule: PendingSchedule;
  dueCount: number;
  accounts: readonly AccountWithBalance[];
};

const PERIOD_PREPOSITIONS = { beforeOpeningDate: 'before', onOpeningDate: 'on' };

/** What saving adds at once, and each account's balance afterwards. */
export function BackfillPreview({ form: { control }, schedule, dueCount, accounts }: Props) {
  const { today } = useAppEnvironment();
  const { amountNotation, formatDate, formatMoney } = useFormatters();
  const { field: answers } = useController({ control, name: 'openingBalanceAnswers' });
  const sides = useWatch({ control, compute: listAccountSides });
  const parsedAmount = parseTypedAmount(useWatch({ control, name: 'amount' }), amountNotation);
  const magnitude = 'amount' in parsedAmount ? Math.abs(parsedAmount.amount) : 0;

  function renderChoice({ name, openingDate }: AccountWithBalance, choice: OpeningBalanceChoice) {
    const { key, period, occurrenceCount, isIncluded } = choice;
    const dateText = `${PERIOD_PREPOSITIONS[period]} ${formatDate(openingDate)}`;
    return (
      <SwitchRow
        key={key}
        title="Already in the opening balance"
        subtitle={`${formatCount(occurrenceCount, 'transaction')} ${dateText}, the opening date of ${name}`}
        value={isIncluded}
        onChange={(value) => answers.onChange({ ...answers.value, [key]: value })}
      />
    );
  }

  function renderAccountRows(account: AccountWithBalance) {
    const side = sides.find(({ accountId }) => accountId === account.id);
    if (!side) return [];
    const choices = listOpeningBalanceChoices(schedule, account, answers.value, today);
    const balance = getBalanceAfterBackfill(account, side.sign * magnitude, dueCount, choices);
    return [
      ...choices.map((choice) => renderChoice(account, choice)),
      magnitude > 0 && (
        <Row
          key={account.id}
          title={`${account.name} after saving`}
          subtitle={
            balance === account.balance ? 'No change' : `Now ${formatMoney(account.balance)}`
          }
          trailing={<MoneyText amount={balance} />}
        />
      ),
    ];
  }

  const isOnlyToday = schedule.nextDate === today;
  return (
    <RowGroup>
      <Row
        icon="time-outline"
        title={
          isOnlyToday
            ? 'Adds today’s transaction'
            : `Adds ${formatCount(dueCount, 'past transaction')}`
        }
        subtitle={
          isOnlyToday
            ? 'Start later if you’ve already entered it'
            : `From ${formatDate(schedule.nextDate)}. Start later if you’ve already entered any.`
        }
      />
      {accounts.flatMap(renderAccountRows)}
    </RowGroup>
  );
}
