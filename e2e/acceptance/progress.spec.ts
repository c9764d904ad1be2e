import { getApiUrl } from '../support/api';
import { sendSyncRequest } from '../support/devices';
import { expect, test } from '../support/fixtures';

test('the Word of the Day is saved and reviewed after a start without network, and syncs later', async ({
  page,
  t,
  signIn,
}) => {
  const learner = await signIn();
  const saveButton = page.getByRole('button', { name: t('flashcards.save') });
  const lessonButton = page.getByRole('button', { name: t('home.lesson.start') });
  await saveButton.waitFor();
  await lessonButton.waitFor();
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();
  await expect(lessonButton).toBeVisible();

  await saveButton.click();
  await page.getByRole('button', { name: t('flashcards.dueCount', { count: 1 }) }).click();
  await page.getByRole('button', { name: t('flashcards.showAnswer') }).click();
  await page.getByText(t('flashcards.swipeHint')).hover();
  await page.mouse.down();
  await page.mouse.move(10, 400, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await expect(page.getByRole('img', { name: 'Now: 1 XP' })).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(async () => (await sendSyncRequest(learner, { cursor: 0, records: [] })).records)
    .toContainEqual(expect.objectContaining({ kind: 'card', lapses: 1 }));
});
