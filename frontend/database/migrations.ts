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

  -- Shots and picked files, for as long as they wait in a tray or have yet to be reduced.
  CREATE TABLE incoming_photos (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    tray TEXT,
    owner_id TEXT NOT NULL,
    name TEXT,
    fingerprint TEXT,
    already_in_lot INTEGER,
    lot_key TEXT,
    urgent INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    width INTEGER,
    height INTEGER
  );

  -- Photos whose files are to be removed. A row outlives its files, so a kill leaves no orphan.
  CREATE TABLE discarded_photos (id TEXT NOT NULL);
  CREATE TRIGGER discard_erased AFTER UPDATE OF server ON records WHEN instr(new.server, '"erased":true') BEGIN
    INSERT INTO discarded_photos
    SELECT new.id WHERE new.kind = 'photo'
    UNION SELECT id FROM records WHERE parent_id = new.id AND kind = 'photo' AND new.server ->> 'mergedInto' IS NULL
    UNION SELECT id FROM incoming_photos WHERE owner_id = new.id AND tray IS NOT NULL;
  END;

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  `,
];
