import type { ChunkedTask } from '../../chunkedTask';

const CHUNK_LENGTH = 64 * 1024;

/** Returns the physical lines of `text`, without NUL characters. */
export function* splitLines(text: string): ChunkedTask<string[]> {
  const lines = [''];
  let previousChunk = '';
  for (let startIndex = 0; startIndex < text.length; startIndex += CHUNK_LENGTH) {
    yield 0;
    const chunk = text.slice(startIndex, startIndex + CHUNK_LENGTH).replaceAll('\0', '');
    const startsInsideCrlf = previousChunk.endsWith('\r') && chunk.startsWith('\n');
    const [lineEnd, ...nextLines] = chunk.slice(startsInsideCrlf ? 1 : 0).split(/\r\n?|\n/);
    lines[lines.length - 1] += lineEnd;
    for (const line of nextLines) lines.push(line);
    previousChunk = chunk;
  }
  return lines;
}
