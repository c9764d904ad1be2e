import type { ModuleRead } from '@/api/generated';
import type { Download } from '@/domain/downloads';
import type { SqlConnection } from '@/services/sqlite';

import { type PackContent, replaceDownloadedContent } from './downloadedContent';

/** A pack whose audio files are complete in the directory `localPath`. */
export interface ExtractedPack extends PackContent {
  moduleId: string;
  localPath: string;
  version: number;
  sizeBytes: number;
}

/** Returns the downloads in the order in which they were requested. */
export async function listDownloads(connection: SqlConnection): Promise<Download[]> {
  const rows = await connection.getAllAsync<Omit<Download, 'module'> & { module: string }>(
    `SELECT module, state, local_path AS localPath, version, size_bytes AS sizeBytes
     FROM downloads ORDER BY queue_position`,
    [],
  );
  return rows.map((row) => ({ ...row, module: JSON.parse(row.module) }));
}

export async function markDownloadQueued(
  connection: SqlConnection,
  module: ModuleRead,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO downloads (module_id, target_lang, module, state, queue_position)
     VALUES (?, ?, ?, 'queued', (SELECT coalesce(max(queue_position), 0) + 1 FROM downloads))
     ON CONFLICT DO UPDATE
     SET module = excluded.module, state = 'queued', queue_position = excluded.queue_position
     WHERE state IN ('ready', 'failed')`,
    [module.id, module.targetLang, JSON.stringify(module)],
  );
}

/** Marks the first queued download as downloading, and returns its module. */
export async function claimNextDownload(connection: SqlConnection): Promise<ModuleRead | null> {
  const download = (await listDownloads(connection)).find(({ state }) => state === 'queued');
  if (!download) return null;
  await connection.runAsync(`UPDATE downloads SET state = 'downloading' WHERE module_id = ?`, [
    download.module.id,
  ]);
  return download.module;
}

export async function requeueInterruptedDownloads(connection: SqlConnection): Promise<void> {
  await connection.runAsync(
    `UPDATE downloads SET state = 'queued' WHERE state = 'downloading'`,
    [],
  );
}

/** Forgets an installed pack and queues its module again. */
export async function requeueMissingPack(
  connection: SqlConnection,
  moduleId: string,
): Promise<void> {
  await connection.runAsync(
    `UPDATE downloads SET state = 'queued', local_path = NULL, version = NULL, size_bytes = 0
     WHERE module_id = ?`,
    [moduleId],
  );
  // The lessons stay, because they open offline without their audio too.
  await connection.runAsync('DELETE FROM downloaded_clips WHERE module_id = ?', [moduleId]);
}

/** Replaces the installed pack, unless the download was canceled in the meantime. */
export async function installPack(connection: SqlConnection, pack: ExtractedPack): Promise<void> {
  const { changes } = await connection.runAsync(
    `UPDATE downloads SET state = 'ready', local_path = ?, version = ?, size_bytes = ?
     WHERE module_id = ? AND state = 'downloading'`,
    [pack.localPath, pack.version, pack.sizeBytes, pack.moduleId],
  );
  if (changes > 0) await replaceDownloadedContent(connection, pack.moduleId, pack);
}

export async function markDownloadFailed(
  connection: SqlConnection,
  moduleId: string,
): Promise<void> {
  await connection.runAsync(
    `UPDATE downloads SET state = 'failed' WHERE module_id = ? AND state = 'downloading'`,
    [moduleId],
  );
}

/** Returns the module to its installed pack, or to no download when it has none. */
export async function revertDownloadRequest(
  connection: SqlConnection,
  moduleId: string,
): Promise<void> {
  const { changes } = await connection.runAsync(
    `UPDATE downloads SET state = 'ready' WHERE module_id = ? AND version IS NOT NULL`,
    [moduleId],
  );
  if (changes === 0) await deleteDownload(connection, moduleId);
}

export async function deleteDownload(connection: SqlConnection, moduleId: string): Promise<void> {
  await connection.runAsync('DELETE FROM downloads WHERE module_id = ?', [moduleId]);
}
