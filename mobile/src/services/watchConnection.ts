import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { send } from '../api/send';
import { setOffline, useConnection } from '../store/connection';

const probeEveryMs = 3000;

/** Goes offline when the network does, and asks the server until it answers again. */
export function watchConnection(): () => void {
  function probe(): void {
    if (useConnection.getState().isOffline)
      send({ method: 'GET', path: '/health' }).then(
        () => setOffline(false),
        () => undefined,
      );
  }

  // Queries follow our verdict, not the browser's.
  onlineManager.setEventListener(() => undefined);
  // Left on, netinfo's own probe calls a Google address. Ours asks the server that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOffline(true) : probe(),
  );
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probe, probeEveryMs);

  return () => {
    stopNetwork();
    foreground.remove();
    clearInterval(timer);
  };
}
