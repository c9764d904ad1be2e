import { type ErrorCode, getErrorCode } from '@/api/errors';

export const RETRY_DELAY_MS = 3000;

const TRANSIENT_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'service_unavailable',
  'speech_busy',
  'rate_limit_exceeded',
];

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}

/** True when the deadline, or another device, has closed the stage. */
export function isStageClosedError(error: unknown): boolean {
  return getErrorCode(error) === 'exam_stage_not_open';
}
