/** Applied in order; `PRAGMA user_version` counts those done. A released entry is never edited. */
export const MIGRATIONS = [
  `
  -- server is the record as last synced; local is that with the pending changes, when there are any.
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    parent_id TEXT,
    server TEXT,
    local TEXT
  );
  CREATE INDEX records_by_parent ON records (parent_id);

  CREATE TABLE changes (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    record_id TEXT NOT NULL,
    is_offer INTEGER NOT NULL DEFAULT 0,
    body TEXT NOT NULL,
    refusal TEXT
  );
  CREATE INDEX changes_by_record ON changes (record_id);

  -- Live lots, in the narrow form that lists filter and add up. Amounts are in minor units.
  CREATE TABLE lot_index (
    inventory_id TEXT NOT NULL,
    lot_number INTEGER NOT NULL,
    id TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL,
    category TEXT,
    condition TEXT,
    room TEXT NOT NULL,
    room_key TEXT NOT NULL,
    currency TEXT NOT NULL,
    minor_units INTEGER NOT NULL,
    low INTEGER,
    high INTEGER,
    to_review INTEGER NOT NULL,
    ai_state TEXT NOT NULL,
    relabel_from INTEGER,
    cover_id TEXT,
    photo_count INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    materials TEXT NOT NULL,
    search TEXT NOT NULL,
    PRIMARY KEY (inventory_id, lot_number, id)
  ) WITHOUT ROWID;

  -- The photos whose full file this device holds, or is making.
  CREATE TABLE photo_files (
    photo_id TEXT PRIMARY KEY,
    upload_state TEXT NOT NULL,
    failure TEXT
  ) WITHOUT ROWID;
  CREATE INDEX photo_files_by_state ON photo_files (upload_state);

  CREATE TABLE draft_jobs (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    lot_id TEXT NOT NULL UNIQUE,
    replaces TEXT NOT NULL
  );

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  `,
];
