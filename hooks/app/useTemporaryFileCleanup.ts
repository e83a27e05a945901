import { getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { useDependencies } from './useDependencies';

/** Deletes the files of earlier launches, except one that this launch received from "Open with". */
export function useTemporaryFileCleanup(): void {
  const { files } = useDependencies();
  useEffect(() => {
    // The user cannot act on a failure, and the next launch tries again.
    files.deleteTemporaryFiles(getLinkingURL() ?? undefined).catch(() => undefined);
  }, [files]);
}
