import { joinSamples, type Samples } from '@/domain/audio';

const MAX_UNACKNOWLEDGED_FRAME_COUNT = 4;

/** Back-pressure: while the server is behind, chunks are queued and later sent as one frame. */
export class AudioFrameQueue {
  private queuedChunks: Samples[] = [];
  private unacknowledgedFrameCount = 0;

  constructor(private readonly sendFrame: (frame: ArrayBuffer) => void) {}

  enqueueSamples(samples: Samples): void {
    this.queuedChunks.push(samples);
    if (this.unacknowledgedFrameCount < MAX_UNACKNOWLEDGED_FRAME_COUNT) this.flushChunks();
  }

  acknowledgeFrame(): void {
    this.unacknowledgedFrameCount -= 1;
    this.flushChunks();
  }

  flushChunks(): void {
    if (this.queuedChunks.length === 0) return;
    this.sendFrame(joinSamples(this.queuedChunks.splice(0)).buffer);
    this.unacknowledgedFrameCount += 1;
  }
}
