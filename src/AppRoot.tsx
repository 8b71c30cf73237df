import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppThemeProvider } from './components/AppThemeProvider';
import { ServicesContext } from './components/ServicesContext';
import { ErrorBoundary } from './features/navigation/components/ErrorBoundary';
import { routeContext } from './routeContext';
import type { Services } from './services/createServices';

interface AppRootProps {
  services: Services;
  /** The first route. Defaults to the link that opened the app, or to the Player. */
  initialPath?: string;
}

/** The splash screen stays until the settings have been read, so the wrong theme never shows. */
export function AppRoot({ services, initialPath }: AppRootProps): ReactNode {
  const areSettingsRestored = useStore(services.settings.store, (state) => state.isRestored);
  if (!areSettingsRestored) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <AppThemeProvider>
          <ErrorBoundary>
            <ExpoRoot context={routeContext} location={initialPath} />
          </ErrorBoundary>
        </AppThemeProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
