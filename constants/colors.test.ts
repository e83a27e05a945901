import { THEMES } from './colors';

const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', 'positive', 'negative', 'warning'];
const SURFACES = ['background', 'card', 'control'];
const TONES = ['positive', 'negative', 'warning'];

function parseColor(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `backdrop`. */
function getLuminance(color, backdrop) {
  const [red, green, blue, alpha] = parseColor(color);
  const backdropChannels = parseColor(backdrop);
  const linearChannels = [red, green, blue]
    .map((channel, index) => (channel * alpha + backdropChannels[index] * (1 - alpha)) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearChannels[0] + 0.7152 * linearChannels[1] + 0.0722 * linearChannels[2];
}

function getContrastRatio(colors, foreground, surface) {
  const luminances = [foreground, surface].map((name) => getLuminance(colors[name], colors.card));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TONES.flatMap((tone) => [tone, 'textSecondary'].map((text) => [text, `${tone}Tint`])),
  ...['text', 'textSecondary', ...TONES].map((text) => [text, 'controlOnCard']),
  ...['onToast', 'positiveOnToast', 'negativeOnToast'].map((text) => [text, 'toast']),
  ['textInverted', 'text'],
  ['onPrimaryButton', 'primaryButton'],
  ['onDestructiveButton', 'destructiveButton'],
];

describe.each(Object.entries(THEMES))('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, surface) => {
    expect(getContrastRatio(colors, text, surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('gives the %s chart colour a contrast of 3 on a card', (tone) => {
    expect(getContrastRatio(colors, `${tone}Fill`, 'card')).toBeGreaterThanOrEqual(3);
  });
});
