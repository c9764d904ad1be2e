import { createLearner } from '../support/api';
import { expect, openApp, test } from '../support/fixtures';
import { GAME_LEARNER, GamePlayer, getCorrectAnswer } from '../support/game';
import { pressButton } from '../support/lessons';

test('solo game', async ({ page, context, signIn, t, captureScreen }) => {
  const player = new GamePlayer(page, t);
  await signIn(GAME_LEARNER);
  await player.answerQuestions(getCorrectAnswer);
  await player.openLevelMap();
  await expect(player.getLevelButton(1)).toBeVisible();
  await captureScreen('game-01-levels');

  await player.getLevelButton(1).click();
  await captureScreen('game-02-level');

  await pressButton(page, t('game.playSolo'));
  await player.waitForPhase('blocked');
  await captureScreen('game-03-blocked');

  await pressButton(page, t('speech.pause'));
  await captureScreen('game-04-paused');

  await pressButton(page, t('game.pause.resume'));
  const combo = page.getByText(t('game.run.combo', { number: 2 }));
  await Promise.all([
    player.sayWalls(),
    combo.waitFor().then(() => captureScreen('game-05-combo')),
  ]);
  await captureScreen('game-06-guardian');

  await player.waitForPhase('finished');
  await expect(page.getByText(t('game.summary.practice'))).toBeVisible();
  await captureScreen('game-07-summary');

  await context.setOffline(true);
  await pressButton(page, t('game.summary.map'));
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await captureScreen('game-08-offline');
});

test('race', async ({ page, browser, signIn, t, uiLanguage, captureScreen }) => {
  const options = { ...GAME_LEARNER, level: 'C2', uiLanguage } as const;
  // Projects that run at the same time must not meet in one lobby.
  const level = 17 - test.info().parallelIndex;
  const player = new GamePlayer(page, t);
  const opponent = new GamePlayer(await browser.newPage(), t);
  const mateo = await createLearner({ ...options, displayName: 'Mateo' });
  await Promise.all([signIn(options), openApp(opponent.page, mateo)]);
  await player.answerQuestions(() => '');
  await Promise.all([player.openLevelMap(), opponent.openLevelMap()]);

  await player.startLevel(level, 'race');
  await player.waitForPhase('lobby');
  await captureScreen('game-09-lobby');

  await opponent.startLevel(level, 'race');
  await player.waitForPhase('countdown');
  await captureScreen('game-10-countdown');

  await player.sayWalls(3);
  await captureScreen('game-11-race');

  await opponent.leaveRace();
  await expect(page.getByText(t('game.race.left'))).toBeVisible();
  await opponent.page.close();
  await player.sayWalls();
  await captureScreen('game-12-race-guardian');

  await player.skipRemainingPrompts();
  await expect(page.getByRole('heading', { name: t('game.summary.won') })).toBeVisible();
  await captureScreen('game-13-ranking');
});
