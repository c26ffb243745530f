import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';
import { ToastHost } from '../../src/components/overlays/ToastHost';
import { renderScreenLayout } from '../../src/navigation/screenLayout';
import { AppearanceProvider } from '../../src/context/AppearanceContext';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import { SessionProvider } from '../../src/app/SessionProvider';
import { ToastProvider } from '../../src/context/ToastContext';
import type { Tablet, TabletOptions } from './createTablet';
import { renderOnTablet } from './renderOnTablet';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };

function LoadedSession({ children }: PropsWithChildren) {
  return useSession().status === 'loading' ? null : children;
}

/** Renders `element` under the app's providers, as a screen pushed over "Previous screen". */
export function renderComponent(
  element: ReactNode,
  source: Tablet | TabletOptions = { session: 'signed_out' },
) {
  return renderOnTablet(source, (services, runtime) => (
    <ServicesContext value={services}>
      <AppearanceProvider>
        <ToastProvider>
          <SessionProvider runtime={runtime}>
            <LoadedSession>
              <NavigationContainer initialState={INITIAL_STATE}>
                <Stack.Navigator
                  screenOptions={{ headerShown: false }}
                  screenLayout={renderScreenLayout}
                >
                  <Stack.Screen name="Previous">
                    {() => <Text>Previous screen</Text>}
                  </Stack.Screen>
                  <Stack.Screen name="Subject">{() => element}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </LoadedSession>
          </SessionProvider>
          <ToastHost />
        </ToastProvider>
      </AppearanceProvider>
    </ServicesContext>
  ));
}
