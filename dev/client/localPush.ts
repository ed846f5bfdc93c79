import type { PushAlert, PushService } from '@haulgate/mobile/src/services/pushService';
import { alertOpener } from '@haulgate/push/src/alertOpener';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export const useLocalAlerts = create<{ alerts: PushAlert[] }>(() => ({ alerts: [] }));

export const removeAlert = (id: string) =>
  useLocalAlerts.setState(({ alerts }) => ({ alerts: alerts.filter((alert) => alert.id !== id) }));

const { open, onOpen } = alertOpener();

const readPermission = async () =>
  (await AsyncStorage.getItem('local-push-permission')) === 'denied' ? 'denied' : 'granted';

/** The spec's local push. Store "denied" under local-push-permission to see a refusal. */
export const localPush = {
  requestPermission: readPermission,
  readPermission,
  register: () => Promise.resolve('local-push-token'),
  unregister: () => Promise.resolve(useLocalAlerts.setState({ alerts: [] })),
  show(alert) {
    removeAlert(alert.id);
    return Promise.resolve(
      useLocalAlerts.setState(({ alerts }) => ({ alerts: [alert, ...alerts] })),
    );
  },
  onOpen,
  fireOpen: open,
} satisfies PushService & { fireOpen: unknown };
