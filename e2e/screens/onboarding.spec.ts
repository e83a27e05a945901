import { getButton } from '../support/fixtures';
import { test } from '../support/screenTest';

test('onboarding steps are accessible', async ({ page, captureState }) => {
  await page.goto('/');
  await getButton(page, 'Get started').waitFor();
  await captureState('onboarding-privacy');

  await getButton(page, 'Get started').click();
  await captureState('onboarding-currency');

  await page.getByRole('searchbox').fill('zzz');
  await captureState('onboarding-currency-no-match');

  await getButton(page, 'Continue').click();
  await captureState('onboarding-method');
});
