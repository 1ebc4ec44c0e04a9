/**
 * Step n takes a database from version n - 1 to version n. A released step never changes:
 * add another.
 */
export const SCHEMA_STEPS = [
  `
  CREATE TABLE kinds (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    nameKey TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL,
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
    isQuick INTEGER NOT NULL CHECK (isQuick IN (0, 1)),
    isTimed INTEGER NOT NULL CHECK (isTimed IN (0, 1)),
    asksSeverity INTEGER NOT NULL CHECK (asksSeverity IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    kindId TEXT NOT NULL REFERENCES kinds (id),
    startAt INTEGER NOT NULL,
    endAt INTEGER CHECK (endAt >= startAt),
    state TEXT AS (iif(endAt IS NULL, 'running', 'completed')),
    severity INTEGER CHECK (severity BETWEEN 1 AND 10),
    utcOffsetMin INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 2000)
  ) STRICT;
  CREATE INDEX eventsByTime ON events (startAt, id);
  CREATE INDEX eventsByKind ON events (kindId);
  CREATE INDEX eventsByUpdate ON events (updatedAt);
  CREATE INDEX runningEvents ON events (startAt, id) WHERE endAt IS NULL;
  CREATE INDEX longEvents ON events (endAt, startAt) WHERE endAt - startAt > 86400000;

  CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    measuredAt INTEGER NOT NULL,
    systolic INTEGER NOT NULL CHECK (systolic BETWEEN 60 AND 260),
    diastolic INTEGER NOT NULL CHECK (diastolic BETWEEN 30 AND 160 AND diastolic < systolic),
    pulse INTEGER CHECK (pulse BETWEEN 30 AND 220),
    arm TEXT NOT NULL CHECK (arm IN ('left', 'right', 'unknown')),
    position TEXT NOT NULL CHECK (position IN ('sitting', 'standing', 'lying')),
    utcOffsetMin INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 2000)
  ) STRICT;
  CREATE INDEX readingsByTime ON readings (measuredAt, id);
  CREATE INDEX readingsByUpdate ON readings (updatedAt);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    clock24h INTEGER NOT NULL CHECK (clock24h IN (0, 1)),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    backupReminder TEXT NOT NULL CHECK (backupReminder IN ('off', 'weekly', 'monthly')),
    lastBackupAt INTEGER,
    lastExportRange TEXT
  ) STRICT;
  `,
];
