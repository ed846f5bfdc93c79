import { httpServer } from '@haulgate/mobile/src/api/server';
import { createApp } from '@haulgate/mobile/src/createApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { LocalAlerts } from './LocalAlerts';
import { localPush } from './localPush';

/** The backend is on the machine that served the app, at the port that the launcher chose. */
function apiAddress(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? location.port}/api/v1`;
}

const App = createApp({ server: httpServer(apiAddress()), push: localPush });

// For browser tests and the console: localPush.fireOpen(shipmentId).
Object.assign(globalThis, { localPush });

export function DevApp() {
  return (
    <>
      <App />
      <LocalAlerts />
    </>
  );
}
