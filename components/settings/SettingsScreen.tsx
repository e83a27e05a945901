import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLockRow } from '@/components/appLock/AppLockRow';
import { BUDGET_METHOD_OPTIONS } from '@/components/ledger/budgetMethodOptions';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Section } from '@/components/ui/layout/SectionHeading';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { Logo } from '@/components/ui/text/Logo';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { closeScreen } from '@/hooks/ui/navigation';
import { AlertsSection } from './AlertsSection';
import { CurrencyRow } from './CurrencyRow';
import { DataSection } from './DataSection';
import { EraseDialog } from './EraseDialog';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen() {
  const { method, premium } = useAppEnvironment().settings;
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <StackScreen title="Settings" onBack={closeScreen}>
      <ContentScrollView>
        <RowGroup>
          <SettingsRow
            icon="sparkles-outline"
            iconTone="positive"
            title="Tallyfern Premium"
            subtitle={premium ? 'Unlocked. Thank you!' : 'Unlimited categories and banks'}
            onPress={() => router.navigate('/premium')}
          />
        </RowGroup>

        <Section title="Budget">
          <RowGroup>
            <CurrencyRow />
            <SettingsRow
              icon="pie-chart-outline"
              title="Method"
              subtitle={BUDGET_METHOD_OPTIONS.find(({ value }) => value === method)?.label}
              onPress={() => router.navigate('/method')}
            />
            <SettingsRow
              icon="albums-outline"
              title="Categories"
              subtitle="Add, group and reorder"
              onPress={() => router.navigate('/categories')}
            />
          </RowGroup>
        </Section>

        <AlertsSection />
        <DataSection />

        <Section title="Import">
          <RowGroup>
            <SettingsRow
              icon="business-outline"
              title="Saved banks"
              subtitle="How each bank’s file is read"
              onPress={() => router.navigate('/banks')}
            />
            <SettingsRow
              icon="time-outline"
              title="Import history"
              subtitle="See or undo past imports"
              onPress={() => router.navigate('/import-history')}
            />
          </RowGroup>
        </Section>

        <Section title="Privacy">
          <RowGroup>
            <AppLockRow />
            <SettingsRow
              icon="shield-checkmark-outline"
              title="Privacy note"
              subtitle="What stays on this phone"
              onPress={() => router.navigate('/privacy')}
            />
            <SettingsRow
              icon="trash-outline"
              iconTone="negative"
              title="Erase all data"
              titleColor="negative"
              subtitle="Delete everything and start over"
              hasChevron={false}
              onPress={() => setIsEraseDialogOpen(true)}
            />
          </RowGroup>
        </Section>

        <View style={styles.footer}>
          <Logo size={40} />
          <Text variant="row">Tallyfern</Text>
          <Text variant="label" color="textMuted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
      </ContentScrollView>
      {isEraseDialogOpen && <EraseDialog onClose={() => setIsEraseDialogOpen(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
});
