import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { listImportHistory, undoImport } from '@/lib/services/import/importHistory';

export function useImportHistory() {
  return useServiceQuery(['importHistory'], listImportHistory);
}

export function useUndoImport() {
  return useExclusiveMutation(
    undoImport,
    'That import wasn’t undone, so nothing changed. Try again.',
  );
}
