/**
 * The user database's schema. Entry N takes `PRAGMA user_version` from N to N + 1. Released entries
 * never change; append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE progress (
    species_id INTEGER PRIMARY KEY,
    box INTEGER NOT NULL CHECK (box BETWEEN 1 AND 5),
    due_at TEXT NOT NULL,
    seen INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    last_result TEXT NOT NULL CHECK (last_result IN ('right', 'wrong')),
    last_asked_at TEXT NOT NULL,
    last_image_id INTEGER
  ) STRICT;

  CREATE TABLE taxon_progress (
    subject TEXT NOT NULL CHECK (subject IN ('family', 'genus', 'familyFeatures')),
    taxon_name TEXT NOT NULL,
    box INTEGER NOT NULL CHECK (box BETWEEN 1 AND 5),
    due_at TEXT NOT NULL,
    seen INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    last_result TEXT NOT NULL CHECK (last_result IN ('right', 'wrong')),
    last_asked_at TEXT NOT NULL,
    last_image_id INTEGER,
    PRIMARY KEY (subject, taxon_name)
  ) STRICT;

  CREATE TABLE session (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    subject TEXT NOT NULL,
    mode TEXT NOT NULL,
    length INTEGER NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT
  ) STRICT;

  CREATE TABLE attempt (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES session (id),
    species_id INTEGER NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('mc', 'covered', 'written')),
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    image_id INTEGER,
    chosen_species_id INTEGER
  ) STRICT;
  CREATE INDEX attempt_by_session ON attempt (session_id);
  -- These two cover the statistics queries.
  CREATE INDEX attempt_by_species ON attempt (species_id, local_date, at, mode, correct);
  CREATE INDEX attempt_by_date
    ON attempt (local_date, species_id, at, mode, correct, chosen_species_id);

  CREATE TABLE taxon_attempt (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES session (id),
    taxon_name TEXT NOT NULL,
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    image_id INTEGER
  ) STRICT;

  CREATE TABLE exam_date (
    scope TEXT PRIMARY KEY,
    local_date TEXT NOT NULL
  ) STRICT;

  -- A cache that is recomputed when absent.
  CREATE TABLE daily_target_cache (
    scope TEXT PRIMARY KEY REFERENCES exam_date (scope) ON DELETE CASCADE,
    cache_key TEXT NOT NULL,
    target TEXT NOT NULL CHECK (json_valid(target))
  ) STRICT;

  -- format is the ExamFormat that the exam was taken under, as JSON.
  CREATE TABLE mock_exam (
    id TEXT PRIMARY KEY,
    level_code TEXT NOT NULL,
    format TEXT NOT NULL CHECK (json_valid(format)),
    question_index INTEGER NOT NULL DEFAULT 0,
    local_date TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT
  ) STRICT;

  -- correct and points are NULL until the exam has ended.
  CREATE TABLE mock_exam_answer (
    exam_id TEXT NOT NULL REFERENCES mock_exam (id) ON DELETE CASCADE,
    question_index INTEGER NOT NULL,
    species_id INTEGER NOT NULL,
    image_id INTEGER,
    species_text TEXT NOT NULL DEFAULT '',
    family_text TEXT NOT NULL DEFAULT '',
    viewed INTEGER NOT NULL DEFAULT 0 CHECK (viewed IN (0, 1)),
    correct INTEGER CHECK (correct IN (0, 1)),
    points REAL,
    PRIMARY KEY (exam_id, question_index)
  ) STRICT;

  CREATE TABLE own_list (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE own_list_species (
    list_id TEXT NOT NULL REFERENCES own_list (id) ON DELETE CASCADE,
    species_id INTEGER NOT NULL,
    PRIMARY KEY (list_id, species_id)
  ) STRICT;

  CREATE TABLE note (
    species_id INTEGER PRIMARY KEY,
    text TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE feedback_outbox (
    id TEXT PRIMARY KEY,
    message TEXT NOT NULL,
    reply_to TEXT,
    status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL
  ) STRICT;
  `,
];
