import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { WindowOverlay } from '@/components/ui/overlays/WindowOverlay';
import { useAppLock } from '@/hooks/appLock/useAppLock';
import { LockScreen } from './LockScreen';

type Props = { children: ReactNode };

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
        <WindowOverlay label="App lock" onAndroidBack={BackHandler.exitApp}>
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
