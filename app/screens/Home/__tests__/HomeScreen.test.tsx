import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { ActivityRecord } from '@/api/generated';
import { recordActivity } from '@/database/activities';
import { storeServerRecords } from '@/database/records';
import { getLocalDate } from '@/domain/activities';
import { apiMock } from '@testing/apiMock';
import { buildModule } from '@testing/downloads';
import { pressTexts } from '@testing/interactions';
import { buildActivity, buildCard } from '@testing/records';
import { renderScreen } from '@testing/renderScreen';

import { HomeScreen } from '../HomeScreen';

beforeEach(() => {
  apiMock.onGet(/^\/modules/).reply(200, [buildModule(), buildModule({ order: 2 })]);
});

function renderHome(activities: ActivityRecord[]) {
  return renderScreen(HomeScreen, {
    seedDatabase: (connection) => storeServerRecords(connection, activities),
  });
}

function buildLessonActivities(daysAgo: number[]) {
  return daysAgo.map((days) =>
    buildActivity({ localDate: getLocalDate(subDays(new Date(), days)) }),
  );
}

it('shows a streak that includes yesterday', async () => {
  await renderHome(buildLessonActivities([5, 4, 3, 2, 1]));

  expect(await screen.findByText('5 days')).toBeOnTheScreen();
});

it('acceptance check 10: a streak of 5 shows as 0 after a missed day', async () => {
  await renderHome(buildLessonActivities([6, 5, 4, 3, 2]));

  expect(await screen.findByText('0 days')).toBeOnTheScreen();
});

it('updates the streak after a new activity', async () => {
  const { database } = await renderHome(buildLessonActivities([2, 1]));
  await screen.findByText('2 days');

  await database.write((connection) =>
    recordActivity(connection, { type: 'lesson', targetLang: 'es' }),
  );

  expect(await screen.findByText('3 days')).toBeOnTheScreen();
});

it('does not summarize the activities again after another write', async () => {
  const { database } = await renderHome([]);
  await screen.findByText('0 days');
  const getAllAsync = await database.read(async (connection) =>
    jest.spyOn(connection, 'getAllAsync'),
  );

  await database.write((connection) => storeServerRecords(connection, [buildCard()]));

  await screen.findByText(/^1 card/);
  expect(getAllAsync).not.toHaveBeenCalledWith(
    expect.stringContaining('sum(xp)'),
    expect.anything(),
  );
});

it('opens the first lesson of the start module', async () => {
  const { navigationActions } = await renderHome([]);

  await pressTexts('Start lesson');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Lesson', params: { lessonId: 'a1-1-1' } } },
  ]);
});

it('opens the paywall for a locked next lesson', async () => {
  const { navigationActions } = await renderHome(
    buildModule().lessons.map(({ id }) => buildActivity({ subjectId: id })),
  );

  await pressTexts('Unlock lesson');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Paywall', params: { destination: { params: { lessonId: 'a1-2-1' } } } } },
  ]);
});

it('offers the placement test until it is done', async () => {
  const { navigationActions } = await renderScreen(HomeScreen, {
    enrollment: { placementDone: false },
  });

  await pressTexts('Take the test');

  expect(navigationActions).toMatchObject([{ payload: { name: 'Placement' } }]);
});

it('celebrates an achievement that was earned on this device', async () => {
  await renderScreen(HomeScreen, {
    seedDatabase: (connection) => recordActivity(connection, { type: 'lesson', targetLang: 'es' }),
  });

  expect(await screen.findByText('First step')).toBeOnTheScreen();
});
