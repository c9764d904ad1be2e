import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import type { ApiError } from '@/api/errors';
import { GameConnection } from '@/api/GameConnection';
import type { GameStateMessage } from '@/api/generated';
import { recordActivity } from '@/database/activities';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalMutation } from '@/hooks/useDatabase';
import type { RootStackParamList } from '@/navigators/types';
import { useServices } from '@/services/context';

const CLOCK_INTERVAL_MS = 200;

export type RunParams = RootStackParamList['GameRun'];

interface Snapshot {
  state: GameStateMessage;
  receivedAtMs: number;
}

export interface Run extends RunParams, Snapshot {
  connection: GameConnection;
  /** Set from the loss of the connection until the run is rejoined. */
  interruption: ApiError | null;
}

interface GameRunStatus {
  /** Null until the server's first state. */
  run: Run | null;
  failure: ApiError | null;
  reconnect: () => void;
}

/** Joins a game on mount and leaves it on unmount. A finished run is recorded as an activity. */
export function useGameRun(params: RunParams): GameRunStatus {
  const { keepAwake } = useServices();
  const [runId] = useState(() => randomUUID());
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const [interruption, setInterruption] = useState<ApiError | null>(null);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const [connection] = useState(
    () =>
      new GameConnection(
        { type: 'join', runId, ...params },
        {
          onState(state) {
            setSnapshot({ state, receivedAtMs: Date.now() });
            setInterruption(null);
          },
          onInterruption: setInterruption,
          onFailure: setFailure,
        },
      ),
  );
  const { mutate: recordRun } = useLocalMutation((database) =>
    recordActivity(database, {
      id: runId,
      type: 'gameLevel',
      targetLang: 'en',
      subjectId: String(params.level),
    }),
  );
  const isFinished = snapshot?.state.phase === 'finished';

  useEffect(() => {
    connection.connect();
    return () => connection.leaveGame();
  }, [connection]);

  useEffect(() => {
    if (isFinished) recordRun();
  }, [isFinished, recordRun]);

  // A player who only speaks never touches the screen.
  useEffect(
    () => (isFinished ? undefined : keepAwake.acquireLock(runId)),
    [isFinished, keepAwake, runId],
  );

  return {
    run: snapshot && { ...params, ...snapshot, connection, interruption },
    failure,
    reconnect() {
      setFailure(null);
      connection.connect();
    },
  };
}

/** Continues the clocks of the server's last state until its next one arrives. */
export function useRunClock({ state, receivedAtMs, interruption }: Run): {
  durationMs: number;
  phaseRemainingSeconds: number;
} {
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS).getTime();
  const isStopped = state.isPaused || (interruption !== null && state.raceId === null);
  const elapsedMs = isStopped ? 0 : Math.max(0, nowMs - receivedAtMs);
  const isTimed = ['running', 'blocked', 'guardian'].includes(state.phase);
  const remainingMs = (state.phaseRemainingMs ?? 0) - elapsedMs;
  return {
    durationMs: state.durationMs + (isTimed ? elapsedMs : 0),
    phaseRemainingSeconds: Math.max(1, Math.ceil(remainingMs / 1000)),
  };
}
