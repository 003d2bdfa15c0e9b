export const steps = [
  `ALTER TABLE records ADD COLUMN was BIGINT`,
  `ALTER TABLE rooms ADD COLUMN boot BIGINT NOT NULL DEFAULT 0`,
  `CREATE TABLE gaps (
    room_id TEXT NOT NULL,
    after_seq BIGINT NOT NULL,
    next_seq BIGINT NOT NULL,
    PRIMARY KEY (room_id, after_seq)
  )`,
  `CREATE TABLE rosters (
    room_id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    is_for_all INTEGER NOT NULL,
    roster BYTEA NOT NULL,
    nicknames BYTEA,
    PRIMARY KEY (room_id, seq)
  )`,
  `CREATE TABLE wraps (
    room_id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    member_id TEXT NOT NULL,
    wrap BYTEA NOT NULL,
    PRIMARY KEY (room_id, seq, member_id)
  )`,
  `CREATE TABLE horizons (
    room_id TEXT NOT NULL,
    member_id TEXT NOT NULL,
    first_place BIGINT NOT NULL,
    roster_seq BIGINT NOT NULL,
    PRIMARY KEY (room_id, member_id)
  )`,
  `CREATE TABLE ended_rooms (hash TEXT PRIMARY KEY)`,
];
