/** The global WebSocket under Jest. A test plays the server through the `emit` methods. */
export class FakeWebSocket {
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  static instances: FakeWebSocket[] = [];

  readonly sentFrames: (string | ArrayBuffer)[] = [];
  readyState = 0;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number; reason: string }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(path: string): FakeWebSocket {
    const socket = FakeWebSocket.instances.findLast(({ url }) => url.endsWith(path));
    if (!socket) throw new Error(`no socket was opened at path=${path}`);
    return socket;
  }

  send(frame: string | ArrayBuffer): void {
    this.sentFrames.push(frame);
  }

  close(): void {
    this.readyState = FakeWebSocket.CLOSED;
  }

  emitOpen(): void {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  emitMessage(message: unknown): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006, reason = ''): void {
    this.close();
    this.onclose?.({ code, reason });
  }
}
