import { range } from 'es-toolkit';

import { FakeWebSocket } from '@testing/FakeWebSocket';
import {
  buildStanding,
  countSentAudioFrames,
  emitGameState,
  getGameSocket,
  listSentGameMessages,
} from '@testing/game';

import { ApiError } from '../errors';
import { GameConnection, IDLE_TIMEOUT_MS, RECONNECT_DELAY_MS } from '../GameConnection';

const JOIN_MESSAGE = { type: 'join', runId: 'run-1', level: 1, mode: 'solo' } as const;

function openConnection() {
  const listeners = { onState: jest.fn(), onInterruption: jest.fn(), onFailure: jest.fn() };
  const connection = new GameConnection(JOIN_MESSAGE, listeners);
  connection.connect();
  return { connection, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejoins the same run and restores its pause after the socket closes', () => {
  const { connection } = openConnection();
  emitGameState();
  getGameSocket().emitClose();
  connection.setPaused(true);

  jest.advanceTimersByTime(RECONNECT_DELAY_MS);
  getGameSocket().emitOpen();

  expect(listSentGameMessages()).toEqual([JOIN_MESSAGE, { type: 'setPaused', isPaused: true }]);
});

it('keeps reconnecting while the API refuses connections', () => {
  const { onFailure } = openConnection();
  emitGameState();

  range(3).forEach(() => {
    getGameSocket().emitClose();
    jest.advanceTimersByTime(RECONNECT_DELAY_MS);
  });

  expect(FakeWebSocket.instances).toHaveLength(4);
  expect(onFailure).not.toHaveBeenCalled();
});

it('replaces a socket that receives nothing', () => {
  openConnection();
  emitGameState();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('fails when the first connection cannot be opened', () => {
  const { onFailure } = openConnection();

  getGameSocket().emitClose();

  expect(onFailure).toHaveBeenCalledWith(new ApiError('offline'));
});

it('fails when the server refuses a joined run', () => {
  const { onFailure } = openConnection();
  emitGameState();

  getGameSocket().emitClose(4403, 'premium_required');

  expect(onFailure).toHaveBeenCalledWith(new ApiError('premium_required'));
});

it('holds audio back until the server acknowledges a frame', () => {
  const { connection } = openConnection();
  emitGameState();
  range(10).forEach(() => connection.sendSamples(new Int16Array(1600)));
  expect(countSentAudioFrames()).toBe(4);

  getGameSocket().emitMessage({ type: 'audioAcknowledged' });

  expect(countSentAudioFrames()).toBe(5);
});

it('closes once no player is left in the game', () => {
  openConnection();

  emitGameState({
    standings: [buildStanding({ status: 'finished' }), buildStanding({ status: 'left' })],
  });

  expect(getGameSocket().readyState).toBe(FakeWebSocket.CLOSED);
});

it('leaves the game that replaces a finished race after it has expired', () => {
  const { onState } = openConnection();
  emitGameState({ phase: 'finished' });
  getGameSocket().emitClose();
  jest.advanceTimersByTime(RECONNECT_DELAY_MS);

  emitGameState({ phase: 'lobby' });

  expect(listSentGameMessages().at(-1)).toEqual({ type: 'leave' });
  expect(onState).toHaveBeenCalledTimes(1);
});
