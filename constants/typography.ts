import type { TextStyle } from 'react-native';

// One family per weight, because Android falls back to the system font for a bold fontWeight.
const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, medium, semiBold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  typedAmount: { fontFamily: extraBold, fontSize: 58, lineHeight: 68, letterSpacing: -2 },
  screenTitle: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  summaryAmount: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  sheetTitle: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  button: { fontFamily: extraBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  message: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: medium, fontSize: 12.5, lineHeight: 17 },
  heading: {
    fontFamily: medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: medium, fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** A TextInput takes no lineHeight, which misaligns its text on iOS. */
export const INPUT_TEXT_STYLE = { fontFamily: medium, fontSize: 16 } satisfies TextStyle;

/** Large system text doubles body text, and enlarges titles less so that words stay whole. */
export const MAX_FONT_SCALES = { body: 2, title: 1.3 } as const;
