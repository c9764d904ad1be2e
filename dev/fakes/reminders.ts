import type { Reminders } from '@/services/reminders';

const calls: string[] = [];

function recordCall(call: string): void {
  calls.push(call);
  console.log(`Reminders: ${calls.join(', ')}`);
}

/** Records each call, and prints the record, instead of scheduling a notification. */
export const fakeReminders: Reminders = {
  async requestPermission() {
    recordCall('requestPermission()');
    return process.env.EXPO_PUBLIC_FAKE_REMINDERS !== 'denied';
  },
  schedule: async (time) => recordCall(`schedule(${time})`),
  cancel: async () => recordCall('cancel()'),
};
