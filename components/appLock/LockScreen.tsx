import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/controls/Button';
import { Logo } from '@/components/ui/text/Logo';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';

type Props = {
  /** False when the screen only covers the app switcher's preview. */
  isLocked: boolean;
  onUnlock: () => void;
};

/** The splash screen's imageWidth in app.json, so that the logo does not move at launch. */
const LOGO_SIZE = 144;

export function LockScreen({ isLocked, onUnlock }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={styles.half} />
      <Logo size={LOGO_SIZE} />
      <View style={styles.half}>
        {isLocked && (
          <>
            <View style={styles.message}>
              <Text role="heading" variant="sheetTitle" align="center">
                Tallyfern is locked
              </Text>
              <Text color="textMuted" align="center">
                Use your face, fingerprint or passcode.
              </Text>
            </View>
            <Button
              label="Unlock"
              icon="lock-open-outline"
              onPress={onUnlock}
              style={{ marginBottom: insets.bottom + SPACING.md }}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
  half: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  message: { flexShrink: 1, gap: SPACING.sm, paddingTop: SPACING.lg, overflow: 'hidden' },
}));
