import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { label: string; onAndroidBack: () => void; children: ReactNode };

// A Modal is a view controller on iOS. One that mounts as another unmounts can fail to appear, and
// two nested ones that unmount together leave an empty controller that blocks every touch.
function IosOverlay({ children }: Pick<Props, 'children'>) {
  // The input beneath would keep the focus. An autoFocus input in `children` reports focus later.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * Draws `children` above every route and every earlier WindowOverlay. On iOS it also covers the
 * share sheet and the file picker, so unmount it before opening either.
 */
export function WindowOverlay({ label, onAndroidBack, children }: Props) {
  if (Platform.OS === 'ios') return <IosOverlay>{children}</IosOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => onAndroidBack()}
    >
      {children}
    </Modal>
  );
}
