-- An account's database as version 0.1.0 stores it. Devices hold this format, so never edit it.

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

INSERT INTO cards VALUES ('es:la fresa', '{"kind":"card","id":"es:la fresa","exampleTranslation":{},"partOfSpeech":"noun","gender":"feminine","picture":null,"ease":2.36,"intervalDays":6,"reps":2,"lapses":1,"dueAt":"2026-05-11T09:00:00Z","updatedAt":"2026-05-05T09:00:00Z","targetLang":"es","word":"la fresa","translation":{"en":"strawberry"},"example":"Quiero una **fresa**."}', 0);
INSERT INTO cards VALUES ('es:hola', '{"targetLang":"es","word":"hola","translation":{"en":"hello"},"example":"**Hola**, Ana.","kind":"card","id":"es:hola","exampleTranslation":{},"partOfSpeech":null,"gender":null,"picture":null,"ease":2.5,"intervalDays":0,"reps":0,"lapses":0,"dueAt":"2026-05-12T09:00:00.000Z","updatedAt":"1970-01-01T00:00:00.000Z"}', 1);
INSERT INTO lesson_progress VALUES ('es-numbers', '{"kind":"lessonProgress","id":"es-numbers","status":"inProgress","stepIndex":3,"score":0,"updatedAt":"2026-05-12T09:00:00.000Z"}', 1);
INSERT INTO practiced_words VALUES ('es:fresa', '{"kind":"practicedWord","id":"es:fresa","targetLang":"es","word":"fresa","score":64,"updatedAt":"2026-05-12T09:00:00.000Z"}', 1);
INSERT INTO activities VALUES ('first-lesson', '{"kind":"activity","id":"first-lesson","type":"lesson","targetLang":"es","subjectId":"es-greetings","xp":28,"localDate":"2026-05-11","updatedAt":"2026-05-11T09:00:00Z"}', 0);
INSERT INTO activities VALUES ('session', '{"kind":"activity","id":"session","type":"reviewSession","targetLang":"es","subjectId":null,"xp":0,"localDate":"2026-05-12","updatedAt":"2026-05-12T09:00:00.000Z"}', 1);
INSERT INTO activities VALUES ('first-review', '{"kind":"activity","id":"first-review","type":"cardReview","targetLang":"es","subjectId":null,"xp":1,"localDate":"2026-05-12","updatedAt":"2026-05-12T09:00:00.000Z"}', 1);
INSERT INTO activities VALUES ('second-review', '{"kind":"activity","id":"second-review","type":"cardReview","targetLang":"es","subjectId":null,"xp":1,"localDate":"2026-05-12","updatedAt":"2026-05-12T09:00:00.000Z"}', 1);
INSERT INTO activities VALUES ('first-phrase', '{"kind":"activity","id":"first-phrase","type":"drillPhrase","targetLang":"es","subjectId":null,"xp":2,"localDate":"2026-05-12","updatedAt":"2026-05-12T09:00:00.000Z"}', 1);
INSERT INTO documents VALUES ('syncCursor', '42');
INSERT INTO documents VALUES ('uncheckedActivityIds', '["first-phrase"]');
INSERT INTO documents VALUES ('hasUndoneReview', 'true');
INSERT INTO documents VALUES ('finishedQuestions/es', '{"es-greetings":[{"type":"choice","prompt":"hola","answer":"hello","distractors":["goodbye"],"reason":{"en":"A greeting."}}]}');
INSERT INTO documents VALUES ('examDraft/attempt', '{"stageId":"writing","answers":[{"number":1,"values":["The chart shows"],"revision":3}]}');
INSERT INTO documents VALUES ('examChecklist', '["passport"]');
INSERT INTO documents VALUES ('tutorDraft:enrollment', '{"id":"message","text":"Quiero un","isSpoken":false}');
INSERT INTO documents VALUES ('modules/es', '[{"id":"es-a1-1","targetLang":"es","level":"A1","order":1,"title":{"en":"A1 module 1"},"picture":"waving-hand","packVersion":1,"packUrl":"/packs/es-a1-1","sizeBytes":1200000,"lessonCount":2,"lessons":[{"id":"es-greetings","moduleId":"es-a1-1","order":1,"title":{"en":"Greetings"}},{"id":"es-numbers","moduleId":"es-a1-1","order":2,"title":{"en":"Numbers"}}]}]');
INSERT INTO downloads VALUES ('es-a1-1', 'es', '{"id":"es-a1-1","targetLang":"es","level":"A1","order":1,"title":{"en":"A1 module 1"},"picture":"waving-hand","packVersion":1,"packUrl":"/packs/es-a1-1","sizeBytes":1200000,"lessonCount":2,"lessons":[{"id":"es-greetings","moduleId":"es-a1-1","order":1,"title":{"en":"Greetings"}},{"id":"es-numbers","moduleId":"es-a1-1","order":2,"title":{"en":"Numbers"}}]}', 'ready', 1, '7c0e5b52-3f1d-4a86-9d54-2b6f0a1c8e37/packs/es-a1-1-v1', 1, 900000);
INSERT INTO downloaded_lessons VALUES ('es-greetings', 'es-a1-1', '{"id":"es-greetings","moduleId":"es-a1-1","order":1,"title":{"en":"Greetings"},"targetLang":"es","level":"A1","steps":[{"type":"quiz","payload":[{"type":"choice","prompt":"hola","answer":"hello","distractors":["goodbye"],"reason":{"en":"A greeting."}}]}]}');
INSERT INTO downloaded_clips VALUES ('hola', 'female', 'es-a1-1', '{"text":"hola","voice":"female","durationSeconds":1,"levels":[0.5],"path":"7c0e5b52-3f1d-4a86-9d54-2b6f0a1c8e37/packs/es-a1-1-v1/0.mp3"}');

PRAGMA user_version = 2;
