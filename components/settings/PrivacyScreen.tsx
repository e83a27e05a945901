import { Platform } from 'react-native';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Section } from '@/components/ui/layout/SectionHeading';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { Headline } from '@/components/ui/text/Headline';
import type { IconName } from '@/components/ui/text/Icon';
import { closeScreen } from '@/hooks/ui/navigation';
import { SettingsRow } from './SettingsRow';

type Fact = { icon: IconName; title: string; subtitle: string };

const IS_ANDROID = Platform.OS === 'android';

// Keep these statements consistent with docs/privacy.md.
const FACTS_BY_HEADING: Record<string, Fact[]> = {
  'What stays here': [
    {
      icon: 'phone-portrait-outline',
      title: 'Your whole budget',
      subtitle: 'Accounts, transactions and bank files are handled only on this phone.',
    },
    {
      icon: 'cloud-offline-outline',
      title: 'No cloud backup',
      subtitle: IS_ANDROID
        ? 'Google backup is off for Tallyfern, so keep your own. A phone-to-phone transfer that you start can still copy your budget.'
        : 'Tallyfern asks iCloud to leave your budget out of its backups, so keep your own.',
    },
    {
      icon: 'notifications-outline',
      title: 'Discreet alerts',
      subtitle: 'They’re made on this phone and show no amount or account name.',
    },
  ],
  'What can leave': [
    {
      icon: 'share-outline',
      title: 'Files you share',
      subtitle:
        'Anyone who has an export can read it. The same goes for a backup without a recovery code.',
    },
    {
      icon: 'bag-handle-outline',
      title: 'A Premium purchase',
      subtitle: `Tallyfern contacts ${IS_ANDROID ? 'Google Play' : 'the App Store'} when you open Premium, and later to check a purchase. The store may collect its own usage data, but never gets your budget.`,
    },
  ],
  'Good to know': [
    {
      icon: 'lock-closed-outline',
      title: 'Use a passcode',
      subtitle:
        'Your budget relies on your phone’s own encryption. App lock guards only the screen.',
    },
    {
      icon: 'trash-outline',
      title: 'Erasing is final',
      subtitle:
        'It removes your budget from this phone. Files you saved elsewhere stay where they are.',
    },
  ],
};

export function PrivacyScreen() {
  return (
    <StackScreen title="Privacy" hasGradient onBack={closeScreen}>
      <ContentScrollView>
        <Headline
          firstLine="We can’t see"
          secondLine="your money."
          description="Tallyfern has no server, no sign-in, no tracking and no ads."
        />
        {Object.entries(FACTS_BY_HEADING).map(([heading, facts]) => (
          <Section key={heading} title={heading}>
            <RowGroup>
              {facts.map((fact) => (
                <SettingsRow key={fact.title} hasChevron={false} {...fact} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ContentScrollView>
    </StackScreen>
  );
}
