import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { resolveApiUrl } from '@/api/client';
import {
  createSpeechClip,
  type SpeechClipCreate,
  type SpeechClipRead,
  type TargetLanguage,
} from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { type DownloadedClip, findDownloadedClip } from '@/database/downloadedContent';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { stripEmphasis } from '@/domain/emphasis';
import { useServices } from '@/services/context';
import type { Files } from '@/services/files';

import { useActiveEnrollment } from '../useAccount';
import { useDatabase } from '../useDatabase';
import { useIsOnline } from '../useIsOnline';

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

function createClipRequest(
  source: TextSource,
  courseLanguage: TargetLanguage,
): Required<SpeechClipCreate> {
  const { text, targetLang = courseLanguage, voice = 'female', speed = 'normal' } = source;
  return { text: stripEmphasis(text), targetLang, voice, speed };
}

function fetchClip(body: SpeechClipCreate): Promise<SpeechClipRead> {
  return queryClient.fetchQuery({
    queryKey: ['speechClip', body],
    queryFn: async () => (await createSpeechClip({ body })).data,
    staleTime: CLIP_STALE_TIME_MS,
  });
}

/** A clip whose file is missing counts as not downloaded. */
async function findPlayableClip(
  database: LocalDatabase,
  files: Files,
  { targetLang, voice, text }: Required<SpeechClipCreate>,
): Promise<DownloadedClip | null> {
  const clip = await database.read((connection) =>
    findDownloadedClip(connection, targetLang, voice, text),
  );
  return clip && (await files.hasFile(clip.path)) ? clip : null;
}

/** Returns a function that finds a source's audio, in the downloaded packs before the API. */
export function useClipLoader(): (source: AudioSource) => Promise<Clip> {
  const { files } = useServices();
  const database = useDatabase();
  const courseLanguage = useActiveEnrollment().targetLang;

  return useCallback(
    async (source) => {
      if ('audioUrl' in source) return resolveClip(source);

      const request = createClipRequest(source, courseLanguage);
      const downloadedClip = await findPlayableClip(database, files, request);
      if (!downloadedClip) return resolveClip(await fetchClip(request));

      // Packs hold each clip at normal speed only.
      const rate = request.speed === 'slow' ? SLOW_PLAYBACK_RATE : 1;
      return { ...downloadedClip, uri: await files.getUri(downloadedClip.path), rate };
    },
    [courseLanguage, database, files],
  );
}

/** Returns false while the device is offline and no downloaded pack holds `source`. */
export function useIsClipAvailable(source: AudioSource): boolean {
  const { files } = useServices();
  const database = useDatabase();
  const isOnline = useIsOnline();
  const courseLanguage = useActiveEnrollment().targetLang;
  const { data: isDownloaded = true } = useQuery({
    queryKey: ['isClipDownloaded', courseLanguage, source],
    async queryFn() {
      if ('audioUrl' in source) return false;
      const request = createClipRequest(source, courseLanguage);
      return (await findPlayableClip(database, files, request)) !== null;
    },
    enabled: !isOnline,
    gcTime: 0,
  });
  return isOnline || isDownloaded;
}
