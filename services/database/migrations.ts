/**
 * The statement at index N upgrades a database from version N to N + 1. A released migration is
 * never edited: a schema change appends one.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    tempUnit TEXT NOT NULL CHECK (tempUnit IN ('C', 'F')),
    notificationsAsked INTEGER NOT NULL CHECK (notificationsAsked IN (0, 1)),
    themeMode TEXT NOT NULL CHECK (themeMode IN ('system', 'light', 'dark'))
  ) STRICT;

  CREATE TABLE humidors (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    targetMin INTEGER NOT NULL CHECK (targetMin BETWEEN 50 AND 80),
    targetMax INTEGER NOT NULL CHECK (targetMax BETWEEN 50 AND 80),
    hygrometerType TEXT NOT NULL CHECK (hygrometerType IN ('analog', 'digital')),
    "offset" INTEGER NOT NULL CHECK ("offset" BETWEEN -10 AND 10),
    offsetCalibratedAt TEXT,
    note TEXT,
    createdAt TEXT NOT NULL,
    cardColor TEXT NOT NULL CHECK (cardColor IN ('cedar', 'mahogany', 'walnut', 'slate')),
    saltTestStartedAt TEXT,
    calibrationSkipped INTEGER NOT NULL CHECK (calibrationSkipped IN (0, 1)),
    setupDismissed INTEGER NOT NULL CHECK (setupDismissed IN (0, 1)),
    CHECK (targetMin < targetMax)
  ) STRICT;

  CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    humidorId TEXT NOT NULL REFERENCES humidors (id) ON DELETE CASCADE,
    rawRh INTEGER NOT NULL CHECK (rawRh BETWEEN 0 AND 100),
    correctedRh INTEGER NOT NULL CHECK (correctedRh = max(0, min(100, rawRh + offsetApplied))),
    offsetApplied INTEGER NOT NULL CHECK (offsetApplied BETWEEN -10 AND 10),
    tempC REAL CHECK (tempC BETWEEN -10 AND 50),
    takenAt TEXT NOT NULL,
    duringSeasoning INTEGER NOT NULL CHECK (duringSeasoning IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX readingsByTime ON readings (humidorId, takenAt);
  CREATE INDEX seasoningReadingsByTime ON readings (humidorId, takenAt) WHERE duringSeasoning = 1;

  CREATE TABLE calibrations (
    id TEXT PRIMARY KEY,
    humidorId TEXT NOT NULL REFERENCES humidors (id) ON DELETE CASCADE,
    referenceRh INTEGER NOT NULL CHECK (referenceRh BETWEEN 0 AND 100),
    displayedRh INTEGER NOT NULL CHECK (displayedRh BETWEEN 0 AND 100),
    "offset" INTEGER NOT NULL CHECK ("offset" BETWEEN -10 AND 10),
    testedAt TEXT NOT NULL,
    CHECK ("offset" = referenceRh - displayedRh)
  ) STRICT;
  CREATE INDEX calibrationsByTime ON calibrations (humidorId, testedAt);

  CREATE TABLE seasonings (
    humidorId TEXT PRIMARY KEY REFERENCES humidors (id) ON DELETE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('notStarted', 'active', 'paused', 'done')),
    currentStep INTEGER NOT NULL CHECK (currentStep BETWEEN 1 AND 5),
    stepStartedAt TEXT NOT NULL,
    completedSteps TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    earlierStepStarts TEXT NOT NULL,
    finishedAt TEXT
  ) STRICT;

  CREATE TABLE soakSessions (
    id TEXT PRIMARY KEY,
    humidorId TEXT NOT NULL REFERENCES humidors (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    stoppedAt TEXT,
    durationSec INTEGER CHECK (durationSec >= 0),
    CHECK ((stoppedAt IS NULL) = (durationSec IS NULL))
  ) STRICT;
  CREATE INDEX soakSessionsByTime ON soakSessions (humidorId, startedAt);
  CREATE UNIQUE INDEX openSoakByHumidor ON soakSessions (humidorId) WHERE stoppedAt IS NULL;

  CREATE TABLE reminderTasks (
    id TEXT PRIMARY KEY,
    humidorId TEXT NOT NULL REFERENCES humidors (id) ON DELETE CASCADE,
    kind TEXT NOT NULL
      CHECK (kind IN ('reading', 'humidifier', 'cleaning', 'hygrometerCheck', 'custom')),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 40),
    intervalDays INTEGER NOT NULL CHECK (intervalDays BETWEEN 1 AND 365),
    timeOfDay TEXT NOT NULL,
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    lastDoneAt TEXT,
    nextDueDate TEXT NOT NULL,
    notificationId TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX builtInTaskByKind ON reminderTasks (humidorId, kind) WHERE kind != 'custom';

  CREATE TABLE taskCompletions (
    id TEXT PRIMARY KEY,
    humidorId TEXT NOT NULL REFERENCES humidors (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('humidifier', 'cleaning', 'hygrometerCheck', 'custom')),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 40),
    completedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX taskCompletionsByTime ON taskCompletions (humidorId, completedAt);
  `,
  `
  ALTER TABLE settings ADD COLUMN lastExportedAt TEXT;
  ALTER TABLE settings ADD COLUMN exportOfferDismissedAt TEXT;
  ALTER TABLE settings ADD COLUMN exactAlarmsOffered INTEGER NOT NULL DEFAULT 0
    CHECK (exactAlarmsOffered IN (0, 1));
  ALTER TABLE settings ADD COLUMN awayUntil TEXT;

  ALTER TABLE humidors ADD COLUMN boxType TEXT NOT NULL DEFAULT 'wood'
    CHECK (boxType IN ('wood', 'airtight', 'electric'));
  ALTER TABLE humidors ADD COLUMN humidifierType TEXT NOT NULL DEFAULT 'soaked'
    CHECK (humidifierType IN ('soaked', 'packs', 'beads', 'electronic'));
  ALTER TABLE humidors ADD COLUMN maxTempC REAL NOT NULL DEFAULT 24.0
    CHECK (maxTempC BETWEEN 15 AND 35);
  ALTER TABLE humidors ADD COLUMN hygrometerChangedAt TEXT;

  ALTER TABLE seasonings ADD COLUMN method TEXT NOT NULL DEFAULT 'dish'
    CHECK (method IN ('dish', 'packs'));
  ALTER TABLE seasonings ADD COLUMN pausedAt TEXT;
  ALTER TABLE seasonings ADD COLUMN reminderTime TEXT;
  ALTER TABLE seasonings ADD COLUMN isRepeat INTEGER NOT NULL DEFAULT 0 CHECK (isRepeat IN (0, 1));

  ALTER TABLE taskCompletions ADD COLUMN taskId TEXT;
  ALTER TABLE taskCompletions ADD COLUMN sourceId TEXT;
  ALTER TABLE taskCompletions ADD COLUMN humidifierType TEXT NOT NULL DEFAULT 'soaked'
    CHECK (humidifierType IN ('soaked', 'packs', 'beads', 'electronic'));
  CREATE INDEX taskCompletionsByTask ON taskCompletions (humidorId, kind, taskId, completedAt);
  UPDATE taskCompletions AS entry SET
    taskId = (SELECT id FROM reminderTasks WHERE entry.kind = 'custom' AND kind = 'custom'
      AND humidorId = entry.humidorId AND title = entry.title ORDER BY rowid),
    sourceId = CASE kind
      WHEN 'humidifier' THEN (SELECT id FROM soakSessions
        WHERE humidorId = entry.humidorId AND stoppedAt = entry.completedAt)
      WHEN 'hygrometerCheck' THEN (SELECT id FROM calibrations
        WHERE humidorId = entry.humidorId AND testedAt = entry.completedAt)
    END;

  ALTER TABLE reminderTasks ADD COLUMN baseDate TEXT NOT NULL DEFAULT '';
  ALTER TABLE reminderTasks ADD COLUMN earliestDate TEXT;
  ALTER TABLE reminderTasks ADD COLUMN markedDoneAt TEXT;
  ALTER TABLE reminderTasks ADD COLUMN isGrouped INTEGER NOT NULL DEFAULT 0
    CHECK (isGrouped IN (0, 1));
  ALTER TABLE reminderTasks ADD COLUMN notificationAt TEXT;
  UPDATE reminderTasks SET baseDate = min(nextDueDate,
    date(coalesce(lastDoneAt, createdAt), 'localtime', intervalDays || ' days'));
  UPDATE reminderTasks AS task SET markedDoneAt = lastDoneAt
    WHERE NOT EXISTS (SELECT 1 FROM readings WHERE task.kind = 'reading'
      AND humidorId = task.humidorId AND takenAt = task.lastDoneAt)
    AND NOT EXISTS (SELECT 1 FROM taskCompletions WHERE humidorId = task.humidorId
      AND kind = task.kind AND (kind != 'custom' OR taskId = task.id)
      AND completedAt = task.lastDoneAt);
  `,
];
