import { onlineManager } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { i18n } from '@/i18n';
import { showErrorToast } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';

import { acquireAudioFocus } from './audioFocus';
import { useAudioInterruptions } from './useAudioInterruptions';
import { type AudioSource, useClipLoader } from './useClipLoader';

export interface PlaybackOptions {
  rate?: number;
  /** Continues a sequence at `seconds` of the source at `index`. */
  startAt?: PlaybackPosition;
  /** For audio that the learner did not ask for: a failure then shows no message. */
  isAutomatic?: boolean;
  onPosition?: (seconds: number, index: number) => void;
}

export interface PlaybackPosition {
  index: number;
  seconds: number;
}

export interface Playback {
  status: 'idle' | 'loading' | 'playing';
  /** The index of the source that is playing. */
  activeIndex: number | null;
  /** Resolves to true when every source played to its end. A failure is shown as a toast. */
  playAudio: (sources: AudioSource | AudioSource[], options?: PlaybackOptions) => Promise<boolean>;
  stopAudio: () => void;
}

function showPlaybackError(error: unknown): void {
  if (onlineManager.isOnline()) showErrorToast(error);
  else showToast(i18n.t('speech.offlineAudio'), 'danger');
}

export function usePlayback(): Playback {
  const { audioPlayer } = useServices();
  const loadClip = useClipLoader();
  const controllerRef = useRef<AbortController>(null);
  const [status, setStatus] = useState<Playback['status']>('idle');
  const [activeIndex, setActiveIndex] = useState<number | null>(null);

  const stopAudio = useCallback(() => controllerRef.current?.abort(), []);

  const playSequence = useCallback(
    async (sources: AudioSource[], options: PlaybackOptions, signal: AbortSignal) => {
      const { rate = 1, startAt, onPosition } = options;
      for (const [index, source] of [...sources.entries()].slice(startAt?.index)) {
        const clip = await loadClip(source);
        if (signal.aborted) return;
        setStatus('playing');
        setActiveIndex(index);
        await audioPlayer.playSound(clip.uri, {
          rate: rate * clip.rate,
          startSeconds: index === startAt?.index ? startAt.seconds : (clip.startSeconds ?? 0),
          endSeconds: clip.endSeconds ?? Infinity,
          onPosition: (seconds) => onPosition?.(seconds, index),
          onInterruption: stopAudio,
          signal,
        });
      }
    },
    [audioPlayer, loadClip, stopAudio],
  );

  const playAudio = useCallback<Playback['playAudio']>(
    async (sources, options = {}) => {
      const controller = acquireAudioFocus('playback');
      const { signal } = controller;
      if (signal.aborted) return false;
      controllerRef.current = controller;
      signal.addEventListener('abort', () => {
        setStatus('idle');
        setActiveIndex(null);
      });

      setStatus('loading');
      try {
        await playSequence([sources].flat(), options, signal);
        return !signal.aborted;
      } catch (error) {
        if (!signal.aborted && !options.isAutomatic) showPlaybackError(error);
        return false;
      } finally {
        controller.abort();
      }
    },
    [playSequence],
  );

  useAudioInterruptions(stopAudio, stopAudio);

  return { status, activeIndex, playAudio, stopAudio };
}
