import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { storedFiles } from '@/test/doubles/fakeFileSystem';
import { deviceFiles } from './deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/test/doubles/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const CONTENT_URI = 'content://downloads/42';
const PICKER_COPY_URI = 'file:///tmp/app.tallyfern-Inbox/may.csv';
const INBOX_URI = 'file:///documents/Inbox/may.csv';
const DATABASE_URI = 'file:///documents/SQLite/tallyfern.db';
const EXPORT_URI = 'file:///cache/exports/ledger.csv';

function seedFile(uri: string, size: number | null = BYTES.length) {
  storedFiles.set(uri, { bytes: BYTES, size });
}

function seedPickedFile(uri: string, size?: number | null) {
  seedFile(uri, size);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'may.csv', lastModified: 0 }] });
}

const listStoredUris = () => [...storedFiles.keys()];

beforeEach(() => storedFiles.clear());

describe('pickFile', () => {
  it('reads a file of exactly maxByteCount', async () => {
    seedPickedFile(CONTENT_URI);

    expect(await deviceFiles.pickFile(3)).toEqual({
      status: 'read',
      fileName: 'may.csv',
      bytes: BYTES,
    });
  });

  it('reports a canceled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile(3)).toEqual({ status: 'cancelled' });
  });

  it('refuses a file whose reported size exceeds maxByteCount', async () => {
    seedPickedFile(CONTENT_URI, 11);

    expect(await deviceFiles.pickFile(10)).toEqual({ status: 'tooLarge', fileName: 'may.csv' });
  });

  it('refuses a large file whose provider reports no size', async () => {
    seedPickedFile(CONTENT_URI, null);

    expect(await deviceFiles.pickFile(2)).toMatchObject({ status: 'tooLarge' });
  });

  it('never deletes a content:// original', async () => {
    seedPickedFile(CONTENT_URI);

    await deviceFiles.pickFile(3);

    expect(listStoredUris()).toEqual([CONTENT_URI]);
  });

  it.each([
    ['read', 3],
    ['too large', 2],
  ])('deletes the copy of a file that is %s', async (_description, maxByteCount) => {
    seedPickedFile(PICKER_COPY_URI);

    await deviceFiles.pickFile(maxByteCount);

    expect(listStoredUris()).toEqual([]);
  });
});

describe('readIncomingFile', () => {
  it('deletes the copy in the inbox', async () => {
    seedFile(INBOX_URI);

    await deviceFiles.readIncomingFile(INBOX_URI, 3);

    expect(listStoredUris()).toEqual([]);
  });

  it.each([CONTENT_URI, DATABASE_URI])('never deletes %s', async (uri) => {
    seedFile(uri);

    await deviceFiles.readIncomingFile(uri, 3);

    expect(listStoredUris()).toEqual([uri]);
  });

  it('does not use a row id as the file name', async () => {
    seedFile(CONTENT_URI);

    expect(await deviceFiles.readIncomingFile(CONTENT_URI, 3)).toMatchObject({
      fileName: 'Shared file',
    });
  });
});

describe('shareFile', () => {
  const outgoingFile = { fileName: 'ledger.csv', mimeType: 'text/csv', bytes: BYTES };

  it('shares the written file with its MIME type', async () => {
    await deviceFiles.shareFile(outgoingFile);

    expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, { mimeType: 'text/csv' });
    expect(storedFiles.get(EXPORT_URI)?.bytes).toEqual(BYTES);
  });

  it('deletes the previous export', async () => {
    seedFile('file:///cache/exports/previous.zip');

    await deviceFiles.shareFile(outgoingFile);

    expect(listStoredUris()).toEqual([EXPORT_URI]);
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes only exports and incoming copies', async () => {
    [EXPORT_URI, INBOX_URI, DATABASE_URI].forEach((uri) => seedFile(uri));

    await deviceFiles.deleteTemporaryFiles();

    expect(listStoredUris()).toEqual([DATABASE_URI]);
  });

  it('preserves retainedUri, which iOS reports with a /private prefix', async () => {
    seedFile(INBOX_URI);

    await deviceFiles.deleteTemporaryFiles('file:///private/documents/Inbox/may.csv');

    expect(listStoredUris()).toEqual([INBOX_URI]);
  });
});
