import { useEffect } from 'react';

import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';
import { useAccountStore } from '@/stores/account';

import { useLocalization } from './useLocalization';

/** Keeps the device's reminder equal to the account's, in the interface language. */
export function useReminderSchedule(): void {
  const { reminders } = useServices();
  const { uiLanguage } = useLocalization();
  const reminderTime = useAccountStore((state) => state.user?.reminderTime ?? null);

  useEffect(() => {
    let isCurrent = true;
    async function updateSchedule(): Promise<void> {
      const isEnabled = reminderTime !== null && (await reminders.requestPermission());
      // The learner may have signed out while the permission was requested.
      if (!isCurrent) return;
      if (isEnabled) await reminders.schedule(reminderTime);
      else await reminders.cancel();
    }
    updateSchedule().catch(showErrorToast);
    return () => {
      isCurrent = false;
    };
  }, [reminders, reminderTime, uiLanguage]);
}
