import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/ui/useTheme';
import { LiveText } from './LiveText';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const colors = useColors();
  const isTitle = TEXT_STYLES[variant].fontSize > TEXT_STYLES.body.fontSize;
  const BaseText = textProps['aria-live'] ? LiveText : NativeText;
  return (
    <BaseText
      maxFontSizeMultiplier={isTitle ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.body}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
