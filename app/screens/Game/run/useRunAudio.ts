import { useEffect, useState } from 'react';

import { usePlayback } from '@/hooks/speech/usePlayback';
import { type Recorder, useRecorder } from '@/hooks/speech/useRecorder';
import { useIsAppActive } from '@/hooks/useIsAppActive';

import type { Run } from './useGameRun';

export interface RunAudio {
  recorder: Recorder;
  /** The recorder can be idle nonetheless: it failed, or one prompt reached the audio limit. */
  shouldRecord: boolean;
  isPlayingPrompt: boolean;
  playPrompt: () => void;
}

/** Keeps the microphone open, except while a prompt is played: iOS cannot do both at once. */
export function useRunAudio(run: Run, promptIndex: number, isPaused: boolean): RunAudio {
  const { state, connection, interruption } = run;
  const isAppActive = useIsAppActive();
  const { playAudio, stopAudio } = usePlayback();
  const recorder = useRecorder({
    maxDurationSeconds: Infinity,
    onChunk: (samples) => connection.sendSamples(samples),
  });
  const { startRecording, cancelRecording } = recorder;
  const [playback, setPlayback] = useState({ promptIndex: -1, isPending: false });

  const text = [...state.walls, ...state.questions][promptIndex]?.text ?? '';
  const isQuestion = promptIndex >= state.walls.length;
  const isActive = isAppActive && !isPaused && promptIndex === state.promptIndex;
  // The guardian asks each question aloud once, unprompted.
  const isPlaybackPending = playback.promptIndex === promptIndex ? playback.isPending : isQuestion;
  const isPlayingPrompt = isActive && isPlaybackPending;
  const shouldRecord = isActive && !isPlaybackPending;

  useEffect(() => {
    if (!shouldRecord) return;
    startRecording();
    return cancelRecording;
  }, [cancelRecording, shouldRecord, startRecording]);

  useEffect(() => {
    if (!isPlayingPrompt) return;
    let isCanceled = false;
    void playAudio({ text, targetLang: 'en', voice: isQuestion ? 'male' : 'female' }).then(() => {
      if (!isCanceled) setPlayback({ promptIndex, isPending: false });
    });
    return () => {
      isCanceled = true;
      stopAudio();
    };
  }, [isPlayingPrompt, isQuestion, playAudio, promptIndex, stopAudio, text]);

  useEffect(() => {
    if (interruption?.code === 'audio_too_long') cancelRecording();
  }, [cancelRecording, interruption]);

  return {
    recorder,
    shouldRecord,
    isPlayingPrompt,
    playPrompt: () => setPlayback({ promptIndex, isPending: true }),
  };
}
