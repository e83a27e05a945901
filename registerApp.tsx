import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use } from 'react';
import { AppLoader } from '@/components/app/AppLoader';
import { ServicesProvider } from '@/hooks/app/ServicesProvider';
import type { Dependencies } from '@/lib/services/dependencies';

const routeContext = require.context('./app');

/** No route module loads until `createDependencies` has resolved. */
export function registerApp(createDependencies: () => Dependencies | Promise<Dependencies>): void {
  void preventAutoHideAsync();
  const dependenciesPromise = Promise.resolve(createDependencies());

  function App() {
    return (
      <ServicesProvider dependencies={use(dependenciesPromise)}>
        <AppLoader>
          <ExpoRoot context={routeContext} />
        </AppLoader>
      </ServicesProvider>
    );
  }

  registerRootComponent(() => (
    <Suspense>
      <App />
    </Suspense>
  ));
}
