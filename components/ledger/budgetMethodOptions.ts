import type { Option } from '@/components/ui/fields/OptionList';
import type { BudgetMethod } from '@/lib/domain/ledger/settings';

export const BUDGET_METHOD_OPTIONS: readonly Option<BudgetMethod>[] = [
  {
    value: 'envelope',
    label: 'Envelope',
    icon: 'mail-outline',
    description: 'Fill each category, and what’s left rolls into next month.',
  },
  {
    value: 'zeroBased',
    label: 'Zero-based',
    icon: 'scale-outline',
    description: 'Assign all your income until nothing is left without a job.',
  },
  {
    value: 'fiftyThirtyTwenty',
    label: '50/30/20',
    icon: 'pie-chart-outline',
    description: 'Aim for 50% of income on needs, 30% on wants and 20% saved.',
  },
  {
    value: 'custom',
    label: 'Custom',
    icon: 'options-outline',
    description: 'Name your own groups and give each a share of your income.',
  },
];
