import type { ReactNode } from 'react';
import { listCategoryOptions } from '@/components/ledger/categoryDisplay';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { useChooseNewCategory } from '@/hooks/categories/useCreateCategory';
import { useCategories } from '@/hooks/ledger/useLedgerLists';
import { useCategorizeTransactions } from '@/hooks/transactions/useCategorizeTransactions';
import type { CategoryChoice } from '@/lib/domain/ledger/categoryChoice';

type Props = {
  title: string;
  transactionIds: readonly string[];
  footer?: ReactNode;
  onChoose?: () => void;
  onClose: () => void;
};

export function CategorizeSheet({ transactionIds, onChoose, ...sheetProps }: Props) {
  const { data: categories = [] } = useCategories();
  const categorizeTransactions = useCategorizeTransactions();
  const chooseNewCategory = useChooseNewCategory(chooseCategory);

  function chooseCategory(categoryChoice: CategoryChoice) {
    void categorizeTransactions(transactionIds, categoryChoice);
    onChoose?.();
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={listCategoryOptions(categories)}
      value={undefined}
      onChange={chooseCategory}
      onCreate={chooseNewCategory}
    />
  );
}
