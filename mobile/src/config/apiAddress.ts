import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The release app's API: the page's own origin in a browser, and the app config's on a phone. */
export function releaseApiAddress(): string {
  const origin: unknown =
    Platform.OS === 'web' ? location.origin : Constants.expoConfig?.extra?.serverUrl;
  if (typeof origin !== 'string' || !origin.startsWith('https://')) {
    throw new Error(
      'Haulgate talks only to an https address. Build the app with PUBLIC_URL set to one.',
    );
  }
  return `${origin}/api/v1`;
}
