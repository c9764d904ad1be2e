import { AxiosError, isAxiosError } from 'axios';

import type { ErrorResponse } from './generated';

export type ErrorCode = ErrorResponse['code'] | 'offline' | 'timeout' | 'unknown';

const DEFAULT_RETRY_DELAY_SECONDS = 15;
const TRANSIENT_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'service_unavailable',
  'speech_busy',
  'rate_limit_exceeded',
];

/** A failure that did not come through axios, such as a closed socket or a failed download. */
export class ApiError extends Error {
  constructor(readonly code: ErrorCode) {
    super(`request failed with code=${code}`);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) return error.code;
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return 'unknown';
  if (error.response) return error.response.data?.code ?? 'service_unavailable';
  return error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT
    ? 'timeout'
    : 'offline';
}

/** Returns the delay that the response's Retry-After header requests, or else a default. */
export function getRetryDelayMs(error: unknown): number {
  const header = isAxiosError(error) ? error.response?.headers['retry-after'] : undefined;
  return 1000 * (Number(header) || DEFAULT_RETRY_DELAY_SECONDS);
}

/** True when sending the same request again can succeed. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}
