import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';

export function PremiumBenefits() {
  const { premium, freeCategoryLimit } = useAppEnvironment().settings;
  const benefits = [
    { icon: 'albums-outline', title: 'Unlimited categories', freeLimit: freeCategoryLimit },
    { icon: 'business-outline', title: 'Import from all your banks', freeLimit: 'one' },
  ] as const;
  return (
    <RowGroup>
      {benefits.map(({ icon, title, freeLimit }) => (
        <Row
          key={title}
          icon={icon}
          iconTone="positive"
          title={title}
          subtitle={premium ? 'Unlocked' : `Free includes ${freeLimit}`}
          trailing={premium && <Icon name="checkmark-circle" color="positiveFill" />}
        />
      ))}
    </RowGroup>
  );
}
