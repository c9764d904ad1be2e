import { useSessionStore } from '@/stores/session';

import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 30_000;

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl.replace(/\/$/, ''),
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().token ?? undefined,
  });
}

/** Completes a `path` from a response, such as a signed media URL. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}
