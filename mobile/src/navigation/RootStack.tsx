import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSession } from '../context/SessionContext';
import { ConsentScreen } from '../screens/onboarding/consent/ConsentScreen';
import { EnrollDeviceScreen } from '../screens/onboarding/enrollDevice/EnrollDeviceScreen';
import { LaunchErrorScreen } from '../screens/onboarding/LaunchErrorScreen';
import { ScannerScreen } from '../screens/onboarding/scanner/ScannerScreen';
import { SignInScreen } from '../screens/onboarding/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/onboarding/welcome/WelcomeScreen';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './screenLayout';
import type { RootStackParamList } from '../routing/routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A change of session status closes every screen and opens the first one that the new status has. */
export function RootStack(): ReactNode {
  const { status } = useSession();
  const canSignIn = status === 'signed_out' || status === 'sign_in_required';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Group navigationKey={status}>
        {status === 'unreadable' && (
          <Stack.Screen name="LaunchError" component={LaunchErrorScreen} />
        )}
        {status === 'signed_out' && (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {canSignIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {status === 'awaiting_consent' && (
          <Stack.Screen name="Consent" component={ConsentScreen} />
        )}
        {status === 'signed_in' && (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen name="EnrollDevice" component={EnrollDeviceScreen} />
          </>
        )}
        <Stack.Screen name="Scanner" component={ScannerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
