import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileReadResult, Files } from '@/lib/services/ports/files';
import { trackSystemDialog } from './systemDialog';

const UNNAMED_FILE_NAME = 'Shared file';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** iOS copies each "Open with" file here. */
const getInboxDirectory = () => new Directory(Paths.document, 'Inbox');

/** Android passes content:// URIs, which are the user's originals and must never be deleted. */
const isFileUri = (uri: string) => uri.startsWith('file://');

async function readFile(
  file: File,
  fileName: string,
  maxByteCount: number,
): Promise<FileReadResult> {
  if (file.size > maxByteCount) return { status: 'tooLarge', fileName };
  const bytes = await file.bytes();
  // A content provider need not report a size.
  if (bytes.length > maxByteCount) return { status: 'tooLarge', fileName };
  return { status: 'read', fileName, bytes };
}

function deleteEntries(directory: Directory, shouldDelete: (name: string) => boolean = () => true) {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (shouldDelete(entry.name)) entry.delete();
  }
}

export const deviceFiles: Files = {
  async pickFile(maxByteCount) {
    // Providers disagree on the MIME type of CSV, so every type is offered.
    const { assets } = await trackSystemDialog(() =>
      getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }),
    );
    if (!assets) return { status: 'cancelled' };
    const [{ uri, name }] = assets;
    const file = new File(uri);
    try {
      return await readFile(file, name, maxByteCount);
    } finally {
      if (isFileUri(uri) && file.exists) file.delete(); // The iOS picker always returns a copy.
    }
  },

  async readIncomingFile(uri, maxByteCount) {
    const file = new File(uri);
    // A content:// URI can end in a row id instead of a file name.
    const fileName = file.extension ? file.name : UNNAMED_FILE_NAME;
    try {
      return await readFile(file, fileName, maxByteCount);
    } finally {
      // A link can supply any uri, even the database's, so only an entry of the inbox is deleted.
      deleteEntries(getInboxDirectory(), (name) => name === file.name);
    }
  },

  // The receiver can still be reading after shareAsync resolves, so the file stays until the next
  // export or launch.
  async shareFile({ fileName, mimeType, bytes }) {
    const directory = getExportDirectory();
    deleteEntries(directory);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create();
    file.write(bytes);
    await trackSystemDialog(() => shareAsync(file.uri, { mimeType }));
  },

  async deleteTemporaryFiles(retainedUri) {
    const retainedName =
      retainedUri && isFileUri(retainedUri) ? Paths.basename(retainedUri) : undefined;
    deleteEntries(getExportDirectory());
    deleteEntries(getInboxDirectory(), (name) => name !== retainedName);
  },
};
