const DAY = 86_400_000;

/** One character can take any number of bytes, so text has a bound in each. */
export interface TextLimit {
  characters: number;
  /** In UTF-8. */
  bytes: number;
}

export const TEXT_LIMITS = {
  /** A caption and the largest attachment's fields must fit in one envelope. */
  message: { characters: 4000, bytes: 30_000 },
  roomName: { characters: 80, bytes: 500 },
  /** A join holds 256 padded bytes. */
  nickname: { characters: 40, bytes: 250 },
} as const satisfies Record<string, TextLimit>;

export const LIMITS = {
  reactionsPerPerson: 6,
  members: 1000,
  liveInvites: 16,
  admins: 256,
  iceServers: 8,
  /** By one member, between two epochs. */
  settingsPerEpoch: 32,
  forks: 16,
  envelopeBytes: 64 * 1024 + 16,
  backupBytes: 1024 * 1024 + 64,
  fileBytes: 100 * 1024 * 1024,
  thumbnailBytes: 24 * 1024,
  voiceSeats: 8,
  signalBytes: 33 * 1024,
  frameBytes: 1024 * 1024,
  frameEvents: 256,
  nesting: 8,
  pageRecords: 500,
  requestSkewMs: 5 * 60_000,
} as const;

/** The most that a server takes of each kind of record. */
export const RECORD_BYTES = {
  epoch: 512 * 1024,
  join: 2048,
  leave: 512,
  content: 66 * 1024,
  setting: 66 * 1024,
  delete: 2048,
  receipt: 1024,
} as const;

export const RETENTION_MS = {
  off: null,
  "1d": DAY,
  "7d": 7 * DAY,
  "30d": 30 * DAY,
  "1y": 365 * DAY,
} as const;

export type Retention = keyof typeof RETENTION_MS;
