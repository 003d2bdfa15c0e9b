import { z } from "zod";
import { field, parse } from "./encoding";
import { keySchema } from "./keyTypes";
import { LIMITS } from "./limits";
import { SEALED_KEY_BYTES, TAG_BYTES } from "./primitives";
import type { Bytes } from "./encoding";
import type { ExchangeKey, SigningKey } from "./keyTypes";

/** A one-time public key, then the room key and its tag. */
export const WRAP_BYTES = 32 + 32 + TAG_BYTES;

const digest = field.bytes(32);
const key = keySchema<SigningKey>();
const exchangeKey = keySchema<ExchangeKey>();
const sealedKey = field.bytes(SEALED_KEY_BYTES);

const member = z.object({
  id: field.id,
  signingKey: key,
  exchangeKey,
  joinedAt: field.time,
  /** Names one unbroken membership; a leave ends exactly this one. */
  stay: field.id,
});
const invite = z.object({
  id: field.id,
  key,
  createdAt: field.time,
  wrap: sealedKey,
});
const link = z.object({
  adminKey: key,
  from: field.count,
  signature: field.bytes(64),
});

const common = z.object({
  roomId: field.uuid,
  number: field.count.min(1),
  previous: field.hash.nullable(),
  foundingKey: key,
  succession: z.array(link).min(1).max(LIMITS.admins),
  kind: z.enum(["group", "direct"]),
  commitment: digest,
  details: field.bytesUpTo(LIMITS.frameBytes),
  madeAt: field.time,
});

export const epochSchema = common.extend({
  /** Other epochs that this one settles: forks, and requests that were given up. */
  merges: z.array(field.hash).max(2 * LIMITS.forks),
  /** The last `seq` that the admin had seen. */
  after: field.count,
  added: z.array(member).max(LIMITS.members),
  removed: z.array(field.id),
  rosterHash: digest,
  nicknamesHash: digest,
  /** An invite's `after` is that of the epoch that made it. */
  invites: z
    .array(invite.extend({ after: field.count }))
    .max(LIMITS.liveInvites),
  /** The last wipe: its epoch, and the `seq` up to which it erases. */
  wipe: z.object({ number: field.count, through: field.count }).nullable(),
  /** The least version that may sign the next epoch. */
  nextVersion: field.count.min(2),
});

const part = field.bytesUpTo(LIMITS.frameBytes).optional();

/** What travels beside an epoch, unsigned: its hashes and commitment vouch for it. */
export const annexSchema = z.object({
  /** On the way to the server, everyone's. */
  wraps: part,
  /** One member's own. */
  wrap: field.bytes(WRAP_BYTES).optional(),
  roster: part,
  nicknames: part,
});

const epochV1 = common.extend({
  roster: z.array(member.extend({ wrap: sealedKey })).max(LIMITS.members),
  invites: z.array(invite).max(LIMITS.liveInvites),
  accounts: z.array(digest),
  ephemeralKey: exchangeKey,
  wipe: z.boolean(),
});

type Written = z.infer<typeof epochSchema>;
/** Null where version 1 said nothing. */
type OrNull<T, K extends keyof T> = Omit<T, K> & { [P in K]: T[P] | null };

export type Member = z.infer<typeof member>;
export type SuccessionLink = z.infer<typeof link>;
export type RoomKind = Written["kind"];
export type Wipe = NonNullable<Written["wipe"]>;
type WrappedInvite = OrNull<Written["invites"][number], "after">;
export type LiveInvite = Omit<WrappedInvite, "wrap">;
export type Epoch = OrNull<
  Omit<Written, "invites" | "wipe">,
  "after" | "rosterHash" | "nicknamesHash"
> & { invites: WrappedInvite[]; wipe: OrNull<Wipe, "through"> | null };
export type Annex = z.infer<typeof annexSchema> & {
  inline?: Pick<z.infer<typeof epochV1>, "roster" | "ephemeralKey">;
};

/** A stored epoch of version 1, in today's shape. */
export function readEpochV1(body: Bytes): { fields: Epoch; annex: Annex } {
  const {
    roster,
    ephemeralKey,
    invites,
    wipe,
    accounts: _accounts,
    ...shared
  } = parse(epochV1, body);
  return {
    fields: {
      ...shared,
      merges: [],
      after: null,
      added: [],
      removed: [],
      rosterHash: null,
      nicknamesHash: null,
      invites: invites.map((it) => ({ ...it, after: null })),
      wipe: wipe ? { number: shared.number, through: null } : null,
      nextVersion: 1,
    },
    annex: { inline: { roster, ephemeralKey } },
  };
}

export const isWipe = ({ wipe, number }: Epoch) => wipe?.number === number;
