import { useCancellableService } from '@/hooks/app/useCancellableService';
import { exportAllData } from '@/lib/services/export/exportAllData';
import { exportTransactions } from '@/lib/services/export/exportTransactions';

const EXPORT_SERVICES = { transactions: exportTransactions, allData: exportAllData };

type ExportKind = keyof typeof EXPORT_SERVICES;

export function useExport() {
  const { startTask, cancelTask, progress } = useCancellableService(
    (dependencies, kind: ExportKind, control) => EXPORT_SERVICES[kind](dependencies, control),
    'The file couldn’t be created. Try again.',
  );
  // Nothing confirms an export, because the share sheet resolves the same way when it is canceled.
  const startExport = (kind: ExportKind) => startTask(kind, () => undefined);
  return { startExport, cancelExport: cancelTask, progress };
}
