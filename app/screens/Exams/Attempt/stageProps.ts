import type { ReactNode } from 'react';

import type { ExamAttemptRead } from '@/api/generated';
import type { RunningStage } from '@/domain/examTiming';

import type { AnswerQueue } from './AnswerQueue';
import type { StageDraft } from './drafts';
import type { StageSubmission } from './useStageSubmission';

export interface StageProps {
  attempt: ExamAttemptRead;
  stage: RunningStage;
  /** What the device held when the stage was opened. */
  draft: StageDraft;
}

export interface WrittenPageProps {
  header: ReactNode;
  stage: RunningStage;
  queue: AnswerQueue;
  submission: StageSubmission;
}
