/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Folds case, accents, curly quotes and white space, so that "Café  Noël" matches "cafe noel". */
export function normalizeSearchText(text: string): string {
  const isAscii = !/[^ -~]/.test(text);
  const foldedText = isAscii ? text.toLowerCase() : foldUnicodeText(text);
  return foldedText.replace(/\s+/g, ' ').trim();
}

function foldUnicodeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłıς]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}
