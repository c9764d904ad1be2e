import type { Page, WebSocketRoute } from '@playwright/test';

import type {
  GameRunResult,
  GameStateMessage,
  GuardianQuestionRead,
  PromptOutcome,
  WallRead,
} from '@/api/generated';
import { buildGameState, buildQuestions, buildStanding, buildWalls } from '@testing/game';

import { expect, test } from '../support/fixtures';
import { GAME_LEARNER, GamePlayer } from '../support/game';
import { pressButton } from '../support/lessons';
import { setMicrophoneSpeech } from '../support/microphone';
import { expirePremium } from '../support/premium';

const SPRINT_DURATION_MS = 650;

// The longest word, wall and question of the game.
const LONGEST_WORD = 'comprehensive';
const LONGEST_WALL = 'actions speak louder than words';
const LONGEST_QUESTION = {
  text: 'Which idiom means to avoid taking sides?',
  options: ['cut corners', 'sit on the fence', 'bite the bullet'],
};

const SELF = buildStanding({ number: 1, promptIndex: 6 });
const MATEO = buildStanding({ number: 2, displayName: 'Mateo', isSelf: false, promptIndex: 8 });
const FULL_STANDINGS = [
  MATEO,
  SELF,
  { ...MATEO, number: 3, displayName: 'Anna-Katharina', promptIndex: 4, status: 'disconnected' },
  { ...MATEO, number: 4, displayName: null, promptIndex: 2, status: 'left' },
] satisfies GameStateMessage['standings'];
const RACE = { raceId: 'race-1', standings: FULL_STANDINGS };

const RESULT: GameRunResult = {
  durationMs: 48_300,
  starCount: 2,
  goals: [
    { kind: 'walls', value: 9, target: 8, isMet: true },
    { kind: 'guardian', value: 2, target: 3, isMet: false },
    { kind: 'time', value: 48_300, target: 50_000, isMet: true },
  ],
  bestDurationMs: 48_300,
  nextLevel: 2,
};
const FINISHED = { phase: 'finished', promptIndex: 13, result: RESULT } as const;

function buildBrokenWalls(brokenCount: number): WallRead[] {
  return buildWalls(...Array<PromptOutcome>(brokenCount).fill('broken'));
}

/** Returns the state at a wall with `text`, which follows `promptIndex` broken walls. */
function buildWallState(promptIndex: number, text: string): Partial<GameStateMessage> {
  const walls = buildBrokenWalls(promptIndex).with(promptIndex, { text, outcome: null });
  return { promptIndex, walls };
}

function buildGuardianState(question: Partial<GuardianQuestionRead>): Partial<GameStateMessage> {
  return {
    phase: 'guardian',
    phaseRemainingMs: null,
    promptIndex: 10,
    walls: buildBrokenWalls(10),
    questions: buildQuestions(question),
  };
}

/** Replaces the server, whose states are random and pass too quickly to be captured. */
async function mockGameSocket(page: Page) {
  let socket: WebSocketRoute | undefined;
  await page.routeWebSocket('**/game/play', (route) => {
    socket = route;
    route.onClose(() => {
      socket = undefined;
    });
  });
  return {
    async sendState(overrides: Partial<GameStateMessage>): Promise<void> {
      await expect.poll(() => socket).toBeDefined();
      socket?.send(JSON.stringify(buildGameState(overrides)));
      await page.waitForTimeout(SPRINT_DURATION_MS);
    },
    async closeSocket(): Promise<void> {
      await socket?.close();
      socket = undefined;
    },
  };
}

test.beforeEach(() => setMicrophoneSpeech('en', 'rabbit|'.repeat(40), { pauseSeconds: 0.1 }));

test('level map', async ({ page, signIn, t, captureScreen }) => {
  const player = new GamePlayer(page, t);
  await signIn(GAME_LEARNER);
  await page.route('**/game/levels', (route) => route.abort(), { times: 1 });
  await player.openLevelMap();
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await captureScreen('game-map-1-offline');

  await pressButton(page, t('common.tryAgain'));
  await expect(player.getLevelButton(1)).toBeVisible();
  await captureScreen('game-map-2-levels');

  await player.getLevelButton(1).click();
  await captureScreen('game-map-3-level');

  await pressButton(page, t('common.close'));
  await player.getLevelButton(18).scrollIntoViewIfNeeded();
  await captureScreen('game-map-4-last-levels');

  await player.getLevelButton(18).click();
  await captureScreen('game-map-5-locked-level');

  await expirePremium(page);
  await expect(page.getByText(t('common.seePremium'))).toBeVisible();
  await captureScreen('game-map-6-locked');
});

test('solo run', async ({ page, signIn, t, captureScreen }) => {
  const player = new GamePlayer(page, t);
  const { sendState } = await mockGameSocket(page);
  await signIn(GAME_LEARNER);
  await player.openLevelMap();
  await player.startLevel(1, 'solo');
  await sendState({ ...buildWallState(0, 'rabbit'), phase: 'countdown' });
  await captureScreen('game-solo-1-countdown');

  await sendState({ ...buildWallState(2, 'butterfly'), durationMs: 4000, phaseRemainingMs: 1500 });
  await captureScreen('game-solo-2-combo');

  await sendState({ ...buildWallState(2, LONGEST_WORD), phase: 'blocked', durationMs: 7000 });
  await captureScreen('game-solo-3-blocked');

  await pressButton(page, t('speech.pause'));
  await captureScreen('game-solo-4-paused');

  await pressButton(page, t('game.pause.resume'));
  const question = { text: 'Which animal gives us milk?', answer: 'cow', spokenOption: 'snake' };
  await sendState({
    ...buildGuardianState({ ...question, outcome: 'incorrect' }),
    durationMs: 29_000,
  });
  await captureScreen('game-solo-5-wrong-answer');

  const walls = buildWalls().with(0, { text: LONGEST_WALL, outcome: 'skipped' });
  await sendState({ ...FINISHED, walls });
  await expect(page.getByText(t('game.summary.practice'))).toBeVisible();
  await captureScreen('game-solo-6-summary');

  await page.getByText(LONGEST_WALL).click();
  await captureScreen('game-solo-7-practice-word');
});

test('race', async ({ page, signIn, t, captureScreen }) => {
  const player = new GamePlayer(page, t);
  const { sendState, closeSocket } = await mockGameSocket(page);
  await signIn(GAME_LEARNER);
  await player.openLevelMap();
  await player.startLevel(3, 'race');
  await sendState({ phase: 'lobby', phaseRemainingMs: 20_000 });
  await captureScreen('game-race-1-lobby');

  await closeSocket();
  await captureScreen('game-race-2-lobby-reconnecting');

  await sendState({ ...RACE, phase: 'lobby', standings: FULL_STANDINGS.slice(1) });
  await captureScreen('game-race-3-matched');

  await sendState({ ...buildWallState(0, 'rabbit'), phase: 'countdown' });
  await captureScreen('game-race-4-unmatched');

  await sendState({ ...RACE, ...buildWallState(1, LONGEST_WALL), phaseRemainingMs: 0 });
  await captureScreen('game-race-5-running');

  await sendState({ ...RACE, ...buildGuardianState(LONGEST_QUESTION) });
  await captureScreen('game-race-6-guardian');

  await closeSocket();
  await captureScreen('game-race-7-reconnecting');

  await pressButton(page, t('common.close'));
  await captureScreen('game-race-8-leave');

  await pressButton(page, t('common.cancel'));
  const finish = { status: 'finished', promptIndex: 13, isRankFinal: true } as const;
  const standings = [
    { ...MATEO, ...finish, durationMs: 41_900 },
    { ...SELF, ...finish, durationMs: RESULT.durationMs },
    ...FULL_STANDINGS.slice(2),
  ];
  await sendState({ ...RACE, ...FINISHED, standings });
  await expect(page.getByText(t('game.summary.ranked', { rank: 2 }))).toBeVisible();
  await captureScreen('game-race-9-ranking');
});

test.describe('without microphone permission', () => {
  test.use({ permissions: [] });

  test('game explainer', async ({ page, signIn, t, captureScreen }) => {
    const player = new GamePlayer(page, t);
    await signIn(GAME_LEARNER);
    await player.openLevelMap();
    await player.startLevel(1, 'solo');
    await expect(page.getByText(t('speech.denied.title'))).toBeVisible();
    await captureScreen('game-microphone-denied');
  });
});
