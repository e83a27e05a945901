import { router } from 'expo-router';
import { useState } from 'react';
import { Chip } from '@/components/ui/controls/Chip';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AccountGroup, AccountsOverview } from '@/lib/domain/accounts/accountsOverview';
import { AccountRow } from './AccountRow';

type Props = { overview: AccountsOverview };

function addAccount() {
  router.navigate('/account');
}

function AccountRows({ group }: { group: AccountGroup }) {
  return (
    <RowGroup>
      {group.accounts.map((account) => (
        <AccountRow key={account.id} account={account} />
      ))}
    </RowGroup>
  );
}

function ArchivedSection({ group }: { group: AccountGroup }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Hide' : 'Show';
  return (
    <Section
      title={`Archived · ${group.accounts.length}`}
      actions={
        <Chip
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} archived accounts`}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {isExpanded && <AccountRows group={group} />}
    </Section>
  );
}

export function AccountSections({ overview: { cash, credit, archived } }: Props) {
  const { formatMoney } = useFormatters();
  const sections = [
    { label: 'Cash', group: cash },
    { label: 'Credit', group: credit },
  ].filter(({ group }) => group.accounts.length > 0);
  return (
    <>
      {sections.map(({ label, group }, index) => (
        <Section
          key={label}
          title={`${label} · ${formatMoney(group.balance)}`}
          actions={index === 0 && <Chip label="Add account" icon="add" onPress={addAccount} />}
        >
          <AccountRows group={group} />
        </Section>
      ))}
      {sections.length === 0 && (
        <RowGroup>
          <Row
            icon="add"
            title="Add account"
            subtitle="All your accounts are archived"
            hasChevron
            onPress={addAccount}
          />
        </RowGroup>
      )}
      {archived.accounts.length > 0 && <ArchivedSection group={archived} />}
    </>
  );
}
