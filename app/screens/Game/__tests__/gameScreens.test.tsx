import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { RECONNECT_DELAY_MS } from '@/api/GameConnection';
import type { GameMode, GameRunResult, GameStateMessage } from '@/api/generated';
import { listRecords } from '@/database/records';
import type { Services } from '@/services/types';
import { apiMock } from '@testing/apiMock';
import { FakeWebSocket } from '@testing/FakeWebSocket';
import {
  buildGameLevel,
  buildQuestions,
  buildStanding,
  buildWalls,
  countSentAudioFrames,
  emitGameState,
  getGameSocket,
  listSentGameMessages,
} from '@testing/game';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';
import { createFakeMicrophone, emitSamples, mockSpeechClips } from '@testing/speech';

import { GameLevelsScreen } from '../GameLevelsScreen';
import { GameRunScreen } from '../GameRunScreen';

const PREMIUM = { entitlement: { tier: 'premium' } } as const;
const RESULT: GameRunResult = {
  durationMs: 41_200,
  starCount: 1,
  goals: [{ kind: 'walls', value: 9, target: 8, isMet: true }],
  bestDurationMs: 41_200,
  nextLevel: 2,
};

async function updateState(overrides?: Partial<GameStateMessage>): Promise<void> {
  await act(async () => emitGameState(overrides));
}

async function renderRun(state?: Partial<GameStateMessage>, mode: GameMode = 'solo') {
  mockSpeechClips();
  const view = await renderScreen(GameRunScreen, { ...PREMIUM, params: { level: 1, mode } });
  await waitFor(getGameSocket);
  await updateState(state);
  return view;
}

function isMicrophoneOpen({ microphone }: Services): boolean {
  return jest.mocked(microphone.captureAudio).mock.lastCall?.[1].aborted === false;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('GameLevelsScreen', () => {
  beforeEach(() => {
    const lockedLevel = buildGameLevel({ number: 2, title: { en: 'Snack time' }, isOpen: false });
    apiMock.onGet('/game/levels').reply(200, [buildGameLevel(), lockedLevel]);
  });

  it('starts a race on the selected level', async () => {
    const { navigationActions } = await renderScreen(GameLevelsScreen, PREMIUM);

    await pressTexts('On the farm', 'Race other players');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'GameRun', params: { level: 1, mode: 'race' } } },
    ]);
  });

  it('explains how to open a locked level', async () => {
    await renderScreen(GameLevelsScreen, PREMIUM);

    await pressTexts('Snack time');

    expect(screen.getByText(/Earn a star on level 1/)).toBeOnTheScreen();
    expect(screen.queryByText('Run solo')).toBeNull();
  });

  it('leads a free learner to the paywall', async () => {
    const { navigationActions } = await renderScreen(GameLevelsScreen);

    await pressTexts('See Premium');

    expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
  });
});

describe('GameRunScreen', () => {
  it('joins no game without the microphone', async () => {
    await renderScreen(GameRunScreen, { services: { microphone: createFakeMicrophone('denied') } });

    expect(await screen.findByText('Myna can’t hear you')).toBeOnTheScreen();
    expect(FakeWebSocket.instances).toEqual([]);
  });

  it('streams the microphone without a press', async () => {
    const { services } = await renderRun();

    await emitSamples(services, 0.1);

    expect(countSentAudioFrames()).toBe(1);
  });

  it('marks a broken wall with an impact and the combo', async () => {
    const { services } = await renderRun();

    await updateState({ promptIndex: 2, walls: buildWalls('broken', 'broken') });

    expect(services.haptics.playPattern).toHaveBeenCalledWith('impact');
    expect(screen.getByText('Combo ×2')).toBeOnTheScreen();
  });

  it('skips the wall that stopped the runner', async () => {
    await renderRun({ phase: 'blocked', promptIndex: 3 });

    await pressTexts('Skip +8 s');

    expect(listSentGameMessages().at(-1)).toEqual({ type: 'skip', promptIndex: 3 });
  });

  it('closes the microphone only while the word is played', async () => {
    const { services } = await renderRun({ phase: 'blocked' });
    const statesDuringPlayback: boolean[] = [];
    jest.mocked(services.audioPlayer.playSound).mockImplementation(async () => {
      statesDuringPlayback.push(isMicrophoneOpen(services));
    });

    await pressTexts('Listen');

    await waitFor(() => expect(statesDuringPlayback).toEqual([false]));
    await waitFor(() => expect(isMicrophoneOpen(services)).toBe(true));
  });

  it('leaves the microphone closed after the audio limit of a wall', async () => {
    const { services } = await renderRun({ phase: 'blocked' });

    await act(async () => getGameSocket().emitClose(4422, 'audio_too_long'));
    await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2));
    await updateState({ phase: 'blocked' });

    expect(isMicrophoneOpen(services)).toBe(false);
    expect(screen.getByText('Turn the microphone on')).toBeOnTheScreen();
  });

  it('pauses a solo run when the app is left', async () => {
    const { services } = await renderRun();

    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener('background');
    });

    expect(listSentGameMessages().at(-1)).toEqual({ type: 'setPaused', isPaused: true });
    expect(isMicrophoneOpen(services)).toBe(false);
  });

  it('opens the microphone again after a pause', async () => {
    const { services } = await renderRun();
    await fireEventAsync.press(screen.getByLabelText('Pause'));

    await pressTexts('Keep running');

    expect(isMicrophoneOpen(services)).toBe(true);
  });

  it('shows the verdict on an answer before the next question', async () => {
    const questions = buildQuestions({
      outcome: 'incorrect',
      spokenOption: 'snake',
      answer: 'cow',
    });

    await renderRun({ phase: 'guardian', promptIndex: 11, questions });

    expect(screen.getByText('Not this time')).toBeOnTheScreen();
    expect(await screen.findByText('Question 2?')).toBeOnTheScreen();
  });

  it('says that an unmatched race starts solo', async () => {
    await renderRun({ phase: 'lobby' }, 'race');

    await updateState({ phase: 'countdown' });

    expect(screen.getByText(/Nobody joined/)).toBeOnTheScreen();
  });

  it('numbers an opponent who has no display name', async () => {
    const opponent = buildStanding({ number: 2, displayName: null, isSelf: false });

    await renderRun({ raceId: 'race-1', standings: [opponent, buildStanding()] }, 'race');

    expect(screen.getByText('Runner 2')).toBeOnTheScreen();
  });

  it('records one activity for a finished run whose state repeats', async () => {
    const finishedState = { phase: 'finished', promptIndex: 13, result: RESULT } as const;
    const { database } = await renderRun(finishedState);

    await updateState(finishedState);
    await screen.findByText('Level 1 · New best time!');

    const activities = await database.read((connection) => listRecords(connection, 'activity'));
    expect(activities).toMatchObject([{ type: 'gameLevel', xp: 10, subjectId: '1' }]);
  });
});

describe('a race whose socket closes', () => {
  const RACE = {
    raceId: 'race-1',
    standings: [buildStanding(), buildStanding({ number: 2, isSelf: false })],
  };

  async function closeSocket(): Promise<void> {
    await act(async () => getGameSocket().emitClose());
  }

  async function rejoinRun(state: Partial<GameStateMessage>): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS));
    await updateState({ ...RACE, ...state });
  }

  it.each(['lobby', 'running'] as const)('says so in the phase %s', async (phase) => {
    await renderRun({ ...RACE, phase }, 'race');

    await closeSocket();

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('joins again with the same runId', async () => {
    await renderRun(RACE, 'race');
    const [joinMessage] = listSentGameMessages();
    await closeSocket();

    await rejoinRun({ promptIndex: 1 });

    expect(FakeWebSocket.instances).toHaveLength(2);
    expect(listSentGameMessages()[0]).toEqual(joinMessage);
  });

  it('streams only the audio that follows the rejoin', async () => {
    const { services } = await renderRun(RACE, 'race');
    await closeSocket();
    await emitSamples(services, 0.1);
    await rejoinRun({ promptIndex: 1 });

    await emitSamples(services, 0.1);

    expect(countSentAudioFrames()).toBe(1);
  });

  it('records the run whose result was lost with the socket', async () => {
    const { database } = await renderRun({ ...RACE, phase: 'guardian', promptIndex: 12 }, 'race');
    await closeSocket();

    await rejoinRun({ phase: 'finished', promptIndex: 13, result: RESULT });

    await screen.findByText('Level 1 · New best time!');
    const activities = await database.read((connection) => listRecords(connection, 'activity'));
    expect(activities).toMatchObject([{ type: 'gameLevel' }]);
  });
});
