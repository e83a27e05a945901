import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES } from '@/constants/layout';
import { ScalePressable } from '../controls/ScalePressable';

type Props = {
  accessibilityLabel: string;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A label and its value, which a screen reader reads as one. */
export function Figure({ accessibilityLabel, onPress, style, children }: Props) {
  if (!onPress)
    return (
      <View accessible style={style}>
        {children}
      </View>
    );
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[style, styles.pressable]}
    >
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pressable: { minHeight: SIZES.touchTarget },
});
