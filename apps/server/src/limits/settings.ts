/** Each is a flag and an environment variable of the same name. */
export const LIMIT_SETTINGS = {
  maxSockets: [20_000, "open sockets in all"],
  maxSocketsPerAddress: [200, "open sockets from one address"],
  maxEventsPerMinute: [12_000, "socket events from one address"],
  maxRequestsPerMinute: [1200, "HTTP requests from one address"],
  maxUploads: [64, "uploads at once in all"],
  maxUploadsPerAddress: [8, "uploads at once from one address"],
  maxRoomsPerDay: [100, "new rooms from one address"],
  maxBackupsPerDay: [200, "new identities from one address"],
  maxRoomMb: [5000, "storage for one room"],
  maxTotalMb: [20_000, "storage in all"],
  maxUnreadMb: [16, "data queued for one slow reader"],
} as const;

export type Limits = Record<keyof typeof LIMIT_SETTINGS, number>;

export const DEFAULT_LIMITS = Object.fromEntries(
  Object.entries(LIMIT_SETTINGS).map(([name, [value]]) => [name, value]),
) as Limits;

export const MB = 1024 * 1024;
