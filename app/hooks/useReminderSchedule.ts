import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { useAccountStore } from '@/stores/account';

import { useLocalization } from './useLocalization';

/** Keeps the device's reminder equal to the account's, in the interface language. */
export function useReminderSchedule(): void {
  const { reminders } = useServices();
  const { uiLanguage } = useLocalization();
  const reminderTime = useAccountStore((state) => state.user?.reminderTime ?? null);

  useEffect(() => {
    async function updateSchedule(): Promise<void> {
      if (reminderTime && (await reminders.requestPermission()))
        await reminders.schedule(reminderTime);
      else await reminders.cancel();
    }
    void updateSchedule();
  }, [reminders, reminderTime, uiLanguage]);
}
