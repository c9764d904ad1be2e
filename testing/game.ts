import { range } from 'es-toolkit';

import type {
  GameLevelRead,
  GameStateMessage,
  GuardianQuestionRead,
  PlayerStanding,
  PromptOutcome,
  WallRead,
} from '@/api/generated';

import { FakeWebSocket } from './FakeWebSocket';

export function buildGameLevel(overrides: Partial<GameLevelRead> = {}): GameLevelRead {
  return {
    number: 1,
    cefrLevel: 'A1',
    title: { en: 'On the farm' },
    picture: 'dog-face',
    isOpen: true,
    starCount: 0,
    bestDurationMs: null,
    ...overrides,
  };
}

/** Returns the walls "word 1" to "word 10", of which the first have `outcomes`. */
export function buildWalls(...outcomes: PromptOutcome[]): WallRead[] {
  return range(10).map((index) => ({
    text: `word ${index + 1}`,
    outcome: outcomes[index] ?? null,
  }));
}

export function buildQuestions(
  firstOverrides?: Partial<GuardianQuestionRead>,
): GuardianQuestionRead[] {
  return range(3).map((index) => ({
    text: `Question ${index + 1}?`,
    options: ['cow', 'snake', 'spider'],
    outcome: null,
    spokenOption: null,
    answer: null,
    ...(index === 0 && firstOverrides),
  }));
}

export function buildStanding(overrides: Partial<PlayerStanding> = {}): PlayerStanding {
  return {
    number: 1,
    displayName: 'Emma',
    isSelf: true,
    status: 'playing',
    promptIndex: 0,
    durationMs: 0,
    isRankFinal: false,
    ...overrides,
  };
}

export function buildGameState(overrides: Partial<GameStateMessage> = {}): GameStateMessage {
  return {
    type: 'state',
    raceId: null,
    phase: 'running',
    phaseRemainingMs: 3000,
    isPaused: false,
    promptIndex: 0,
    durationMs: 0,
    penaltyMs: 8000,
    walls: buildWalls(),
    questions: buildQuestions(),
    standings: [buildStanding()],
    result: null,
    ...overrides,
  };
}

export function getGameSocket(): FakeWebSocket {
  return FakeWebSocket.getLatest('/game/play');
}

export function emitGameState(overrides?: Partial<GameStateMessage>): void {
  getGameSocket().emitOpen();
  getGameSocket().emitMessage(buildGameState(overrides));
}

/** Returns the JSON messages that the latest game socket sent after authentication. */
export function listSentGameMessages(): unknown[] {
  const textFrames = getGameSocket().sentFrames.filter((frame) => typeof frame === 'string');
  return textFrames.slice(1).map((frame) => JSON.parse(frame));
}

export function countSentAudioFrames(): number {
  return getGameSocket().sentFrames.filter((frame) => typeof frame !== 'string').length;
}
