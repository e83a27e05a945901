import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useCancellableService } from '@/hooks/app/useCancellableService';
import { requestPremium } from '@/hooks/premium/requestPremium';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast } from '@/hooks/ui/toastStore';
import type { ImportDraft } from '@/lib/domain/banks/importDraft';
import type { CsvFileError } from '@/lib/domain/csv/csvFile';
import type { SkippedRow } from '@/lib/domain/csv/csvRow';
import type { ImportResult } from '@/lib/domain/import/importResult';
import type { ImportReview } from '@/lib/domain/import/review';
import { confirmImport } from '@/lib/services/import/confirmImport';
import { pickStatement, redetectMapping } from '@/lib/services/import/openStatement';
import { prepareReview } from '@/lib/services/import/prepareReview';

export type ImportStep =
  | { name: 'file'; error?: CsvFileError }
  | {
      name: 'mapping';
      draft: ImportDraft;
      /** The review from before the back navigation, reused until `draft` changes. */
      review?: ImportReview;
      /** Set when the mapping gave no transactions. */
      skippedRows?: readonly SkippedRow[];
    }
  | { name: 'review'; draft: ImportDraft; review: ImportReview }
  | { name: 'result'; result: ImportResult };

export type ImportRequest = {
  /** The account to preselect. */
  accountId?: string;
  /** A file that another app passed in. It is read once, on mount. */
  uri?: string;
};

export type ImportFlow = ReturnType<typeof useImportFlow>;

const READ_ERROR_MESSAGE = 'That file couldn’t be read. Try again, or choose another.';
const ENCODING_ERROR_MESSAGE = 'The file can’t be read that way. Choose another text encoding.';

export function useImportFlow({ accountId, uri }: ImportRequest) {
  const [step, setStep] = useState<ImportStep>({ name: 'file' });
  const [hasEdits, setHasEdits] = useState(false);
  const openTask = useCancellableService(pickStatement, READ_ERROR_MESSAGE);
  const detectTask = useCancellableService(redetectMapping, READ_ERROR_MESSAGE);
  const prepareTask = useCancellableService(prepareReview, READ_ERROR_MESSAGE);
  const confirmTask = useCancellableService(confirmImport);

  function reviewDraft(draft: ImportDraft) {
    prepareTask.startTask(draft, (outcome) => {
      if (outcome.status === 'ready') setStep({ name: 'review', draft, review: outcome.review });
      else setStep({ name: 'mapping', draft, skippedRows: outcome.skippedRows });
    });
  }

  function openFile(fileUri?: string) {
    openTask.startTask({ accountId, uri: fileUri }, (outcome) => {
      if (outcome.status === 'rejected') setStep({ name: 'file', error: outcome.error });
      if (outcome.status !== 'opened') return;
      const { draft } = outcome;
      setHasEdits(false);
      if (draft.profileId !== null && !draft.file.hasUndecodableText) reviewDraft(draft);
      else setStep({ name: 'mapping', draft });
    });
  }

  function editDraft(draft: ImportDraft) {
    setHasEdits(true);
    setStep({ name: 'mapping', draft });
  }

  function redetectDraft(draft: ImportDraft) {
    detectTask.startTask(draft, (outcome) => {
      if (outcome.status === 'opened') editDraft(outcome.draft);
      else showToast({ message: ENCODING_ERROR_MESSAGE, isError: true });
    });
  }

  const editReview = useCallback((applyEdit: (review: ImportReview) => ImportReview) => {
    setHasEdits(true);
    setStep((current) =>
      current.name === 'review' ? { ...current, review: applyEdit(current.review) } : current,
    );
  }, []);

  function confirmReview(review: ImportReview) {
    confirmTask.startTask(review, async (outcome) => {
      if (outcome.status === 'imported') {
        playHaptic('save');
        setStep({ name: 'result', result: outcome.result });
      } else if (outcome.status === 'premiumRequired') {
        if (await requestPremium({ kind: 'secondBank' })) confirmReview(review);
      }
    });
  }

  const openIncomingFile = useEffectEvent(openFile);
  useEffect(() => {
    if (uri !== undefined) openIncomingFile(uri);
  }, [uri]);

  return {
    step,
    /** Whether leaving the mapping or review step would discard user input. */
    hasEdits,
    runningTask: [openTask, detectTask, prepareTask, confirmTask].find((task) => task.isRunning),
    isSaving: confirmTask.isRunning,
    showStep: setStep,
    openFile,
    editDraft,
    redetectDraft,
    reviewDraft,
    editReview,
    confirmReview,
  };
}
