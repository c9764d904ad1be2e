import { exchangeRecords } from '@/api/generated';
import { buildCard } from '@testing/records';

import { test } from '../support/fixtures';
import { pressButton } from '../support/lessons';

test('flashcard', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ level: 'A2', hasHistory: true });
  await page.getByRole('button', { name: t('flashcards.dueCount', { count: 15 }) }).click();
  await page.getByText(t('flashcards.recallPrompt')).waitFor();
  await captureScreen('flashcards-front');

  await pressButton(page, t('flashcards.showAnswer'));
  await captureScreen('flashcards-back');

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(230, 200, { steps: 8 });
  await captureScreen('flashcards-swipe');
});

test('first review', async ({ page, t, signIn, captureScreen }) => {
  const { client } = await signIn();
  const reviewShortcut = page.getByRole('button', { name: t('home.review') });
  await reviewShortcut.click();
  await page.getByRole('heading', { name: t('flashcards.noCards.title') }).waitFor();
  await captureScreen('flashcards-no-cards');

  const sentenceCard = buildCard({
    word: 'Ayer fui al mercado con mi hermana y compramos fresas para el postre.',
    translation: { en: 'A finished action takes the preterite: **fui**, not **voy**.' },
    example: '',
  });
  await exchangeRecords({ client, body: { cursor: 0, records: [sentenceCard] } });
  await pressButton(page, t('flashcards.showAnswer'));
  await captureScreen('flashcards-sentence');

  await page.getByRole('button', { name: t('flashcards.grades.easy') }).click();
  await page.getByText(t('flashcards.summary.title')).waitFor();
  await captureScreen('flashcards-summary');

  await pressButton(page, t('common.done'));
  await reviewShortcut.click();
  await page.getByText(t('flashcards.noneDue.message')).waitFor();
  await captureScreen('flashcards-none-due');
});
