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

// Streak and XP then read a few rows per day instead of every activity. An activity is updated only
// when the server returns its own version of it, which another device may have dated differently.
const CREATE_DAILY_TOTALS = `
  CREATE TABLE daily_totals (
    local_date TEXT NOT NULL,
    type TEXT NOT NULL,
    xp INTEGER NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (local_date, type)
  ) WITHOUT ROWID;

  INSERT INTO daily_totals
  SELECT local_date, type, sum(xp), count(*) FROM activities GROUP BY type, local_date;

  CREATE TRIGGER activities_insert AFTER INSERT ON activities BEGIN
    INSERT INTO daily_totals VALUES (new.local_date, new.type, new.xp, 1)
    ON CONFLICT DO UPDATE SET xp = xp + new.xp, count = count + 1;
  END;

  CREATE TRIGGER activities_update AFTER UPDATE OF record ON activities BEGIN
    UPDATE daily_totals SET xp = xp - old.xp, count = count - 1
    WHERE local_date = old.local_date AND type = old.type;
    INSERT INTO daily_totals VALUES (new.local_date, new.type, new.xp, 1)
    ON CONFLICT DO UPDATE SET xp = xp + new.xp, count = count + 1;
  END;
`;

const CREATE_COURSE_WORD_INDEX = `
  CREATE INDEX cards_course_words ON cards (target_lang, lapses)
  WHERE record ->> 'partOfSpeech' IS NOT NULL;
`;

/** Append only: a device that ran the first `user_version` entries runs the rest. */
const MIGRATIONS = [
  CREATE_SYNCED_TABLES,
  CREATE_DOWNLOAD_TABLES,
  CREATE_DAILY_TOTALS,
  CREATE_COURSE_WORD_INDEX,
];

/** Must run inside a transaction, so that an interrupted upgrade changes nothing. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await connection.execAsync(
    `${pendingMigrations.join('')} PRAGMA user_version = ${MIGRATIONS.length};`,
  );
}
