export type FileReadResult =
  | { status: 'read'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge'; fileName: string };

export type OutgoingFile = { fileName: string; mimeType: string; bytes: Uint8Array };

/** Both read functions check the size first, and delete the app's own copy afterwards. */
export type Files = {
  pickFile: (maxByteCount: number) => Promise<FileReadResult | { status: 'cancelled' }>;
  /** Reads a file that another app passed through "Open with". */
  readIncomingFile: (uri: string, maxByteCount: number) => Promise<FileReadResult>;
  /** Opens the share sheet. Resolves the same way when the user cancels it. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Deletes every cached statement, export and backup, except the file at `retainedUri`. */
  deleteTemporaryFiles: (retainedUri?: string) => Promise<void>;
};
