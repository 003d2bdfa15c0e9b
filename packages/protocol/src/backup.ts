import { z } from "zod";
import { messageRefSchema } from "./bodies";
import { field, labelled, pack, pad, tryParse, unpad } from "./encoding";
import { keySchema } from "./keyTypes";
import { LIMITS } from "./limits";
import { seal, unseal } from "./primitives";
import { growing, mergeFields, mergeMaps } from "./unknownFields";
import type { Bytes } from "./encoding";
import type { BackupKeys } from "./keys";
import type { RoomKey } from "./keyTypes";
import type { Primitives } from "./primitives";

const SMALLEST_BACKUP = 4096;

const roomEntry = growing({
  server: z.string(),
  /**
   * `seq` is the place in the room's log where `joined` was last seen to hold;
   * `step` counts this identity's changes of mind since.
   */
  standing: growing({
    seq: field.count,
    step: field.count,
    joined: z.boolean(),
    /**
     * Set until the room's server has the leave, which any device may send.
     * The stay is null if the device that left had yet to learn it.
     */
    pendingLeave: growing({ stay: field.id.nullable() }).optional(),
  }),
  title: growing({ seq: field.count, text: z.string() }),
  /** The last verified epoch, which a restore must reach before it sends. */
  anchor: growing({
    number: field.count,
    hash: field.hash,
    key: keySchema<RoomKey>(),
    adminLink: field.bytes(64),
  }).optional(),
  read: growing(messageRefSchema.shape).optional(),
});

const setting = growing({ counter: field.count, value: z.unknown() });

const backupSchema = growing({
  version: z.literal(1),
  rooms: z.record(field.uuid, roomEntry),
  settings: z.record(z.string(), setting),
});

export type Backup = z.infer<typeof backupSchema>;
export type RoomEntry = z.infer<typeof roomEntry>;
type Standing = RoomEntry["standing"];

export const emptyBackup = (): Backup => ({
  version: 1,
  rooms: {},
  settings: {},
});

export const backupUploadSchema = z.object({
  cipher: field.bytesUpTo(LIMITS.backupBytes),
  updatedAt: field.time,
  /** SHA-256 of the ciphertext that the writer merged, or null for none. */
  replaces: field.bytes(32).nullable(),
});

const context = (keys: BackupKeys) => labelled("backup", keys.id);

export const sealBackup = (
  crypto: Primitives,
  keys: BackupKeys,
  backup: Backup,
) =>
  seal(
    crypto,
    keys.encryptionKey,
    context(keys),
    pad(pack(backup), SMALLEST_BACKUP),
  );

export const openBackup = (
  crypto: Primitives,
  keys: BackupKeys,
  cipher: Bytes,
) =>
  tryParse(
    backupSchema,
    unpad(unseal(crypto, keys.encryptionKey, context(keys), cipher)),
  );

type Rank = (number | string)[];

/** Ranks are total, so every device picks the same side of a tie. */
export function outranks(rank: Rank, other: Rank): boolean {
  const index = rank.findIndex((value, at) => value !== other[at]);
  return index >= 0 && (rank[index] ?? 0) > (other[index] ?? 0);
}

/** Unknown fields describe their own value, so they go when it is replaced. */
function higher<T extends Record<string, unknown>>(
  a: T,
  b: T,
  rank: (value: T) => Rank,
): T {
  if (outranks(rank(a), rank(b))) return a;
  return outranks(rank(b), rank(a)) ? b : mergeFields(a, b);
}

const higherIfAny = <T extends Record<string, unknown>>(
  a: T | undefined,
  b: T | undefined,
  rank: (value: T) => Rank,
) => (a && b ? higher(a, b, rank) : (a ?? b));

const rankOf = ({ standing, server }: RoomEntry): Rank => [
  standing.seq,
  standing.step,
  Number(standing.joined),
  server,
  JSON.stringify(standing.pendingLeave?.stay) ?? "",
];

function mergeStandings(a: Standing, b: Standing): Standing {
  const pendingLeave = higherIfAny(a.pendingLeave, b.pendingLeave, () => []);
  return { ...mergeFields(a, b), ...(pendingLeave && { pendingLeave }) };
}

function mergeRoomEntries(one: RoomEntry, other: RoomEntry): RoomEntry {
  const [a, b] = outranks(rankOf(other), rankOf(one))
    ? [other, one]
    : [one, other];
  const isTie = !outranks(rankOf(a), rankOf(b));
  const standing = isTie ? mergeStandings(a.standing, b.standing) : a.standing;
  // A room that was left keeps no name and no key, which any field of a stay may hold.
  if (!standing.joined) {
    const { anchor: _a, read: _r, ...rest } = isTie ? mergeFields(a, b) : a;
    return { ...rest, standing, title: { seq: 0, text: "" } };
  }
  if (!b.standing.joined) return a;
  const anchor = higherIfAny(a.anchor, b.anchor, (it) => [it.number, it.hash]);
  const read = higherIfAny(a.read, b.read, (it) => [it.seq, it.id]);
  return {
    ...mergeFields(a, b),
    server: a.server,
    standing,
    title: higher(a.title, b.title, (it) => [it.seq, it.text]),
    ...(anchor && { anchor }),
    ...(read && { read }),
  };
}

export function mergeBackups(a: Backup, b: Backup): Backup {
  const { rooms, settings, ...rest } = a;
  const { rooms: otherRooms, settings: otherSettings, ...otherRest } = b;
  return {
    ...mergeFields(rest, otherRest),
    // A room that only `b` has is merged with itself, to blank it if it was left.
    rooms: mergeMaps({ ...otherRooms, ...rooms }, otherRooms, mergeRoomEntries),
    settings: mergeMaps(settings, otherSettings, (one, other) =>
      higher(one, other, (it) => [it.counter, JSON.stringify(it.value) ?? ""]),
    ),
  };
}
