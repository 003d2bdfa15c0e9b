// BYTEA is PostgreSQL's name for bytes; SQLite stores a blob under any type.
export const steps = [
  `CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    head BIGINT NOT NULL,
    control_head BIGINT NOT NULL,
    epoch_seq BIGINT NOT NULL
  )`,
  `CREATE TABLE records (
    room_id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    sender_id TEXT,
    expires_at BIGINT,
    bytes BYTEA,
    PRIMARY KEY (room_id, seq)
  )`,
  `CREATE UNIQUE INDEX records_by_id ON records (room_id, id)`,
  `CREATE INDEX records_control ON records (room_id, seq, kind) WHERE kind <> 'content'`,
  `CREATE INDEX records_by_expiry ON records (expires_at) WHERE expires_at IS NOT NULL`,
  `CREATE TABLE receipts (
    room_id TEXT NOT NULL,
    member_id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    bytes BYTEA NOT NULL,
    PRIMARY KEY (room_id, member_id)
  )`,
  `CREATE TABLE backups (
    id TEXT PRIMARY KEY,
    cipher BYTEA NOT NULL,
    cipher_hash TEXT NOT NULL,
    updated_at BIGINT NOT NULL
  )`,
];
