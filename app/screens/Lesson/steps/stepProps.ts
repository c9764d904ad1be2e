import type { LessonRead } from '@/api/generated';
import type { StepControls } from '@/components/StepPage';

export interface StepProps<Payload> {
  lesson: LessonRead;
  payload: Payload;
  controls: StepControls;
}
