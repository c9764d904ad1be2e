import { useEffect, useEffectEvent, useRef } from 'react';

import {
  findPendingAudio,
  getAudioStartSeconds,
  isPlaybackAllowed,
  type RunningStage,
} from '@/domain/examTiming';
import { usePlayback } from '@/hooks/speech/usePlayback';
import { useIsAppActive } from '@/hooks/useIsAppActive';

/**
 * Plays each recording of `stage` once, at its scheduled time, and returns whether one is playing.
 * After a restart or a failure, it joins the recording at the position of the server's clock.
 */
export function useScheduledAudio(stage: RunningStage, elapsedSeconds: number): boolean {
  const { status, playAudio, stopAudio } = usePlayback();
  const isAppActive = useIsAppActive();
  const finishedPartIndexRef = useRef<number>(null);

  const synchronizePlayback = useEffectEvent(async () => {
    if (!isPlaybackAllowed(stage, elapsedSeconds)) return stopAudio();
    const audio = findPendingAudio(stage, elapsedSeconds);
    if (!audio?.url || audio.positionSeconds < 0) return;
    if (!isAppActive || status !== 'idle' || finishedPartIndexRef.current === audio.partIndex)
      return;

    const source = { audioUrl: audio.url, startSeconds: getAudioStartSeconds(audio) };
    if (await playAudio(source, { isAutomatic: true }))
      finishedPartIndexRef.current = audio.partIndex;
  });

  const wholeSeconds = Math.floor(elapsedSeconds);
  useEffect(() => void synchronizePlayback(), [wholeSeconds]);

  return status !== 'idle';
}
