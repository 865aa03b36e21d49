import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { OverlayHost } from '../components/overlays/OverlayHost.jsx';
import { QueryStatus } from '../components/QueryStatus.jsx';
import { Screen } from '../components/Screen.jsx';
import { useActiveTheme } from '../hooks/useActiveTheme.js';
import { useDevice } from '../hooks/useServices.js';
import { useSettingsQuery } from '../hooks/useSettings.js';
import { useThemeStore } from '../store/themeStore.js';
import { ThemedRoot } from '../theme/ThemedRoot.jsx';
import { CrashScreen } from './CrashScreen.jsx';
import { RootNavigator } from './RootNavigator.jsx';

export function AppRoot() {
  const { crashReporter } = useDevice();
  const settingsQuery = useSettingsQuery();
  const theme = useActiveTheme();

  // The splash screen stays until the theme is known, so the wrong one never flashes.
  const isThemeKnown = useThemeStore((state) => state.isHydrated) && settingsQuery.isFetched;
  useEffect(() => {
    if (isThemeKnown) SplashScreen.hide();
  }, [isThemeKnown]);
  if (!isThemeKnown) return null;

  return (
    <ThemedRoot theme={theme}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={crashReporter.reportError}>
        {settingsQuery.data ? (
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
        ) : (
          <Screen>
            <QueryStatus query={settingsQuery} errorTitle="Can't open your library" />
          </Screen>
        )}
      </ErrorBoundary>
    </ThemedRoot>
  );
}
