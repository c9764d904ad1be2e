import { debounce, sumBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { REQUEST_TIMEOUT_MS, resolveApiUrl } from '@/api/client';
import type { ModuleRead, Pack } from '@/api/generated';
import { type ExtractedPack, listDownloads, requeueMissingPack } from '@/database/downloads';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { Files } from '@/services/files';
import { useDownloadProgressStore } from '@/stores/downloadProgress';
import { useSessionStore } from '@/stores/session';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** modules/backup-exclusion depends on this path. */
function getPacksDirectory(userId: string): string {
  return `${userId}/packs`;
}

async function listPackPaths(files: Files, userId: string): Promise<string[]> {
  const directory = getPacksDirectory(userId);
  return (await files.listDirectory(directory)).map((name) => `${directory}/${name}`);
}

/** The timeout restarts on each progress event, so a slow transfer fails only when it stalls. */
async function transferPack(
  files: Files,
  module: ModuleRead,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const restartTimeout = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  restartTimeout();
  useDownloadProgressStore.setState({ fraction: 0 });
  try {
    await files.downloadFile(resolveApiUrl(module.packUrl), path, {
      headers: { Authorization: `Bearer ${useSessionStore.getState().token}` },
      signal: controller.signal,
      onProgress({ bytesWritten, totalBytes }) {
        restartTimeout();
        const expectedBytes = totalBytes > 0 ? totalBytes : module.sizeBytes;
        useDownloadProgressStore.setState({ fraction: Math.min(1, bytesWritten / expectedBytes) });
      },
    });
  } finally {
    restartTimeout.cancel();
  }
}

async function extractPack(
  files: Files,
  pack: Pack,
  localPath: string,
  signal: AbortSignal,
): Promise<ExtractedPack> {
  const clips: ExtractedPack['clips'] = [];
  for (const [index, { mp3Base64, ...clip }] of pack.clips.entries()) {
    // A write after account deletion would create the account's directory again.
    if (signal.aborted) throw new Error(`extraction of moduleId=${pack.moduleId} was aborted`);
    const path = `${localPath}/${index}.mp3`;
    await files.writeBase64(path, mp3Base64);
    clips.push({ ...clip, path });
  }
  const { moduleId, packVersion: version, lessons } = pack;
  const audioBytes =
    sumBy(pack.clips, (clip) => clip.mp3Base64.length) * BYTES_PER_BASE64_CHARACTER;
  const sizeBytes = audioBytes + JSON.stringify(lessons).length;
  return { moduleId, version, localPath, sizeBytes, lessons, clips };
}

/** Downloads into a new directory, so the installed pack is never touched. A failure deletes it. */
export async function downloadPack(
  files: Files,
  userId: string,
  module: ModuleRead,
  signal: AbortSignal,
): Promise<ExtractedPack> {
  const directoryName = `${module.id}-v${module.packVersion}-${randomUUID()}`;
  const localPath = `${getPacksDirectory(userId)}/${directoryName}`;
  const stagingDirectory = `${localPath}/staging`;
  const packPath = `${stagingDirectory}/pack.json`;
  try {
    await transferPack(files, module, packPath, signal);
    const pack: Pack = JSON.parse(await files.readText(packPath));
    await files.deleteDirectory(stagingDirectory);
    return await extractPack(files, pack, localPath, signal);
  } catch (error) {
    await files.deleteDirectory(localPath);
    throw error;
  }
}

/** Queues each installed pack again whose directory no longer exists. */
export async function requeueMissingPacks(files: Files, database: LocalDatabase): Promise<void> {
  const existingPaths = await listPackPaths(files, database.userId);
  for (const { module, localPath } of await database.read(listDownloads)) {
    if (localPath !== null && !existingPaths.includes(localPath))
      await database.write((connection) => requeueMissingPack(connection, module.id));
  }
}

/** Deletes replaced, removed and partial packs. Must not run during a download. */
export async function deleteUnusedPacks(files: Files, database: LocalDatabase): Promise<void> {
  const usedPaths = (await database.read(listDownloads)).map(({ localPath }) => localPath);
  for (const path of await listPackPaths(files, database.userId)) {
    if (!usedPaths.includes(path)) await files.deleteDirectory(path);
  }
}
