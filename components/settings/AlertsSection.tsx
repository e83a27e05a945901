import { openSettings } from 'expo-linking';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { useAlertSetting } from '@/hooks/settings/useAlertSetting';
import { showToast } from '@/hooks/ui/toastStore';
import { SettingsRow } from './SettingsRow';

function openSystemSettings() {
  openSettings().catch(() =>
    showToast({ message: 'Open your phone’s settings and allow notifications for Tallyfern.' }),
  );
}

export function AlertsSection() {
  const { alertsEnabled, permission, changeAlerts, requestPermission } = useAlertSetting();
  return (
    <Section title="Alerts">
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Low balance alerts"
          subtitle="When an account is below its minimum, or heading there"
          value={alertsEnabled}
          onChange={changeAlerts}
        />
        {alertsEnabled && permission === 'requestable' && (
          <SettingsRow
            icon="phone-portrait-outline"
            title="Allow notifications"
            subtitle="Alerts need your phone’s permission"
            onPress={requestPermission}
          />
        )}
        {alertsEnabled && permission === 'denied' && (
          <SettingsRow
            icon="notifications-off-outline"
            iconTone="warning"
            title="Notifications are blocked"
            titleColor="warning"
            subtitle="Allow them in your phone’s settings"
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
