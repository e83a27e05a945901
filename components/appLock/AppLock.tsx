import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useAppLock } from '@/hooks/appLock/useAppLock';
import { LockScreen } from './LockScreen';

type Props = { children: ReactNode };

/** Draws above sheets and dialogs. On iOS a Modal cannot open while another one is presented. */
function WindowOverlay({ children }: Props) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label="App lock"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Hides `children` while the app is locked or inactive. They stay mounted and keep their input. */
export function AppLock({ children }: Props) {
  const { isLocked, isCovered, requestUnlock } = useAppLock();
  return (
    <>
      {/* Without collapsable={false}, a change of opacity would reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <LockScreen isLocked={isLocked} onUnlock={requestUnlock} />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0 },
});
