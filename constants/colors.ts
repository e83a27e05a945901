const darkColors = {
  background: '#070709',
  card: '#151517',
  /** A control on the background. */
  control: '#1B1B1D',
  /** An icon container, or a control on a card. */
  controlOnCard: '#28282A',
  border: 'rgba(255, 255, 255, 0.1)',
  pressedOverlay: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  switchTrack: '#48484E',
  switchThumb: '#FFFFFF',

  text: '#FFFFFF',
  textSecondary: '#C8C8D8',
  textMuted: '#8D8D9D',
  /** Text on a surface filled with `text`. */
  textInverted: '#0A0A0F',
  positive: '#22C55E',
  negative: '#F87171',
  warning: '#FBBF24',

  // Charts and bars.
  positiveFill: '#22C55E',
  negativeFill: '#F87171',
  warningFill: '#FBBF24',

  positiveTint: 'rgba(34, 197, 94, 0.12)',
  negativeTint: 'rgba(248, 113, 113, 0.1)',
  warningTint: 'rgba(251, 191, 36, 0.12)',

  primaryButton: '#22C55E',
  onPrimaryButton: '#0A0A0F',
  destructiveButton: '#C6202C',
  onDestructiveButton: '#FFFFFF',

  // A toast is dark in both themes, so that it stands out from light cards.
  toast: '#28282A',
  onToast: '#FFFFFF',
  positiveOnToast: '#22C55E',
  negativeOnToast: '#F87171',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

/** A color that carries meaning. Each has a text color, a `Fill` and a `Tint`. */
export type Tone = 'positive' | 'negative' | 'warning';

const lightColors: Colors = {
  ...darkColors,
  background: '#F2F2F7',
  card: '#FDFDFE',
  control: '#FFFFFF',
  controlOnCard: '#EDEDF2',
  border: 'rgba(0, 0, 0, 0.09)',
  pressedOverlay: 'rgba(0, 0, 0, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  switchTrack: '#C4C4CE',

  text: '#0A0A0F',
  textSecondary: '#3C3C4A',
  textMuted: '#646470',
  textInverted: '#FFFFFF',
  positive: '#147538',
  negative: '#C6202C',
  warning: '#835F02',

  positiveFill: '#1CA14D',
  negativeFill: '#E5484D',
  warningFill: '#B58403',
};

export const OPACITIES = { pressed: 0.7, disabled: 0.4 } as const;

export const THEMES = { dark: darkColors, light: lightColors };
