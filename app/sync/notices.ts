import type { ChangeNotice } from '@/api/generated';
import { type ApiSocket, openSocket } from '@/api/socket';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Calls `onNotice` when the account changes on the server. Returns the function that stops. */
export function subscribeToNotices(onNotice: (notice: ChangeNotice) => void): () => void {
  let socket: ApiSocket<never>;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connectSocket(): void {
    socket = openSocket<ChangeNotice>('/sync/notices', {
      onMessage(notice) {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        onNotice(notice);
      },
      onClose() {
        reconnectTimeout = setTimeout(connectSocket, reconnectDelayMs);
        reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
      },
    });
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.close();
  };
}
