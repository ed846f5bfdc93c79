import { Linking } from 'react-native';

let isSpent = false;

/** The link that the app was opened with. */
export const launchLink = async () => (isSpent ? null : await Linking.getInitialURL());

/** Keeps the next person who signs in from landing on it. */
export function forgetLaunchLink(): void {
  isSpent = true;
}

export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
