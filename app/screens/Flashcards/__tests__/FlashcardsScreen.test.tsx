import { screen } from '@testing-library/react-native';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { range } from 'es-toolkit';

import type { CardRecord } from '@/api/generated';
import { listRecords, storeServerRecords } from '@/database/records';
import { pressTexts } from '@testing/interactions';
import { buildCard } from '@testing/records';
import { renderScreen } from '@testing/renderScreen';

import { FlashcardsScreen } from '../FlashcardsScreen';

function renderCards(...cards: CardRecord[]) {
  return renderScreen(FlashcardsScreen, {
    seedDatabase: (connection) => storeServerRecords(connection, cards),
  });
}

it('hides the translation until the answer is shown', async () => {
  await renderCards(buildCard());
  await screen.findByText('la fresa');
  expect(screen.queryByText('strawberry')).toBeNull();

  await pressTexts('Show answer');

  expect(screen.getByText('strawberry')).toBeOnTheScreen();
});

it('plays a haptic pattern for a grade', async () => {
  const { services } = await renderCards(buildCard());

  await pressTexts('Show answer', 'Again');
  await screen.findByText('Review done!');

  expect(services.haptics.playPattern).toHaveBeenCalledWith('failure');
});

it('restores the card when its grade is undone', async () => {
  const card = buildCard({ intervalDays: 6, reps: 2 });
  const { database } = await renderCards(card);

  await pressTexts('Show answer', 'Again', 'Undo last grade');
  await screen.findByText('strawberry');

  expect(await database.read((connection) => listRecords(connection, 'card'))).toEqual([
    { ...card, updatedAt: expect.any(String) },
  ]);
});

it('stays on the card when its grade cannot be saved', async () => {
  const { database } = await renderCards(buildCard());
  jest.spyOn(database, 'write').mockRejectedValue(new Error('disk is full'));

  await pressTexts('Show answer', 'Good');
  await screen.findByRole('status');

  expect(screen.getByText('Card 1 of 1')).toBeOnTheScreen();
});

it('offers the cards that exceed one session in the next', async () => {
  await renderCards(...range(31).map((index) => buildCard({ word: `word ${index}`, example: '' })));

  await pressTexts(...range(30).flatMap(() => ['Show answer', 'Easy']), 'Keep reviewing');

  expect(await screen.findByText('Card 1 of 1')).toBeOnTheScreen();
});

it('names the next due time when no card is due', async () => {
  await renderCards(buildCard({ dueAt: setHours(startOfTomorrow(), 18).toISOString() }));

  expect(await screen.findByText('No cards due, next at 18:00 tomorrow')).toBeOnTheScreen();
});

it('leads to the course when there are no cards', async () => {
  const { navigationActions } = await renderCards();
  await screen.findByText('No cards yet');

  await pressTexts('Learn new words');

  expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'Learn' } } }]);
});
