import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { requestAlertPermission, setAlertsEnabled } from '@/lib/services/settings/alertSettings';

export function useAlertSetting() {
  const { alertsEnabled } = useAppEnvironment().settings;
  // Like every query, this refetches on foreground, so it follows a change in the system settings.
  const { data: permission } = useServiceQuery(['notificationPermission'], ({ notifications }) =>
    notifications.getPermission(),
  );
  const settingMutation = useServiceMutation(setAlertsEnabled);
  const permissionMutation = useServiceMutation(requestAlertPermission);
  const requestPermission = () => permissionMutation.mutate();

  function changeAlerts(isEnabled: boolean) {
    settingMutation.mutate(isEnabled, { onSuccess: isEnabled ? requestPermission : undefined });
  }

  return { alertsEnabled, permission, changeAlerts, requestPermission };
}
