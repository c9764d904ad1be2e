import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { recordActivity } from '@/database/activities';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';
import type { ScreenProps } from '@/navigators/types';
import { useAccountStore } from '@/stores/account';
import { useSessionStore } from '@/stores/session';
import { API_URL, apiMock } from '@testing/apiMock';
import { createInMemoryFiles } from '@testing/files';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { createInMemorySqlite } from '@testing/sqlite';

import { SettingsScreen } from '../SettingsScreen';

/** Like the root switch, schedules reminders and removes the screen on sign-out. */
function SettingsHost(props: ScreenProps<'Settings'>) {
  useReminderSchedule();
  return useAccountStore((state) => state.user) && <SettingsScreen {...props} />;
}

it('applies the selected theme to the system interface', async () => {
  const { services } = await renderScreen(SettingsHost);

  await pressTexts('Dark');

  expect(services.appearance.applyTheme).toHaveBeenLastCalledWith('dark');
});

it('shows the end date of the plan', async () => {
  await renderScreen(SettingsHost, {
    entitlement: { tier: 'premium', expiresAt: '2099-03-15T12:00:00Z' },
  });

  expect(screen.getByText(/^Until March 1[56], 2099$/)).toBeOnTheScreen();
});

it('opens the help page in the interface language', async () => {
  const { services } = await renderScreen(SettingsHost);

  await pressTexts('Interface language', 'Deutsch', 'Hilfe');

  expect(services.browser.openUrl).toHaveBeenCalledWith(`${API_URL}/pages/de/help`);
});

describe('daily reminder', () => {
  it('is scheduled at the selected time', async () => {
    const { services } = await renderScreen(SettingsHost);

    await pressTexts('Daily reminder');
    fireEvent(await screen.findByTestId('time-picker'), 'change', new Date(2026, 4, 12, 7, 5));
    await pressTexts('Remind me');

    await waitFor(() => expect(services.reminders.schedule).toHaveBeenCalledWith('07:05'));
  });

  it('stays off when permission is denied', async () => {
    const { services } = await renderScreen(SettingsHost);
    jest.mocked(services.reminders.requestPermission).mockResolvedValue(false);

    await pressTexts('Daily reminder', 'Remind me');

    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });

  it.each([
    ['Daily reminder', 'Turn off'],
    ['Sign out', 'Sign out'],
  ])('is canceled by "%s" and "%s"', async (...labels) => {
    const { services } = await renderScreen(SettingsHost, { user: { reminderTime: '19:00' } });

    await pressTexts(...labels);

    await waitFor(() => expect(services.reminders.cancel).toHaveBeenCalled());
  });
});

it('warns about unsynced work before signing out', async () => {
  await renderScreen(SettingsHost, {
    seedDatabase: (connection) => recordActivity(connection, { type: 'quiz', targetLang: 'es' }),
  });

  await pressTexts('Sign out');

  expect(await screen.findByText(/haven’t synced yet/)).toBeOnTheScreen();
});

it('gives no warning when all work is synced', async () => {
  await renderScreen(SettingsHost);

  await pressTexts('Sign out');

  expect(await screen.findByText(/Your progress is saved/)).toBeOnTheScreen();
});

it('clears the device after deleting the account', async () => {
  apiMock.onDelete('/me').reply(204);
  const storage = { files: createInMemoryFiles(), sqlite: createInMemorySqlite() };
  const { database } = await renderScreen(SettingsHost, { services: storage });
  await storage.files.writeBase64(`${database.userId}/clip.mp3`, '');

  await pressTexts('Delete account', 'Delete everything');

  await waitFor(() =>
    expect([
      ...storage.files.contentsByPath.keys(),
      ...storage.sqlite.databasesByName.keys(),
    ]).toEqual([]),
  );
});

it('stays signed in when the deletion request fails', async () => {
  apiMock.onDelete('/me').networkError();
  await renderScreen(SettingsHost);

  await pressTexts('Delete account', 'Delete everything');
  await screen.findByText(/Needs internet/, { includeHiddenElements: true });

  expect(useSessionStore.getState().token).not.toBeNull();
});
