import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Deflate, Inflate } from 'fflate';
import { concatenateBytes } from '../concatenateBytes';
import { BackupError } from './backupError';

/** Both count uncompressed bytes, including line feeds. */
type SizeLimits = { maxLineByteCount: number; maxTotalByteCount: number };

type LineCompressor = { writeLine: (line: string) => void; finishStream: () => Uint8Array };

const DEFAULT_LIMITS: SizeLimits = { maxLineByteCount: 16_000_000, maxTotalByteCount: 256_000_000 };
const LINE_FEED = 0x0a;
/** DEFLATE expands at most 1,032 times, so one slice inflates to less than 17 MB. */
const SLICE_BYTE_COUNT = 16_384;

/** Shared by both directions, so that no stream is written that would be refused when read. */
function createSizeCounter({ maxLineByteCount, maxTotalByteCount }: SizeLimits) {
  let lineByteCount = 0;
  let totalByteCount = 0;
  return function countLinePart(part: Uint8Array) {
    lineByteCount += part.length;
    totalByteCount += part.length;
    if (lineByteCount > maxLineByteCount || totalByteCount > maxTotalByteCount) {
      const counts = `lineByteCount ${lineByteCount} or totalByteCount ${totalByteCount}`;
      throw new BackupError('tooLarge', `${counts} exceeds its limit`);
    }
    if (part[part.length - 1] === LINE_FEED) lineByteCount = 0;
  };
}

/** Writes lines of UTF-8 text as one raw DEFLATE stream. */
export function createLineCompressor(limits: SizeLimits = DEFAULT_LIMITS): LineCompressor {
  const countLinePart = createSizeCounter(limits);
  const chunks: Uint8Array[] = [];
  const deflater = new Deflate({ level: 1 }, (chunk) => chunks.push(chunk));
  return {
    writeLine(line) {
      const bytes = utf8fromStringLoose(`${line}\n`);
      countLinePart(bytes);
      deflater.push(bytes);
    },
    finishStream() {
      deflater.push(new Uint8Array(), true);
      return concatenateBytes(chunks);
    },
  };
}

function* inflateChunks(stream: Uint8Array): Generator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = 0; offset < stream.length; offset += SLICE_BYTE_COUNT) {
    const endOffset = offset + SLICE_BYTE_COUNT;
    try {
      inflater.push(stream.subarray(offset, endOffset), endOffset >= stream.length);
    } catch (error) {
      throw new BackupError('altered', `stream is invalid after offset ${offset}: ${error}`);
    }
    yield* chunks.splice(0);
  }
}

/** Inflates only as far as the line that it yields, so the whole text is never in memory. */
export function* decompressLines(
  stream: Uint8Array,
  limits: SizeLimits = DEFAULT_LIMITS,
): Generator<string, void> {
  const countLinePart = createSizeCounter(limits);
  const lineParts: Uint8Array[] = [];
  for (const chunk of inflateChunks(stream)) {
    let offset = 0;
    while (offset < chunk.length) {
      const lineFeedIndex = chunk.indexOf(LINE_FEED, offset);
      const endsLine = lineFeedIndex !== -1;
      const part = chunk.subarray(offset, endsLine ? lineFeedIndex + 1 : chunk.length);
      countLinePart(part);
      lineParts.push(part);
      offset += part.length;
      if (endsLine) yield utf8toStringLoose(concatenateBytes(lineParts.splice(0)).subarray(0, -1));
    }
  }
}
