import * as Notifications from 'expo-notifications';

import { parseTimeOfDay } from '@/domain/timeOfDay';
import { i18n } from '@/i18n';

const REMINDER_ID = 'daily-reminder';

export interface Reminders {
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder. `time` is HH:MM in the device's time zone. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
}

export const nativeReminders: Reminders = {
  async requestPermission() {
    // Android 13 shows its permission dialog only once a channel exists. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name: i18n.t('settings.reminder.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    // The default request includes the badge, which the app never sets.
    const request = { ios: { allowAlert: true, allowSound: true } };
    return (await Notifications.requestPermissionsAsync(request)).granted;
  },

  async schedule(time) {
    const date = parseTimeOfDay(time);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: i18n.t('settings.reminder.notificationTitle'),
        body: i18n.t('settings.reminder.notificationBody'),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour: date.getHours(),
        minute: date.getMinutes(),
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
