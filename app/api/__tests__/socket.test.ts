import { FakeWebSocket } from '@testing/FakeWebSocket';

import { openSocket } from '../socket';

it('closes a socket that Android opens after it was closed', () => {
  openSocket('/path', { onMessage: jest.fn(), onClose: jest.fn() }).close();
  const socket = FakeWebSocket.getLatest('/path');

  socket.emitOpen();

  expect(socket).toMatchObject({ readyState: FakeWebSocket.CLOSED, sentFrames: [] });
});
