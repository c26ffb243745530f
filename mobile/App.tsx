import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from './src/components/overlays/ToastHost';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionProvider';
import { ToastProvider } from './src/context/ToastContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppearanceProvider>
            <ToastProvider>
              <SessionProvider>
                <AppNavigator />
              </SessionProvider>
              <ToastHost />
            </ToastProvider>
          </AppearanceProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
