import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppEnvironmentContext, useAppEnvironmentQuery } from '@/hooks/app/useAppEnvironment';
import { FormattersContext } from '@/hooks/app/useFormatters';
import { useCatchUp } from '@/hooks/recurring/useCatchUp';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { createFormatters, type AppEnvironment } from '@/lib/domain/appEnvironment';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

type Props = { children: ReactNode };

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

function EnvironmentProvider({ environment, children }: Props & { environment: AppEnvironment }) {
  const formatters = useMemo(() => createFormatters(environment), [environment]);
  return (
    <AppEnvironmentContext value={environment}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </AppEnvironmentContext>
  );
}

/** Keeps the splash screen up until the fonts, the migrations and the catch-up have settled. */
export function AppLoader({ children }: Props) {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { data: environment, error, isPending, refetch } = useAppEnvironmentQuery();
  const hasCatchUpSettled = useCatchUp(environment !== undefined);
  const isLedgerSettled = environment ? hasCatchUpSettled : !isPending;
  // Without its fonts the app still works, in the system font.
  const isSettled = (areFontsLoaded || fontError !== null) && isLedgerSettled;

  useEffect(() => {
    if (isSettled) void hideSplashScreen();
  }, [isSettled]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {isSettled && !environment && <DatabaseErrorScreen error={error} onRetry={refetch} />}
        {isSettled && environment && (
          <EnvironmentProvider environment={environment}>{children}</EnvironmentProvider>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
