import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { SessionProvider } from './src/app/SessionProvider';
import type { SessionRuntime } from './src/app/sessionRuntime';
import { ToastHost } from './src/components/overlays/ToastHost';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ToastProvider } from './src/context/ToastContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/Services';

interface AppProps {
  services: Services;
  sessionRuntime: SessionRuntime;
}

export function App({ services, sessionRuntime }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppearanceProvider>
            <ToastProvider>
              <SessionProvider runtime={sessionRuntime}>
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
