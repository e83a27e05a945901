import { hash } from 'node:crypto';
import { createLineCompressor, decompressLines } from './compressedLines';

const LIMITS = { maxLineByteCount: 4, maxTotalByteCount: 8 };
const TOO_LARGE = expect.objectContaining({ problem: 'tooLarge' });

function compressLines(lines: string[], limits?: typeof LIMITS) {
  const { writeLine, finishStream } = createLineCompressor(limits);
  lines.forEach(writeLine);
  return finishStream();
}

it('joins a line whose multi-byte characters span several slices', () => {
  const line = Array.from({ length: 3000 }, (_, index) => hash('sha256', `${index}`)).join('円🌿');

  expect([...decompressLines(compressLines([line, '', line]))]).toEqual([line, '', line]);
});

it('reads a stream that was written exactly at the limits', () => {
  const stream = compressLines(['abc', 'def'], LIMITS);

  expect([...decompressLines(stream, LIMITS)]).toEqual(['abc', 'def']);
});

describe.each([
  ['a line', ['abcd']],
  ['a total', ['abc', 'def', '']],
])('%s above its limit', (_description, lines) => {
  it('is not written', () => {
    expect(() => compressLines(lines, LIMITS)).toThrow(TOO_LARGE);
  });

  it('is not read', () => {
    expect(() => [...decompressLines(compressLines(lines), LIMITS)]).toThrow(TOO_LARGE);
  });
});
