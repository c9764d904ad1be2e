import type { ModuleRead, Pack } from '@/api/generated';
import type { PackContent } from '@/database/downloadedContent';
import { claimNextDownload, installPack, markDownloadQueued } from '@/database/downloads';
import type { SqlConnection } from '@/services/sqlite';

/** The default has the ID `a1-1`, the title "A1 module 1" and the lessons `a1-1-1` to `a1-1-3`. */
export function buildModule(overrides: Partial<ModuleRead> = {}): ModuleRead {
  const { level = 'A1', order = 1, id = `${level.toLowerCase()}-${order}` } = overrides;
  return {
    id,
    targetLang: 'es',
    level,
    order,
    title: { en: `${level} module ${order}` },
    picture: 'waving-hand',
    packVersion: 1,
    packUrl: `/packs/${id}`,
    sizeBytes: 1_200_000,
    lessonCount: 3,
    lessons: [1, 2, 3].map((lessonOrder) => ({
      id: `${id}-${lessonOrder}`,
      moduleId: id,
      order: lessonOrder,
      title: { en: `Lesson ${lessonOrder}` },
    })),
    ...overrides,
  };
}

/** Its clips say "hola" and "adiós", and their audio data names the pack's version. */
export function buildPack({ id, targetLang, level, packVersion, lessons }: ModuleRead): Pack {
  return {
    moduleId: id,
    packVersion,
    lessons: lessons.map((lesson) => ({ ...lesson, targetLang, level, steps: [] })),
    clips: ['hola', 'adiós'].map((text) => ({
      text,
      voice: 'female',
      durationSeconds: 1,
      levels: [0.5],
      mp3Base64: `audio/v${packVersion}`,
    })),
  };
}

/** Marks `module` as downloaded, without writing any file. */
export async function installTestPack(
  connection: SqlConnection,
  {
    module = buildModule(),
    lessons = [],
    clips = [],
  }: Partial<PackContent & { module: ModuleRead }> = {},
): Promise<void> {
  const { id: moduleId, packVersion: version, sizeBytes } = module;
  await markDownloadQueued(connection, module);
  await claimNextDownload(connection);
  await installPack(connection, {
    moduleId,
    version,
    sizeBytes,
    localPath: moduleId,
    lessons,
    clips,
  });
}
