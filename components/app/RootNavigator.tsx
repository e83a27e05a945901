import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { AppLock } from '@/components/appLock/AppLock';
import { THEMES } from '@/constants/colors';
import { DURATIONS_MS } from '@/constants/motion';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useTemporaryFileCleanup } from '@/hooks/app/useTemporaryFileCleanup';
import { usePremiumVerification } from '@/hooks/premium/usePremiumVerification';
import { useThemeName } from '@/hooks/ui/useTheme';

/** The routes that need a ledger. A link to one before onboarding opens onboarding. */
const LEDGER_ROUTE_NAMES = [
  '(tabs)',
  '(sheets)/account',
  '(sheets)/bank',
  '(sheets)/category',
  '(sheets)/groups',
  '(sheets)/method',
  '(sheets)/premium',
  '(sheets)/quick-entry',
  '(sheets)/reconcile',
  '(sheets)/rule',
  'activity',
  'backup',
  'banks',
  'categories',
  'category-detail',
  'import',
  'import-history',
  'privacy',
  'settings',
  'spending',
];

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...SCREEN_OPTIONS,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: DURATIONS_MS.fade,
  contentStyle: { backgroundColor: 'transparent' },
};

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.background } },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEMES.light.background },
  },
};

export function RootNavigator() {
  const { settings } = useAppEnvironment();
  usePremiumVerification();
  useTemporaryFileCleanup();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[useThemeName()]}>
      <AppLock>
        <Stack
          screenOptions={({ route }) =>
            route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : SCREEN_OPTIONS
          }
        >
          <Stack.Protected guard={settings.onboarded}>
            {LEDGER_ROUTE_NAMES.map((routeName) => (
              <Stack.Screen key={routeName} name={routeName} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!settings.onboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </AppLock>
    </ThemeProvider>
  );
}
