import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppLoader } from '@/components/app/AppLoader';
import { ServicesProvider } from '@/hooks/app/ServicesProvider';
import type { Dependencies } from '@/lib/services/dependencies';

/** Renders the real routes. renderRouter switches Jest to fake timers. */
export function renderApp(dependencies: Dependencies, initialUrl = '/') {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider dependencies={dependencies}>
        <AppLoader>{children}</AppLoader>
      </ServicesProvider>
    );
  }
  return renderRouter('./app', { initialUrl, wrapper: Providers });
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
