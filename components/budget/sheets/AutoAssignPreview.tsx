import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { Button } from '@/components/ui/controls/Button';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AssignmentChange, AutoAssignStrategy } from '@/lib/domain/budget/autoAssign';

type Props = {
  strategy: AutoAssignStrategy;
  changes: readonly AssignmentChange[];
  onSetTargets: () => void;
};

const STRATEGY_TEXTS: Record<AutoAssignStrategy, { description: string; emptyMessage: string }> = {
  targets: {
    description: 'Tops up each category to its monthly target.',
    emptyMessage: 'No category is short of a target.',
  },
  previousMonth: {
    description: 'Copies what you assigned the month before.',
    emptyMessage: 'The month before has nothing new to copy. Try another way to assign.',
  },
  averageSpent: {
    description: 'Uses your three-month average spending.',
    emptyMessage: 'The three months before suggest nothing new. Try another way to assign.',
  },
};

export function AutoAssignPreview({ strategy, changes, onSetTargets }: Props) {
  const { formatMoney } = useFormatters();
  const { description, emptyMessage } = STRATEGY_TEXTS[strategy];
  if (changes.length === 0)
    return (
      <EmptyState icon="flash-outline" title="Nothing to change" message={emptyMessage}>
        {strategy === 'targets' && <Button label="Set targets" onPress={onSetTargets} />}
      </EmptyState>
    );
  return (
    <>
      <Text variant="label" color="textMuted">
        {description}
      </Text>
      <RowGroup>
        {changes.map(({ category, currentAmount, nextAmount }) => (
          <Row
            key={category.id}
            icon={getCategoryIconName(category.icon)}
            title={category.name}
            subtitle={`Now ${formatMoney(currentAmount)}`}
            trailing={
              <>
                <MoneyText amount={nextAmount} />
                <MoneyText
                  amount={nextAmount - currentAmount}
                  isSigned
                  variant="label"
                  color="textMuted"
                />
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
