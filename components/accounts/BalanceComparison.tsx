import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { convertStatementSign } from '@/lib/domain/accounts/accountInput';
import type { AccountWithBalance } from '@/lib/domain/ledger/account';
import type { MinorUnits } from '@/lib/domain/money/money';

type Props = {
  account: AccountWithBalance;
  /** Undefined until the field holds a valid amount. */
  bankBalance: MinorUnits | undefined;
};

function DifferenceRow({ account, bankBalance }: Props) {
  if (bankBalance === undefined)
    return <Row icon="calculator-outline" title="Difference" subtitle="Appears as you type" />;
  if (bankBalance === account.balance)
    return (
      <Row
        icon="checkmark"
        iconTone="positive"
        title="Everything matches"
        subtitle="No adjustment needed"
      />
    );
  const difference = convertStatementSign(bankBalance - account.balance, account.type);
  return (
    <Row
      icon="calculator-outline"
      iconTone="warning"
      title="Difference"
      subtitle={difference > 0 ? 'Bank shows more' : 'Bank shows less'}
      trailing={<MoneyText amount={difference} isSigned color="warning" />}
    />
  );
}

/** Has the same rows in every state, so that the sheet does not move while the user types. */
export function BalanceComparison({ account, bankBalance }: Props) {
  return (
    <>
      <RowGroup aria-live="polite">
        <Row
          icon="phone-portrait-outline"
          title="In Tallyfern"
          subtitle={account.type === 'credit' ? 'Owed today' : 'Balance today'}
          trailing={<MoneyText amount={convertStatementSign(account.balance, account.type)} />}
        />
        <DifferenceRow account={account} bankBalance={bankBalance} />
      </RowGroup>
      <Text variant="label" color="textMuted">
        A difference is usually a missing or pending transaction. An adjustment adds it as one
        transaction dated today.
      </Text>
    </>
  );
}
