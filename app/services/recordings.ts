import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { encodeWav, type Samples } from '@/domain/audio';

export interface Recordings {
  /** Calls `sendRequest` with a form part for `serializeMultipart`, valid until it settles. */
  uploadAsWav<Result>(
    samples: Samples,
    sendRequest: (audio: Blob) => Promise<Result>,
  ): Promise<Result>;
}

export const nativeRecordings: Recordings = {
  async uploadAsWav(samples, sendRequest) {
    const file = new File(Paths.cache, `${randomUUID()}.wav`);
    file.write(encodeWav(samples));
    // React Native cannot create a Blob from bytes. Its FormData takes a file reference instead.
    const filePart: unknown = { uri: file.uri, name: 'recording.wav', type: 'audio/wav' };
    try {
      return await sendRequest(filePart as Blob);
    } finally {
      file.delete();
    }
  },
};
