import { createApp } from '@haulgate/mobile/src/createApp';
import { signOut } from '@haulgate/mobile/src/features/auth/session';
import { catchUp } from '@haulgate/mobile/src/features/notifications/alerts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { localPush, useLocalAlerts } from '../../dev/client/localPush';
import { standInPassword } from '../stand-ins/fakeSignIn';
import { memoryServer } from '../stand-ins/memoryServer';
import { apiClient } from '../support/client';
import { act as actOn, addCrew, shipmentIn } from '../support/freight';

jest.useFakeTimers();

let server, team;

beforeEach(() => {
  server = memoryServer();
  team = Object.fromEntries(
    Object.keys(server.profiles).map((role) => [role, apiClient(server.send, `access-${role}`)]),
  );
});

afterEach(() => act(() => signOut()));

const button = (name) => screen.findByRole('button', { name, disabled: false });
const sees = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

async function tap(...names) {
  for (const name of names) {
    const control = await button(name);
    await act(async () => fireEvent.press(control));
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

async function type(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

async function signIn(role) {
  const App = createApp({ server, push: localPush });
  render(<App />);
  await type({ Email: server.profiles[role].email, Password: standInPassword });
  await tap('Sign in');
}

async function openAs(role, shipment) {
  localPush.fireOpen(shipment.id);
  await signIn(role);
  await sees('Timeline');
}

test("a BU user raises a request with the phone's date picker", async () => {
  await signIn('bu');
  await sees('No shipments yet. Create your first request.');
  await tap('New request', 'Required date: Choose a date');
  await act(async () =>
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2099, 0, 10, 23, 59),
    ),
  );
  await type({
    Origin: 'Pune',
    Destination: 'Kochi',
    Material: 'Steel',
    'Weight (kg)': '0',
    'Vehicle type': '22 ft',
  });
  await tap('Send request');
  await sees('The weight must be from 1 to 100,000 kg.');
  await type({ 'Weight (kg)': '14.5 t' });
  await tap('Send request');

  await sees('Pune → Kochi');
  expect((await team.bu.get('/shipments')).items).toMatchObject([
    { weightKg: 14_500, requiredDate: '2099-01-10' },
  ]);
});

test('a dispatcher takes a request to closed', async () => {
  const { vehicle, driver } = await addCrew(team.admin);
  await openAs('dispatcher', await shipmentIn(team, 'requested'));
  await tap(
    'Acknowledge',
    'Create placement',
    /Choose a vehicle/,
    new RegExp(vehicle.registrationNo),
    'Go live',
  );
  await sees('Choose a driver. Enter the rate.');
  await tap(/Choose a driver/, new RegExp(driver.name));
  await type({ 'Rate amount': '33000' });
  await tap(
    'Go live',
    'Mark received',
    'Confirm',
    'Mark loaded',
    'Confirm',
    'Mark dispatched',
    'Confirm',
    'Close',
  );

  await sees('Closed');
  expect(screen.getAllByText('View snapshot')).toHaveLength(5);
});

test('an escalated concern blocks Close until it is resolved', async () => {
  await openAs('cmu', await shipmentIn(team, 'dispatched'));
  await tap('Raise concern', 'Delay');
  await type({ Description: 'Late' });
  await tap('Raise concern', /Concern: delay/, 'Escalate', 'Back', 'Close');
  await sees('Resolve the open concern before closing this shipment.');
  await tap(/Concern: delay/, 'Resolve');
  await type({ 'Resolution note': 'It came' });
  await tap('Resolve', 'Back', 'Close');
  await sees('Closed');
});

test('the loser of a race is told, and the view reloads', async () => {
  const shipment = await shipmentIn(team, 'placed');
  await openAs('dispatcher', shipment);
  await tap('Mark received');
  await actOn(team.dispatcher, shipment, 'milestones/received');
  await tap('Confirm');
  await sees('Shipment was updated, refreshing');
  await sees('Mark loaded');
});

test('the driver is called through the dialler', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openAs('bu', await shipmentIn(team, 'placed'));
  await tap('Call driver or vendor', /\+91/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+910000011111');
});

test('a missing profile shows the "not active" message', async () => {
  delete server.calls['GET /me'];
  await signIn('bu');
  await sees('Your account is not active. Contact your administrator.');
  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});

test('tokens stay in the secure store, and are renewed before they expire', async () => {
  await openAs('dispatcher', await shipmentIn(team, 'requested'));
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'credentials',
    expect.stringContaining('refresh-dispatcher'),
    { keychainAccessible: 'after first unlock' },
  );
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
    /access-|refresh-/,
  );

  jest.setSystemTime(Date.now() + 14.5 * 60_000);
  server.received.length = 0;
  await tap('Acknowledge');
  await sees('Create placement');
  expect(server.received.filter(({ path }) => path === '/auth/refresh')).toEqual([
    server.received[0],
  ]);
});

test('offline, actions are disabled, and a sign-out is revoked once the server answers', async () => {
  await openAs('dispatcher', await shipmentIn(team, 'requested'));
  server.isReachable = false;
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  await sees('Offline, showing last loaded data');
  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();

  await tap('Back', 'Menu', /Profile/, 'Sign out', 'Sign out');
  await sees('From request to dispatch');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  server.isReachable = true;
  await waitFor(() =>
    expect(server.received.at(-1)).toMatchObject({
      path: '/auth/sign-out',
      body: { refreshToken: 'refresh-dispatcher' },
    }),
  );
});

test('catching up in the background alerts, and confirms', async () => {
  const owed = { id: 'n1', title: 'New request: SR-000001', body: '', shipmentId: 's1' };
  server.calls['POST /me/deliveries'] = ({ body }) =>
    body.ids.includes('n1') ? { items: [], waiting: 0 } : { items: [owed], waiting: 1 };
  await signIn('dispatcher');
  await waitFor(() => expect(server.profiles.dispatcher.pushTokens).toEqual(['local-push-token']));
  await act(catchUp);
  expect(useLocalAlerts.getState().alerts).toEqual([owed]);
});
