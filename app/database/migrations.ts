import type { SqlConnection } from '@/services/sqlite';

// A synced table holds each record as the API's JSON. Generated columns expose what queries need.
const CREATE_SYNCED_TABLES = `
  CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    target_lang TEXT AS (record ->> 'targetLang') STORED,
    due_at_seconds REAL AS (unixepoch(record ->> 'dueAt', 'subsec')) STORED,
    lapses INTEGER AS (record ->> 'lapses') STORED
  );
  CREATE INDEX cards_pending ON cards (id) WHERE is_pending;
  CREATE INDEX cards_queue ON cards (target_lang, due_at_seconds, lapses DESC);

  CREATE TABLE lesson_progress (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    is_pending INTEGER NOT NULL
  );

  CREATE TABLE practiced_words (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    target_lang TEXT AS (record ->> 'targetLang') STORED,
    score INTEGER AS (record ->> 'score') STORED
  );
  CREATE INDEX practiced_words_pending ON practiced_words (id) WHERE is_pending;
  CREATE INDEX practiced_words_score ON practiced_words (target_lang, score);

  CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    type TEXT AS (record ->> 'type') STORED,
    subject_id TEXT AS (record ->> 'subjectId') STORED,
    local_date TEXT AS (record ->> 'localDate') STORED,
    xp INTEGER AS (record ->> 'xp') STORED
  );
  CREATE INDEX activities_pending ON activities (id) WHERE is_pending;
  CREATE INDEX activities_totals ON activities (type, local_date, xp);

  CREATE TABLE documents (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;

// `state` describes the latest request. `local_path`, `version` and `size_bytes` describe the
// installed pack, so they keep their values while an update is queued, running or failed.
const CREATE_DOWNLOAD_TABLES = `
  CREATE TABLE downloads (
    module_id TEXT PRIMARY KEY,
    target_lang TEXT NOT NULL,
    module TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'ready', 'failed')),
    queue_position INTEGER NOT NULL,
    local_path TEXT,
    version INTEGER,
    size_bytes INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE downloaded_lessons (
    id TEXT NOT NULL,
    module_id TEXT NOT NULL REFERENCES downloads ON DELETE CASCADE,
    lesson TEXT NOT NULL,
    PRIMARY KEY (id, module_id)
  );

  CREATE TABLE downloaded_clips (
    text TEXT NOT NULL,
    voice TEXT NOT NULL,
    module_id TEXT NOT NULL REFERENCES downloads ON DELETE CASCADE,
    clip TEXT NOT NULL,
    PRIMARY KEY (text, voice, module_id)
  );
`;

/** Append only: a device that ran the first `user_version` entries runs the rest. */
const MIGRATIONS = [CREATE_SYNCED_TABLES, CREATE_DOWNLOAD_TABLES];

/** Must run inside a transaction, so that an interrupted upgrade changes nothing. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await connection.execAsync(
    `${pendingMigrations.join('')} PRAGMA user_version = ${MIGRATIONS.length};`,
  );
}
