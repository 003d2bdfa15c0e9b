import { z } from "zod";
import { messageRefSchema } from "./bodies";
import { field, labelled, pack, pad, tryParse, unpad } from "./encoding";
import { keySchema } from "./keyTypes";
import { LIMITS } from "./limits";
import { seal, unseal } from "./primitives";
import type { Bytes } from "./encoding";
import type { BackupKeys } from "./keys";
import type { RoomKey } from "./keyTypes";
import type { Primitives } from "./primitives";

const SMALLEST_BACKUP = 4096;

const roomEntry = z.object({
  server: z.string(),
  /**
   * `seq` is the place in the room's log where `joined` was last seen to hold;
   * `step` counts this identity's changes of mind since.
   */
  standing: z.object({
    seq: field.count,
    step: field.count,
    joined: z.boolean(),
    /**
     * Set until the room's server has the leave, which any device may send.
     * The stay is null if the device that left had yet to learn it.
     */
    pendingLeave: z.object({ stay: field.id.nullable() }).optional(),
  }),
  title: z.object({ seq: field.count, text: z.string() }),
  /** The last verified epoch, which a restore must reach before it sends. */
  anchor: z
    .object({
      number: field.count,
      hash: field.hash,
      key: keySchema<RoomKey>(),
      adminLink: field.bytes(64),
    })
    .optional(),
  read: messageRefSchema.optional(),
});

const setting = z.object({ counter: field.count, value: z.unknown() });

const backupSchema = z.object({
  version: z.literal(1),
  rooms: z.record(field.uuid, roomEntry),
  settings: z.record(z.string(), setting),
});

export type Backup = z.infer<typeof backupSchema>;
export type RoomEntry = z.infer<typeof roomEntry>;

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

const higher = <T>(a: T, b: T, rank: (value: NonNullable<T>) => Rank): T =>
  !a || (b && outranks(rank(b), rank(a))) ? b : a;

function mergeRoomEntries(a: RoomEntry, b: RoomEntry): RoomEntry {
  const { server, standing } = higher(a, b, (entry) => [
    entry.standing.seq,
    entry.standing.step,
    Number(entry.standing.joined),
    entry.server,
    JSON.stringify(entry.standing.pendingLeave) ?? "",
  ]);
  // A room that was left keeps no name and no key.
  if (!standing.joined)
    return { server, standing, title: { seq: 0, text: "" } };
  const anchor = higher(a.anchor, b.anchor, (it) => [it.number, it.hash]);
  const read = higher(a.read, b.read, (it) => [it.seq, it.id]);
  return {
    server,
    standing,
    title: higher(a.title, b.title, (it) => [it.seq, it.text]),
    ...(anchor && { anchor }),
    ...(read && { read }),
  };
}

function mergeMaps<T>(
  a: Record<string, T>,
  b: Record<string, T>,
  merge: (a: T, b: T) => T,
): Record<string, T> {
  const merged = { ...a };
  for (const [key, value] of Object.entries(b))
    merged[key] = merge(a[key] ?? value, value);
  return merged;
}

export const mergeBackups = (a: Backup, b: Backup): Backup => ({
  version: 1,
  rooms: mergeMaps(a.rooms, b.rooms, mergeRoomEntries),
  settings: mergeMaps(a.settings, b.settings, (one, other) =>
    higher(one, other, (it) => [it.counter, JSON.stringify(it.value)]),
  ),
});
