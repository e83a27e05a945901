import { useState } from 'react';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { FREQUENCY_LABELS } from '@/components/ledger/frequencyDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { DateTile } from '@/components/ui/layout/Tiles';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { openRuleEditor } from '@/hooks/ledger/ledgerNavigation';
import { useCategories } from '@/hooks/ledger/useLedgerLists';
import { toCategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import type { ScheduledItem } from '@/lib/domain/recurring/scheduledItems';

type Props = { items: readonly ScheduledItem[] };

/** More would push the first transaction off the screen. */
const COLLAPSED_ITEM_COUNT = 2;

export function NextItemsSection({ items }: Props) {
  const { data: categories = [] } = useCategories();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <Section
      title="Coming up"
      actions={
        items.length > COLLAPSED_ITEM_COUNT && (
          <Chip
            label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <RowGroup>
        {visibleItems.map(({ rule, date, amount }) => (
          <Row
            key={rule.id}
            leading={<DateTile date={date} />}
            title={rule.payee || getCategoryDisplay(toCategoryChoice(rule), categories).label}
            subtitle={FREQUENCY_LABELS[rule.frequency]}
            trailing={
              <MoneyText
                amount={amount}
                isSigned
                color={rule.kind === 'transfer' ? 'text' : undefined}
              />
            }
            onPress={() => openRuleEditor(rule.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
