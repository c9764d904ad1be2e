import type { Samples } from '@/domain/audio';

import { AudioFrameQueue } from './AudioFrameQueue';
import { ApiError, isTransientError } from './errors';
import type {
  GameClientMessage,
  GameServerMessage,
  GameStateMessage,
  JoinGameMessage,
} from './generated';
import { type ApiSocket, openSocket } from './socket';

export const RECONNECT_DELAY_MS = 1_500;
// The server sends a state every three seconds. A lost network often closes no socket.
export const IDLE_TIMEOUT_MS = 8_000;

interface GameListeners {
  onState: (state: GameStateMessage) => void;
  /** The connection is lost and will be opened again. */
  onInterruption: (error: ApiError) => void;
  /** The connection stays closed until `connect` is called. */
  onFailure: (error: ApiError) => void;
}

/** The socket of one run. It rejoins the run by itself, on whichever API process answers. */
export class GameConnection {
  private socket: ApiSocket<JoinGameMessage | GameClientMessage> | null = null;
  private audioQueue: AudioFrameQueue | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private hasJoined = false;
  private hasFinished = false;
  private isPaused = false;

  constructor(
    private readonly joinMessage: JoinGameMessage,
    private readonly listeners: GameListeners,
  ) {}

  connect(): void {
    this.disconnect();
    const socket = openSocket<GameServerMessage, JoinGameMessage | GameClientMessage>(
      '/game/play',
      {
        onMessage: (message) => this.handleMessage(message),
        onClose: (error) => this.handleClose(error),
      },
    );
    this.socket = socket;
    socket.send(this.joinMessage);
    if (this.hasJoined) this.setPaused(this.isPaused);
    this.restartIdleTimeout();
  }

  /** Audio is dropped while there is no connection, because it may be meant for another prompt. */
  sendSamples(samples: Samples): void {
    this.audioQueue?.enqueueSamples(samples);
  }

  skipPrompt(promptIndex: number): void {
    this.socket?.send({ type: 'skip', promptIndex });
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.socket?.send({ type: 'setPaused', isPaused });
  }

  leaveGame(): void {
    this.socket?.send({ type: 'leave' });
    this.disconnect();
  }

  private disconnect(): void {
    clearTimeout(this.timeout);
    this.socket?.close();
    this.socket = null;
    this.audioQueue = null;
  }

  private restartIdleTimeout(): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.handleClose(new ApiError('timeout')), IDLE_TIMEOUT_MS);
  }

  private handleMessage(message: GameServerMessage): void {
    this.restartIdleTimeout();
    if (message.type === 'audioAcknowledged') {
      this.audioQueue?.acknowledgeFrame();
      return;
    }
    if (this.hasFinished && message.phase !== 'finished') {
      // The game expired while the app was suspended, so rejoining it has started another one.
      this.leaveGame();
      return;
    }
    this.hasJoined = true;
    this.hasFinished = message.phase === 'finished';
    this.audioQueue ??= new AudioFrameQueue((frame) => this.socket?.send(frame));
    this.listeners.onState(message);
    const isOver = message.standings.every(({ status }) => ['finished', 'left'].includes(status));
    if (isOver) this.disconnect();
  }

  private handleClose(error: ApiError): void {
    this.disconnect();
    const canRejoin = isTransientError(error) || error.code === 'audio_too_long';
    if (this.hasJoined && canRejoin) {
      this.timeout = setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
      this.listeners.onInterruption(error);
    } else {
      this.listeners.onFailure(error);
    }
  }
}
