import notifee from '@notifee/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createSessionRuntime } from './src/app/sessionRuntime';
import { createNativeServices } from './src/native/createNativeServices';
import { runLocationService } from './src/native/locationService';
import { handleNotificationEvent } from './src/native/notificationPresses';

const services = createNativeServices();
const sessionRuntime = createSessionRuntime(services);

function Root() {
  return createElement(App, { services, sessionRuntime });
}

// Android can run these without mounting a component.
notifee.onBackgroundEvent(handleNotificationEvent);
notifee.onForegroundEvent(handleNotificationEvent);
notifee.registerForegroundService(runLocationService);

AppRegistry.registerComponent(appName, () => Root);
