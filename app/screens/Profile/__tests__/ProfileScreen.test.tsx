import { fireEventAsync, screen } from '@testing-library/react-native';

import { storeServerRecords } from '@/database/records';
import { useAccountStore } from '@/stores/account';
import { apiMock } from '@testing/apiMock';
import { buildModule } from '@testing/downloads';
import { pressTexts } from '@testing/interactions';
import { buildActivity } from '@testing/records';
import { renderScreen } from '@testing/renderScreen';

import { ProfileScreen } from '../ProfileScreen';

it('shows the completion of a level', async () => {
  apiMock.onGet(/^\/modules/).reply(200, [buildModule()]);

  await renderScreen(ProfileScreen, {
    seedDatabase: (connection) =>
      storeServerRecords(connection, [buildActivity({ subjectId: 'a1-1-1' })]),
  });

  expect(await screen.findByRole('progressbar', { name: 'A1' })).toHaveAccessibilityValue({
    now: 33,
  });
});

it.each([
  ['  Ana   María ', 'Ana María'],
  ['  ', null],
])('saves the typed name %j as %j', async (text, expectedName) => {
  await renderScreen(ProfileScreen);
  await pressTexts('Emma');

  await fireEventAsync.changeText(screen.getByLabelText('Display name'), text);
  await pressTexts('Save');

  expect(useAccountStore.getState().pendingUserUpdate).toEqual({ displayName: expectedName });
});
