import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `width` is 0 until the view that receives `onLayout` is measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width);
  return { width, onLayout };
}
