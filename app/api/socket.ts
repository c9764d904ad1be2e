import { useSessionStore } from '@/stores/session';

import { resolveApiUrl } from './client';
import { ApiError, type ErrorCode } from './errors';
import type { AuthenticateMessage } from './generated';

// From this close code on, the reason is an error code of the API.
const MIN_API_CLOSE_CODE = 4000;

interface SocketListeners<ServerMessage> {
  onMessage: (message: ServerMessage) => void;
  /** Called when the server or the network ends the connection, and not after `close`. */
  onClose: (error: ApiError) => void;
}

export interface ApiSocket<ClientMessage> {
  /** Sends a JSON message or a binary frame. Both are queued until the socket is open. */
  send(message: ClientMessage | ArrayBuffer): void;
  close(): void;
}

/** Opens an authenticated WebSocket at `path` of the API. */
export function openSocket<ServerMessage, ClientMessage = never>(
  path: string,
  { onMessage, onClose }: SocketListeners<ServerMessage>,
): ApiSocket<ClientMessage> {
  const socket = new WebSocket(resolveApiUrl(path).replace(/^http/, 'ws'));
  const authentication: AuthenticateMessage = {
    type: 'authenticate',
    token: useSessionStore.getState().token ?? '',
  };
  const queuedFrames: (string | ArrayBuffer)[] = [JSON.stringify(authentication)];

  function flushFrames(): void {
    if (socket.readyState !== WebSocket.OPEN) return;
    for (const frame of queuedFrames.splice(0)) socket.send(frame);
  }

  socket.onopen = flushFrames;
  socket.onmessage = (event) => onMessage(JSON.parse(event.data));
  socket.onclose = ({ code, reason }) =>
    onClose(new ApiError(code >= MIN_API_CLOSE_CODE ? (reason as ErrorCode) : 'offline'));

  return {
    send(message) {
      queuedFrames.push(message instanceof ArrayBuffer ? message : JSON.stringify(message));
      flushFrames();
    },
    close() {
      // Android ignores the closing of a socket that is still connecting, and opens it later.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
