import AxiosMockAdapter from 'axios-mock-adapter';

import type { ErrorResponse } from '@/api/generated';
import { client } from '@/api/generated/client.gen';

export const API_URL = 'http://api.test';

/** Answers the generated client's requests. A request without a handler gets a 404. */
export const apiMock = new AxiosMockAdapter(client.instance);

// The generated client sends absolute URLs, and handlers are registered by path.
client.instance.interceptors.request.use((config) => ({
  ...config,
  url: config.url?.replace(API_URL, ''),
}));

export function buildErrorResponse(code: ErrorResponse['code']): ErrorResponse {
  return { code, detail: 'returned by apiMock' };
}

/** Returns the parsed JSON bodies that were sent to `path`, oldest first. */
export function getRequestBodies(path: string): unknown[] {
  return apiMock.history
    .filter((request) => request.url === path && request.data)
    .map((request) => JSON.parse(request.data));
}
