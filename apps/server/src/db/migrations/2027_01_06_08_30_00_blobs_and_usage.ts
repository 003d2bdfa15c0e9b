export const steps = [
  `CREATE TABLE blobs (
    id TEXT PRIMARY KEY,
    room_id TEXT NOT NULL,
    uploader_id TEXT NOT NULL,
    envelope_id TEXT,
    size BIGINT NOT NULL,
    expires_at BIGINT
  )`,
  `CREATE INDEX blobs_by_envelope ON blobs (room_id, envelope_id)`,
  `CREATE INDEX blobs_by_expiry ON blobs (expires_at) WHERE expires_at IS NOT NULL`,
  `ALTER TABLE rooms ADD COLUMN used_bytes BIGINT NOT NULL DEFAULT 0`,
];
