import type { FileReadResult, Files, OutgoingFile } from '@/lib/services/ports/files';

export type FakeFiles = Files & {
  sharedFiles: OutgoingFile[];
  /** Sets the file that the picker and "Open with" return. Without one the picker is canceled. */
  setNextFile: (fileName: string, content: string | Uint8Array) => void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: OutgoingFile[] = [];
  let nextFile: { fileName: string; bytes: Uint8Array } | undefined;

  function readNextFile(maxByteCount: number): FileReadResult {
    if (!nextFile) throw new Error('setNextFile must be called before a file is read');
    if (nextFile.bytes.length > maxByteCount)
      return { status: 'tooLarge', fileName: nextFile.fileName };
    return { status: 'read', ...nextFile };
  }

  return {
    sharedFiles,
    setNextFile(fileName, content) {
      nextFile = { fileName, bytes: new Uint8Array(Buffer.from(content)) };
    },
    pickFile: async (maxByteCount) =>
      nextFile ? readNextFile(maxByteCount) : { status: 'cancelled' },
    readIncomingFile: async (_uri, maxByteCount) => readNextFile(maxByteCount),
    shareFile: async (file) => void sharedFiles.push(file),
    deleteTemporaryFiles: async () => void sharedFiles.splice(0),
  };
}
