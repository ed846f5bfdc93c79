import { systemPush } from '@haulgate/push';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

// With no function here that fetches a vendor's token, calling one would fail these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-background-task');
jest.mock('expo-task-manager');

const catchUp = jest.fn();
const push = systemPush(catchUp);
const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a permission of %s is %s', async (granted, answer) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await push.requestPermission()).toBe(answer);
});

test('registering schedules the catch-up task', async () => {
  expect(await push.register()).toMatch(/ios|android/);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });

  catchUp.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('No network'));
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  expect([await runTask(), await runTask()]).toEqual([Success, Failed]);
});

test('a tapped alert opens its shipment, from a cold start and while running', async () => {
  await push.show({ id: 'n1', title: 'Loaded: SR-000001', body: 'Pune → Kochi', shipmentId: 's1' });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({ identifier: 'n1', content: { title: 'Loaded: SR-000001' } });

  const opened = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  push.onOpen(opened);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: { request },
  });
  expect(opened.mock.calls).toEqual([['s1'], ['s1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('unregistering removes the alerts and the task', async () => {
  await push.unregister();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
