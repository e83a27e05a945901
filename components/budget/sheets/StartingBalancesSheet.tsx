import { ACCOUNT_TYPE_DISPLAY } from '@/components/ledger/accountDisplay';
import { Button } from '@/components/ui/controls/Button';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSetStartingBalanceBudgeted } from '@/hooks/budget/useBudgetMutations';
import type {
  AccountWithStartingBalance,
  BudgetOverview,
} from '@/lib/domain/budget/budgetOverview';
import { ToAssignLine } from './ToAssignLine';

type Props = { overview: BudgetOverview; onClose: () => void };

export function StartingBalancesSheet({ overview: { budget, accounts }, onClose }: Props) {
  const { formatMoney } = useFormatters();
  const { mutate: setBudgeted } = useSetStartingBalanceBudgeted();

  function describeBalance({ startingBalance, openingBalance }: AccountWithStartingBalance) {
    const amountText = formatMoney(startingBalance);
    return startingBalance === openingBalance
      ? amountText
      : `${amountText} before its first transaction`;
  }

  return (
    <ModalSheet
      title="Starting balances"
      onClose={onClose}
      footer={
        <>
          <ToAssignLine label="To assign" amount={budget.toAssign} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        Switch on an account to assign the money it started with. Starting debt lowers “To assign”.
        You can switch back at any time.
      </Text>
      <RowGroup>
        {accounts.map((account) => (
          <SwitchRow
            key={account.id}
            icon={ACCOUNT_TYPE_DISPLAY[account.type].icon}
            title={account.name}
            subtitle={describeBalance(account)}
            value={account.isOpeningBalanceBudgeted}
            onChange={(isBudgeted) => setBudgeted({ accountId: account.id, isBudgeted })}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
