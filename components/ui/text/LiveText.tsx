import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';

/** Announces each change of its plain text, because React Native ignores aria-live on a Text. */
export function LiveText(textProps: TextProps) {
  const text = Children.toArray(textProps.children).join('');
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);

  return <Text {...textProps} />;
}
