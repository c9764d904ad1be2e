import alertIcon from '@iconify-icons/fluent/alert-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { Button, IconTile, ListRow, Text } from '@/design-system';
import { parseTimeOfDay, serializeTimeOfDay } from '@/domain/timeOfDay';
import { useUser } from '@/hooks/useAccount';
import { useLocalization } from '@/hooks/useLocalization';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';
import { updateProfile } from '@/sync/account';

const DEFAULT_TIME = '19:00';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage, formatDate } = useLocalization();
  const { reminders, TimePicker } = useServices();
  const { reminderTime } = useUser();
  const storedTime = parseTimeOfDay(reminderTime ?? DEFAULT_TIME);
  const [selectedTime, setSelectedTime] = useState(storedTime);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    setSelectedTime(storedTime);
    setIsSheetOpen(true);
  }

  async function enableReminder(): Promise<void> {
    setIsSheetOpen(false);
    if (await reminders.requestPermission())
      updateProfile({ reminderTime: serializeTimeOfDay(selectedTime) });
  }

  function disableReminder(): void {
    setIsSheetOpen(false);
    updateProfile({ reminderTime: null });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={alertIcon} fill="pink" />}
        title={t('settings.reminder.title')}
        value={
          reminderTime
            ? formatDate(storedTime, { hour: 'numeric', minute: '2-digit' })
            : t('settings.reminder.off')
        }
        onPress={openSheet}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('settings.reminder.title')}
        footer={
          <>
            <Button
              label={t('settings.reminder.enable')}
              onPress={() => enableReminder().catch(showErrorToast)}
            />
            {reminderTime !== null && (
              <Button
                variant="secondary"
                label={t('settings.reminder.disable')}
                onPress={disableReminder}
              />
            )}
          </>
        }
      >
        <Text color="secondary">{t('settings.reminder.message')}</Text>
        <TimePicker
          label={t('settings.reminder.timeLabel')}
          locale={uiLanguage}
          value={selectedTime}
          onChange={setSelectedTime}
        />
      </Sheet>
    </>
  );
}
