import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { useAppLockSetting } from '@/hooks/appLock/useAppLockSetting';

export function AppLockRow() {
  const { isAppLockEnabled, hasPasscode, changeAppLock } = useAppLockSetting();
  return (
    <SwitchRow
      icon="finger-print-outline"
      title="App lock"
      subtitle={hasPasscode ? 'Face, fingerprint or passcode' : 'Needs a passcode on this phone'}
      value={isAppLockEnabled}
      onChange={changeAppLock}
    />
  );
}
