import { screen } from '@testing-library/react-native';

import { apiMock } from '@testing/apiMock';
import { buildModule, installTestPack } from '@testing/downloads';
import { pressLabel, pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { DownloadsScreen } from '../DownloadsScreen';

it('adds up the packs of all courses', async () => {
  await renderScreen(DownloadsScreen, {
    async seedDatabase(connection) {
      await installTestPack(connection);
      await installTestPack(connection, { module: buildModule({ id: 'de-1', targetLang: 'de' }) });
    },
  });

  expect(await screen.findByText('2 modules · 2.4 MB')).toBeOnTheScreen();
});

it('offers an update when a newer pack is listed', async () => {
  apiMock.onGet(/\/modules/).reply(200, [buildModule({ packVersion: 2 })]);

  await renderScreen(DownloadsScreen, { seedDatabase: installTestPack });

  expect(await screen.findByLabelText('Update A1 module 1')).toBeOnTheScreen();
});

it('shows the empty state after the last pack is deleted', async () => {
  await renderScreen(DownloadsScreen, { seedDatabase: installTestPack });

  await pressLabel('Delete A1 module 1');
  await pressTexts('Delete');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});
