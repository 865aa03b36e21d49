import '../theme/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '../hooks/queryClient.js';
import { ServicesContext } from '../hooks/useServices.js';
import { createServices } from '../services/createServices.js';
import { AppRoot } from './AppRoot.jsx';
import { connectServices } from './connectServices.js';

/**
 * Starts the services on `device` and returns the root component. The services live outside
 * React, so a share is saved once however late or often the root mounts.
 *
 * @param {import('../device/createDevice.js').Device} device
 */
export function createApp(device) {
  SplashScreen.preventAutoHideAsync();
  const services = createServices(device);
  const queryClient = createQueryClient();
  const contextValue = { services, device };
  connectServices({ services, device, queryClient });
  services.start();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={contextValue}>
            <QueryClientProvider client={queryClient}>
              <AppRoot />
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
