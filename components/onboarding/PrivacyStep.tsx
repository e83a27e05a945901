import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { Headline } from '@/components/ui/text/Headline';
import { Logo } from '@/components/ui/text/Logo';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';

const PRIVACY_FACTS = [
  {
    icon: 'phone-portrait-outline',
    title: 'It all stays on this phone',
    subtitle: 'No sign-in, no server, no tracking and no ads.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'No cloud backup',
    subtitle: 'Save your own in Settings, in case you lose your phone.',
  },
  {
    icon: 'document-text-outline',
    title: 'No bank passwords',
    subtitle: 'Import a CSV file, or type as you spend.',
  },
] as const;

export function PrivacyStep() {
  const isShortWindow = useIsShortWindow();
  return (
    <ContentScrollView>
      <View style={styles.content}>
        {!isShortWindow && <Logo size={88} />}
        <Text variant="heading" color="positive">
          Welcome to Tallyfern
        </Text>
        <Headline
          firstLine="Your money,"
          secondLine="yours alone."
          description="Budget each month, and know before an account runs low."
        />
        <RowGroup style={styles.facts}>
          {PRIVACY_FACTS.map(({ icon, title, subtitle }) => (
            <Row key={title} icon={icon} iconTone="positive" title={title} subtitle={subtitle} />
          ))}
        </RowGroup>
      </View>
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  facts: { marginTop: SPACING.md },
});
