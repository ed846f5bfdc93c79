import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { CrashBoundary } from './components/CrashBoundary';
import { Toast } from './components/Toast';
import { noteInvitationLink } from './features/auth/invitationLink';
import { restoreSession } from './features/auth/session';
import { Navigation } from './navigation/Navigation';
import { handIn, type AppServices } from './services/appServices';
import { forgetLaunchLink, launchLink, onLink } from './services/launchLink';
import { watchConnection } from './services/watchConnection';
import { restoreAppearance } from './store/appearance';
import { ColorsContext, schemes, useScheme } from './theme';

/** Whatever crashed a screen may be in its data or its address, so neither is kept. */
function forgetWhatCrashed(): void {
  queryClient.clear();
  forgetLaunchLink();
}

function App() {
  const scheme = useScheme();
  const [hasStarted, setStarted] = useState(false);

  useEffect(() => watchConnection(), []);
  useEffect(() => onLink(noteInvitationLink), []);
  useEffect(() => {
    void Promise.allSettled([
      restoreSession(),
      restoreAppearance(),
      launchLink().then(noteInvitationLink),
    ]).then(() => {
      setStarted(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <SafeAreaProvider style={{ backgroundColor: schemes[scheme].page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorsContext value={schemes[scheme]}>
        <QueryClientProvider client={queryClient}>
          <CrashBoundary onRestart={forgetWhatCrashed}>
            {hasStarted && <Navigation />}
          </CrashBoundary>
          <Toast />
        </QueryClientProvider>
      </ColorsContext>
    </SafeAreaProvider>
  );
}

/** The app is a function of the services that its entry point hands it. */
export function createApp(services: AppServices): ComponentType {
  handIn(services);
  void SplashScreen.preventAutoHideAsync();
  return App;
}
