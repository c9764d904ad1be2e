import { screen } from '@testing-library/react-native';

import { recordActivity } from '@/database/activities';
import { saveDocument } from '@/database/documents';
import { useBackgroundDownloads } from '@/hooks/useDownloads';
import { apiMock } from '@testing/apiMock';
import { buildModule, buildPack, installTestPack } from '@testing/downloads';
import { pressLabel, pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { LearnScreen } from '../LearnScreen';

const firstModule = buildModule({ packVersion: 2 });
const modules = [firstModule, buildModule({ order: 2 }), buildModule({ level: 'A2' })];

function LearnScreenWithDownloads() {
  useBackgroundDownloads();
  return <LearnScreen />;
}

beforeEach(() => {
  apiMock.onGet(/\/modules/).reply(200, modules);
  apiMock.onGet(firstModule.packUrl).reply(200, buildPack(firstModule));
});

it('marks the lesson after a finished one as next', async () => {
  await renderScreen(LearnScreen, {
    seedDatabase: (connection) =>
      recordActivity(connection, { type: 'lesson', targetLang: 'es', subjectId: 'a1-1-1' }),
  });

  expect(await screen.findByLabelText('Lesson 2, up next')).toBeOnTheScreen();
});

it('opens the paywall for a lesson above the level of a free learner', async () => {
  const { navigationActions } = await renderScreen(LearnScreen);

  await pressLabel('A2, needs Premium');
  await pressLabel('Lesson 1, needs Premium');

  const destination = { name: 'Lesson', params: { lessonId: 'a2-1-1' } };
  expect(navigationActions).toMatchObject([
    { payload: { name: 'Paywall', params: { destination } } },
  ]);
});

it('opens the paywall instead of downloading a locked module', async () => {
  const { navigationActions } = await renderScreen(LearnScreen);

  await pressLabel('Download A1 module 2');

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});

it('opens any lesson of any module for a premium learner', async () => {
  const { navigationActions } = await renderScreen(LearnScreen, {
    entitlement: { tier: 'premium' },
  });

  await pressLabel('A1 module 2, available');
  await pressLabel('Lesson 3, available');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Lesson', params: { lessonId: 'a1-2-3' } } },
  ]);
});

it('shows the stored course when the API is unreachable', async () => {
  apiMock.onGet(/\/modules/).networkError();

  await renderScreen(LearnScreen, {
    seedDatabase: (connection) => saveDocument(connection, 'modules/es', modules),
  });

  expect(await screen.findByText('A1 module 1')).toBeOnTheScreen();
});

it('retries a failed download', async () => {
  const { services } = await renderScreen(LearnScreenWithDownloads);
  jest.spyOn(services.files, 'downloadFile').mockRejectedValueOnce(new Error('connection lost'));

  await pressLabel('Download A1 module 1');
  await pressLabel('Retry download of A1 module 1');

  expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
});

it('queues a newer pack from the update prompt', async () => {
  await renderScreen(LearnScreen, { seedDatabase: installTestPack });

  await pressTexts('1 module has a new version');

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});
