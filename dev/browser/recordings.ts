import { encodeWav } from '@/domain/audio';
import type { Recordings } from '@/services/recordings';

export const browserRecordings: Recordings = {
  uploadAsWav: (samples, sendRequest) =>
    sendRequest(new Blob([encodeWav(samples)], { type: 'audio/wav' })),
};
