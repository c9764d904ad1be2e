import { getErrorCode } from '@/api/errors';

export const RETRY_DELAY_MS = 3000;

/** True when the deadline, or another device, has closed the stage. */
export function isStageClosedError(error: unknown): boolean {
  return getErrorCode(error) === 'exam_stage_not_open';
}
