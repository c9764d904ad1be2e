import { useCallback } from 'react';

import { resolveApiUrl } from '@/api/client';
import { createSpeechClip, type SpeechClipCreate, type SpeechClipRead } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { findDownloadedClip } from '@/database/downloadedContent';
import { stripEmphasis } from '@/domain/emphasis';
import { useServices } from '@/services/context';

import { useActiveEnrollment } from '../useAccount';
import { useDatabase } from '../useDatabase';

export const SLOW_PLAYBACK_RATE = 0.75;
// Shorter than the lifetime of a clip's signed URL.
const CLIP_STALE_TIME_MS = 10 * 60_000;

type TextSource = Partial<SpeechClipCreate> & { text: string };
type UrlSource = Partial<SpeechClipRead> & {
  audioUrl: string;
  startSeconds?: number;
  endSeconds?: number;
};

/** A text to speak, by default in the active course's language, or audio that the API holds. */
export type AudioSource = TextSource | UrlSource;

export type Clip = Omit<UrlSource, 'audioUrl'> & { uri: string; rate: number };

function resolveClip(source: UrlSource): Clip {
  return { ...source, uri: resolveApiUrl(source.audioUrl), rate: 1 };
}

function fetchClip(body: SpeechClipCreate): Promise<SpeechClipRead> {
  return queryClient.fetchQuery({
    queryKey: ['speechClip', body],
    queryFn: async () => (await createSpeechClip({ body })).data,
    staleTime: CLIP_STALE_TIME_MS,
  });
}

/** Returns a function that finds a source's audio, in the downloaded packs before the API. */
export function useClipLoader(): (source: AudioSource) => Promise<Clip> {
  const { files } = useServices();
  const database = useDatabase();
  const courseLanguage = useActiveEnrollment().targetLang;

  return useCallback(
    async (source) => {
      if ('audioUrl' in source) return resolveClip(source);

      const { targetLang = courseLanguage, voice = 'female', speed = 'normal' } = source;
      const text = stripEmphasis(source.text);
      const downloadedClip = await database.read((connection) =>
        findDownloadedClip(connection, targetLang, voice, text),
      );
      if (!downloadedClip) return resolveClip(await fetchClip({ text, targetLang, voice, speed }));

      // Packs hold each clip at normal speed only.
      const rate = speed === 'slow' ? SLOW_PLAYBACK_RATE : 1;
      return { ...downloadedClip, uri: await files.getUri(downloadedClip.path), rate };
    },
    [courseLanguage, database, files],
  );
}
