import { usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

import { canPause } from '@/domain/game';
import { useAudioInterruptions } from '@/hooks/speech/useAudioInterruptions';

import type { Run } from './useGameRun';

interface PauseControls {
  isPaused: boolean;
  pauseRun: () => void;
  resumeRun: () => void;
}

/** A solo run also pauses when the app is left, and at the first attempt to leave the screen. */
export function usePause({ state, connection }: Run): PauseControls {
  const [isPaused, setIsPaused] = useState(false);
  const isPausable = canPause(state);
  const pauseRun = useCallback(() => setIsPaused(isPausable), [isPausable]);

  useEffect(() => connection.setPaused(isPaused), [connection, isPaused]);
  useAudioInterruptions(noop, pauseRun);
  usePreventRemove(isPausable && !isPaused, pauseRun);

  return { isPaused, pauseRun, resumeRun: () => setIsPaused(false) };
}
