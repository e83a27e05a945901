import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { Headline } from '@/components/ui/text/Headline';
import { Icon } from '@/components/ui/text/Icon';
import { Logo } from '@/components/ui/text/Logo';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { usePremiumRequest } from '@/hooks/premium/requestPremium';
import { useVerifyPremiumOnMount } from '@/hooks/premium/usePremiumVerification';
import { closeScreen } from '@/hooks/ui/navigation';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { PremiumReason } from '@/lib/domain/premium/premiumReason';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseActions } from './PurchaseActions';

const LOGO_SIZE = 88;

function describeReason(reason: PremiumReason | undefined, freeCategoryLimit: number): string {
  switch (reason?.kind) {
    case 'categoryLimit':
      return `You’re using all ${freeCategoryLimit} free categories. Unlock Premium to add “${reason.categoryName}”.`;
    case 'secondBank':
      return 'You’re using your one free bank. Unlock Premium to import from another bank.';
    default:
      return 'Lift both limits for good. Everything else in Tallyfern is already free.';
  }
}

export function PremiumScreen() {
  const { premium, freeCategoryLimit } = useAppEnvironment().settings;
  const isShortWindow = useIsShortWindow();
  const reason = usePremiumRequest(premium);
  useVerifyPremiumOnMount();

  return (
    <StackScreen
      hasGradient
      actions={<IconButton icon="close" label="Close" onPress={closeScreen} />}
      footer={premium ? <Button label="Done" onPress={closeScreen} /> : <PurchaseActions />}
    >
      <ContentScrollView>
        {!isShortWindow && <Logo size={LOGO_SIZE} />}
        <View style={styles.introduction}>
          <Text variant="heading" color="positive">
            Tallyfern Premium
          </Text>
          {premium ? (
            <Headline
              firstLine="It’s all yours."
              secondLine="Thank you."
              description="There’s nothing more to pay. On a new phone, restore it with the same store account."
            />
          ) : (
            <Headline
              firstLine="Every bank."
              secondLine="Every category."
              description={describeReason(reason, freeCategoryLimit)}
            />
          )}
        </View>
        <PremiumBenefits />
        <View style={styles.privacyNote}>
          <Icon name="lock-closed" size={14} color="textMuted" />
          <Text variant="label" color="textMuted" style={styles.privacyText}>
            {premium
              ? 'Your data stays on this phone, as always.'
              : 'Your data stays on this phone either way.'}
          </Text>
        </View>
      </ContentScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginBottom: SPACING.md },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  privacyText: { flexShrink: 1 },
});
