import { Canvas, Fill, LinearGradient } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/ui/useTheme';

const GRADIENT_HEIGHT = 380;

/** A green tint that fades down from the top of a screen. */
export function GradientBackdrop() {
  const { primaryButton } = useColors();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Canvas style={styles.canvas}>
        <Fill>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: GRADIENT_HEIGHT }}
            colors={[`${primaryButton}2E`, `${primaryButton}00`]}
          />
        </Fill>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  canvas: { height: GRADIENT_HEIGHT },
});
