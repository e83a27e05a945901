import { ACCOUNT_TYPE_DISPLAY } from '@/components/ledger/accountDisplay';
import { Button } from '@/components/ui/controls/Button';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSetStartingBalanceBudgeted } from '@/hooks/budget/useBudgetMutations';
import type { BudgetOverview } from '@/lib/domain/budget/budgetOverview';
import { ToAssignLine } from './ToAssignLine';

type Props = { overview: BudgetOverview; onClose: () => void };

export function StartingBalancesSheet({ overview: { budget, accounts }, onClose }: Props) {
  const { formatMoney } = useFormatters();
  const { mutate: setBudgeted } = useSetStartingBalanceBudgeted();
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
        {accounts.map(({ id, name, type, startingBalance, isOpeningBalanceBudgeted }) => (
          <SwitchRow
            key={id}
            icon={ACCOUNT_TYPE_DISPLAY[type].icon}
            title={name}
            subtitle={formatMoney(startingBalance)}
            value={isOpeningBalanceBudgeted}
            onChange={(isBudgeted) => setBudgeted({ accountId: id, isBudgeted })}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
