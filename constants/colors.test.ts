import { THEMES, type ColorName, type Colors } from './colors';

const TONES = ['positive', 'negative', 'warning'] as const;

function parseColor(color: string): number[] {
  if (!color.startsWith('#')) return [...color.matchAll(/[\d.]+/g)].map(([text]) => Number(text));
  return [...color.matchAll(/\w\w/g)].map(([hex]) => parseInt(hex, 16)).concat(1);
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `backdrop`. */
function getLuminance(color: string, backdrop: string) {
  const [red, green, blue, alpha] = parseColor(color);
  const backdropChannels = parseColor(backdrop);
  const linearChannels = [red, green, blue]
    .map((channel, index) => (channel * alpha + backdropChannels[index] * (1 - alpha)) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearChannels[0] + 0.7152 * linearChannels[1] + 0.0722 * linearChannels[2];
}

function getContrastRatio(colors: Colors, foreground: ColorName, surface: ColorName) {
  const luminances = [foreground, surface].map((name) => getLuminance(colors[name], colors.card));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(texts: ColorName[], surfaces: ColorName[]): ColorName[][] {
  return texts.flatMap((text) => surfaces.map((surface) => [text, surface]));
}

const TEXT_PAIRS: ColorName[][] = [
  ...listPairs(['text', 'textSecondary', 'textMuted', ...TONES], ['background', 'card', 'control']),
  ...TONES.flatMap((tone) => listPairs([tone, 'textSecondary'], [`${tone}Tint`])),
  ...listPairs(['text', 'textSecondary', ...TONES], ['controlOnCard']),
  ...listPairs(['onToast', 'positiveOnToast', 'negativeOnToast'], ['toast']),
  ['textInverted', 'text'],
  ['onPrimaryButton', 'primaryButton'],
  ['onDestructiveButton', 'destructiveButton'],
];

describe.each(Object.entries(THEMES))('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, surface) => {
    expect(getContrastRatio(colors, text, surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('gives the %s chart color a contrast of 3 on a card', (tone) => {
    expect(getContrastRatio(colors, `${tone}Fill`, 'card')).toBeGreaterThanOrEqual(3);
  });
});
