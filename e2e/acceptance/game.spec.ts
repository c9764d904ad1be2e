import { createLearner } from '../support/api';
import { expect, openApp, test } from '../support/fixtures';
import { GAME_LEARNER, GamePlayer } from '../support/game';
import { pressButton } from '../support/lessons';
import { launchBrowserWithMicrophone } from '../support/microphone';

const WALL_COUNT = 10;
const PROMPT_COUNT = 13;

// Both tests mostly wait for audio, which plays in real time.
test.describe.configure({ mode: 'parallel' });

test('a solo level played by voice earns stars and starts the streak', async ({
  page,
  signIn,
  t,
}) => {
  const player = new GamePlayer(page, t);
  await player.enableVoice(PROMPT_COUNT);
  await signIn(GAME_LEARNER);
  await player.openLevelMap();
  await player.startLevel(1, 'solo');
  await player.waitForPhase('countdown');

  await player.waitForPromptIndex(PROMPT_COUNT);

  await expect(page.getByRole('heading', { name: t('game.summary.cleared') })).toBeVisible();
  await expect(page.getByText(t('game.goals.guardian', { value: 3, target: 3 }))).toBeVisible();
  await expect(page.getByText(`1${t('progress.dayStreak', { count: 1 })}`)).toBeVisible();
  await pressButton(page, t('game.summary.map'));
  await expect(player.getLevelButton(1)).toHaveAccessibleName(/[23] of 3 stars/);
});

test('two browsers race by voice, with live progress, a reconnection and a ranking', async ({
  page,
  signIn,
  t,
}) => {
  const { browser, microphoneFile } = await launchBrowserWithMicrophone();
  const winner = new GamePlayer(page, t);
  const opponent = new GamePlayer(await browser.newPage(), t, microphoneFile);
  const players = [winner, opponent];
  await Promise.all([winner.enableVoice(WALL_COUNT), opponent.enableVoice(4)]);
  const mateo = await createLearner({ ...GAME_LEARNER, displayName: 'Mateo' });
  await Promise.all([signIn(GAME_LEARNER), openApp(opponent.page, mateo)]);
  await Promise.all(players.map((player) => player.openLevelMap()));
  await Promise.all(players.map((player) => player.startLevel(2, 'race')));
  await winner.waitForPhase('countdown');

  await Promise.all([winner.waitForPromptIndex(5), opponent.waitForPromptIndex(4)]);
  await opponent.interruptConnection();
  await expect(page.getByText('Mateo4/13')).toBeVisible();
  await expect(opponent.page.getByText(t('game.race.rank', { rank: 2, total: 2 }))).toBeVisible();
  await opponent.leaveRace();
  await winner.waitForPromptIndex(WALL_COUNT);
  await winner.skipRemainingPrompts();

  await expect(page.getByRole('heading', { name: t('game.summary.won') })).toBeVisible();
  await browser.close();
});
