const NON_ASCII_PATTERN = /[^ -~]/;
const MINUS_PATTERN = /[\u2010-\u2015\u2212△▲]/g;
const INVISIBLE_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Converts full-width and Arabic digits, dashes and no-break spaces to their ASCII forms. */
export function normalizeNumberText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE_PATTERN, '')
      .replace(MINUS_PATTERN, '-')
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
      .replaceAll('\u066b', '.')
      .replaceAll('\u066c', ',')
  );
}
