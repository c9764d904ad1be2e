import type { ExamAudio, ExamStageRead } from '@/api/generated';

import { findRecordingQuestion } from './examQuestions';

/** Audio that is this late still plays from its start, so that latency cuts off no words. */
const AUDIO_START_TOLERANCE_SECONDS = 3;
/** Audio that was delayed by buffering may continue this long after its scheduled end. */
const MAX_AUDIO_LAG_SECONDS = 10;

export interface RunningStage extends ExamStageRead {
  /** When the stage started, on the device's clock. */
  startTimeMs: number;
  durationSeconds: number;
}

export interface StagePhase {
  name: 'audio' | 'preparation' | 'answer' | 'expired';
  /** The countdown to show. During the audio it stands at the time limit of the answer. */
  remainingSeconds: number;
}

interface ScheduledAudio extends ExamAudio {
  partIndex: number;
  /** Negative before the audio starts. */
  positionSeconds: number;
}

/** Returns null before the start. `serverTime` was received at the device's `receivedAtMs`. */
export function getRunningStage(
  stage: ExamStageRead,
  serverTime: string,
  receivedAtMs: number,
): RunningStage | null {
  if (!stage.startedAt || !stage.deadline) return null;
  const startedAtMs = Date.parse(stage.startedAt);
  return {
    ...stage,
    startTimeMs: receivedAtMs - (Date.parse(serverTime) - startedAtMs),
    durationSeconds: (Date.parse(stage.deadline) - startedAtMs) / 1000,
  };
}

export function getElapsedSeconds(stage: RunningStage, now: Date): number {
  return Math.max(0, (now.getTime() - stage.startTimeMs) / 1000);
}

export function getStagePhase(stage: RunningStage, elapsedSeconds: number): StagePhase {
  const remainingSeconds = Math.ceil(stage.durationSeconds - elapsedSeconds);
  const secondsUntilAnswer = remainingSeconds - stage.answerSeconds;
  if (remainingSeconds <= 0) return { name: 'expired', remainingSeconds: 0 };
  if (!stage.hasQuestionTimer || secondsUntilAnswer <= 0)
    return { name: 'answer', remainingSeconds };

  const preparationSeconds = findRecordingQuestion(stage.parts)?.preparationSeconds ?? 0;
  return secondsUntilAnswer <= preparationSeconds
    ? { name: 'preparation', remainingSeconds: secondsUntilAnswer }
    : { name: 'audio', remainingSeconds: stage.answerSeconds };
}

function listScheduledAudio(stage: ExamStageRead, elapsedSeconds: number): ScheduledAudio[] {
  return stage.parts.flatMap(({ audio }, partIndex) =>
    audio ? { ...audio, partIndex, positionSeconds: elapsedSeconds - audio.offsetSeconds } : [],
  );
}

/** Returns the audio that is playing on the server's clock, or else the next one. */
export function findPendingAudio(
  stage: ExamStageRead,
  elapsedSeconds: number,
): ScheduledAudio | undefined {
  return listScheduledAudio(stage, elapsedSeconds).find(
    (audio) => audio.positionSeconds < audio.durationSeconds,
  );
}

export function getAudioStartSeconds({ positionSeconds }: ScheduledAudio): number {
  return positionSeconds <= AUDIO_START_TOLERANCE_SECONDS ? 0 : positionSeconds;
}

export function isPlaybackAllowed(stage: ExamStageRead, elapsedSeconds: number): boolean {
  return listScheduledAudio(stage, elapsedSeconds).some(
    ({ positionSeconds, durationSeconds }) =>
      positionSeconds >= 0 && positionSeconds < durationSeconds + MAX_AUDIO_LAG_SECONDS,
  );
}

/** False in the first second of a timed answer, so that a double tap skips no question. */
export function canFinishQuestion(stage: RunningStage, elapsedSeconds: number): boolean {
  return stage.durationSeconds - elapsedSeconds <= stage.answerSeconds - 1;
}
