import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { DeviceAuthentication } from '@/lib/services/ports/deviceAuthentication';
import { devicePrivacyModule } from '@/modules/device-privacy';
import { isSystemDialogOpen } from './systemDialog';

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable,
  async authenticateUser(promptMessage) {
    try {
      // The prompt's error codes cannot decide this: "not_available" also means a busy sensor.
      if (!(await isAvailable())) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success ? 'success' : 'failed';
    } catch {
      return 'failed'; // Android rejects while it has no current activity.
    }
  },
  isAwaitingActivity: () => Platform.OS === 'android' && isSystemDialogOpen(),
  async setAppSwitcherProtection(isEnabled) {
    await devicePrivacyModule?.setAppSwitcherProtection(isEnabled);
  },
};
