import { posix } from 'node:path';

/** The part of expo-file-system that lib/platform uses, over a map. */
export const storedFiles = new Map<string, { bytes: Uint8Array; size: number | null }>();

export const Paths = {
  cache: 'file:///cache',
  document: 'file:///documents',
  basename: posix.basename,
};

class Entry {
  uri: string;
  name: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
    this.name = posix.basename(this.uri);
  }
}

export class File extends Entry {
  extension = posix.extname(this.uri);
  exists = storedFiles.has(this.uri);
  size = storedFiles.get(this.uri)?.size;
  bytes = async () => storedFiles.get(this.uri)?.bytes;
  create = () => this.write(new Uint8Array());
  write = (bytes: Uint8Array) => storedFiles.set(this.uri, { bytes, size: bytes.length });
  delete = () => storedFiles.delete(this.uri);
}

export class Directory extends Entry {
  list = () =>
    [...storedFiles.keys()]
      .filter((uri) => posix.dirname(uri) === this.uri)
      .map((uri) => new File(uri));
  exists = this.list().length > 0;
  create = () => undefined;
}
