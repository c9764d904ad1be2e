import { SAMPLE_RATE } from '@/domain/audio';
import { waitForAbort } from '@/services/abortSignal';
import type { Microphone } from '@/services/microphone';

// Like a phone, the processor delivers 100 ms at a time.
const PROCESSOR_SOURCE = `
  registerProcessor('chunks', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      for (const value of channel) this.samples.push(Math.max(-1, Math.min(1, value)) * 32767);
      if (this.samples.length >= sampleRate / 10) {
        this.port.postMessage(Int16Array.from(this.samples.splice(0, sampleRate / 10)));
      }
      return true;
    }
  });`;

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
}

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const browserMicrophone: Microphone = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      closeStream(await openStream());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  async captureAudio(onChunk, signal) {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    try {
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
      );
      const processor = new AudioWorkletNode(context, 'chunks', { numberOfOutputs: 0 });
      processor.port.onmessage = ({ data }) => {
        if (!signal.aborted) onChunk(data);
      };
      const stream = await openStream();
      const source = context.createMediaStreamSource(stream);
      source.connect(processor);
      await waitForAbort(signal);
      source.disconnect();
      closeStream(stream);
    } finally {
      await context.close();
    }
  },
};
