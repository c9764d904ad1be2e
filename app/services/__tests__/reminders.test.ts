import * as Notifications from 'expo-notifications';

import { nativeReminders } from '../reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

async function scheduleReminder(time: string) {
  await nativeReminders.schedule(time);
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0];
}

it('reports a denied permission', async () => {
  expect(await nativeReminders.requestPermission()).toBe(false);
});

it('schedules a daily notification', async () => {
  expect((await scheduleReminder('07:05'))?.trigger).toMatchObject({
    type: 'daily',
    hour: 7,
    minute: 5,
  });
});

it('cancels the notification that it scheduled', async () => {
  const request = await scheduleReminder('07:05');

  await nativeReminders.cancel();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(request?.identifier);
});
