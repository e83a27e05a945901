import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/lib/services/ports/files';

export const browserFiles: Files = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge', fileName: file.name };
    return { status: 'read', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async readIncomingFile(uri) {
    throw new Error(`the browser preview cannot read uri ${uri}`);
  },
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  deleteTemporaryFiles: async () => undefined,
};
