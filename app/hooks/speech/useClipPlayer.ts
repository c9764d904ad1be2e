import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { getTotalSeconds } from '@/domain/waveform';

import { useAutoPlay } from './useAutoPlay';
import { type AudioSource, type Clip, SLOW_PLAYBACK_RATE, useClipLoader } from './useClipLoader';
import {
  type Playback,
  type PlaybackOptions,
  type PlaybackPosition,
  usePlayback,
} from './usePlayback';

export interface ClipPlayerOptions {
  /** Several sources are the lines of a dialogue. */
  source: AudioSource | AudioSource[];
  autoPlay?: boolean;
  onLineChange?: (index: number | null) => void;
  onEnd?: () => void;
}

interface ClipPlayerState {
  status: Playback['status'];
  clips: Clip[];
  /** From 0 to 1. */
  progress: number;
  isSlow: boolean;
  togglePlayback: () => void;
  toggleSpeed: () => void;
}

/** Playback that can pause, resume and change speed. */
export function useClipPlayer(options: ClipPlayerOptions): ClipPlayerState {
  const { source, autoPlay = false, onLineChange, onEnd } = options;
  const loadClip = useClipLoader();
  const { status, activeIndex, playAudio, stopAudio } = usePlayback();
  const [position, setPosition] = useState<PlaybackPosition>();
  const [rate, setRate] = useState(1);

  const { data: clips = [] } = useQuery({
    queryKey: ['clips', source],
    async queryFn() {
      // One request at a time, so that a long dialogue does not fill the server's synthesis queue.
      const loadedClips: Clip[] = [];
      for (const line of [source].flat()) loadedClips.push(await loadClip(line));
      return loadedClips;
    },
    gcTime: 0,
  });

  async function resumePlayback(overrides: PlaybackOptions = {}): Promise<void> {
    const hasEnded = await playAudio(source, {
      rate,
      startAt: position,
      onPosition: (seconds, index) => setPosition({ index, seconds }),
      ...overrides,
    });
    if (!hasEnded) return;
    setPosition(undefined);
    onEnd?.();
  }

  useAutoPlay(autoPlay, () => resumePlayback({ isAutomatic: true }));
  const reportLine = useEffectEvent((index: number | null) => onLineChange?.(index));
  useEffect(() => void reportLine(activeIndex), [activeIndex]);

  const totalSeconds = getTotalSeconds(clips);
  const playedSeconds = position
    ? getTotalSeconds(clips.slice(0, position.index)) + position.seconds
    : 0;

  return {
    status,
    clips,
    progress: totalSeconds > 0 ? playedSeconds / totalSeconds : 0,
    isSlow: rate < 1,
    togglePlayback: () => (status === 'idle' ? void resumePlayback() : stopAudio()),
    toggleSpeed() {
      const nextRate = rate < 1 ? 1 : SLOW_PLAYBACK_RATE;
      setRate(nextRate);
      if (status !== 'idle') void resumePlayback({ rate: nextRate });
    },
  };
}
