import { screen } from '@testing-library/react-native';

import { recordActivity } from '@/database/activities';
import { renderScreen } from '@testing/renderScreen';

import { AchievementsScreen } from '../AchievementsScreen';

function renderAfterOneLesson() {
  return renderScreen(AchievementsScreen, {
    seedDatabase: (connection) => recordActivity(connection, { type: 'lesson', targetLang: 'es' }),
  });
}

it('has no group of earned achievements for a new learner', async () => {
  await renderScreen(AchievementsScreen);
  await screen.findByText(/^Still to earn/);

  expect(screen.queryByText(/^Earned/)).toBeNull();
});

it('counts the earned achievements', async () => {
  await renderAfterOneLesson();

  expect(await screen.findByText('Earned · 1')).toBeOnTheScreen();
});

it('shows the progress toward a locked achievement', async () => {
  await renderAfterOneLesson();

  expect(await screen.findByText('1 of 25')).toBeOnTheScreen();
});
