import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { StepDots } from '@/components/ui/layout/StepDots';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useCompleteOnboarding } from '@/hooks/onboarding/useCompleteOnboarding';
import { useAndroidBack } from '@/hooks/ui/navigation';
import type { OnboardingChoices } from '@/lib/domain/onboarding/starterBudget';
import { CurrencyStep } from './CurrencyStep';
import { MethodStep } from './MethodStep';
import { PrivacyStep } from './PrivacyStep';

const STEPS = ['privacy', 'currency', 'method'] as const;

export function OnboardingScreen() {
  const { currency, method } = useAppEnvironment().settings;
  const [choices, setChoices] = useState<OnboardingChoices>({
    currency,
    method,
    hasStarterCategories: true,
  });
  const [stepIndex, setStepIndex] = useState(0);
  const onboardingMutation = useCompleteOnboarding();
  const step = STEPS[stepIndex];
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBack(showPreviousStep);

  function updateChoices(changes: Partial<OnboardingChoices>) {
    setChoices({ ...choices, ...changes });
  }

  return (
    <StackScreen
      hasGradient
      subtitle={<StepDots stepIndex={stepIndex} stepCount={STEPS.length} />}
      onBack={showPreviousStep}
      footer={
        <>
          {step === 'method' ? (
            <Button
              label="Start budgeting"
              isLoading={onboardingMutation.isPending}
              onPress={() => onboardingMutation.mutate(choices)}
            />
          ) : (
            <Button
              label={step === 'privacy' ? 'Get started' : 'Continue'}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )}
          {step === 'privacy' && (
            <Button
              label="Restore from a backup"
              variant="plain"
              onPress={() => router.navigate('/restore')}
            />
          )}
        </>
      }
    >
      {step === 'privacy' && <PrivacyStep />}
      {step === 'currency' && (
        <CurrencyStep
          currency={choices.currency}
          onChange={(code) => updateChoices({ currency: code })}
        />
      )}
      {step === 'method' && <MethodStep choices={choices} onChange={updateChoices} />}
    </StackScreen>
  );
}
