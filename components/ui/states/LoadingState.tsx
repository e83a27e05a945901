import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/ui/useTheme';

/** Most reads finish sooner, so the indicator does not flash. */
const INDICATOR_DELAY_MS = 400;

export function LoadingState() {
  const colors = useColors();
  const [isIndicatorVisible, setIsIndicatorVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsIndicatorVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View style={styles.container}>
      {isIndicatorVisible && <ActivityIndicator aria-label="Loading" color={colors.textMuted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
});
