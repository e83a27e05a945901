import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useDependencies } from '@/hooks/app/useDependencies';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { showToast } from '@/hooks/ui/toastStore';
import { setAppLockEnabled } from '@/lib/services/appLock/setAppLockEnabled';
import { unlockApp } from './appLockStore';

export function useAppLockSetting() {
  const { deviceAuthentication } = useDependencies();
  const { isAppLockEnabled } = useAppEnvironment().settings;
  const { data: hasPasscode = true } = useServiceQuery(['hasPasscode'], () =>
    deviceAuthentication.isAvailable(),
  );
  const settingMutation = useServiceMutation(setAppLockEnabled);

  async function changeAppLock(isEnabled: boolean) {
    const result = await unlockApp(
      deviceAuthentication,
      isEnabled ? 'Turn on app lock' : 'Turn off app lock',
    );
    if (result === 'failed') return;
    if (result === 'unavailable' && isEnabled) {
      showToast({ message: 'Set a passcode in your phone’s settings first.' });
      return;
    }
    settingMutation.mutate(isEnabled);
  }

  return { isAppLockEnabled, hasPasscode, changeAppLock };
}
