import { z } from "zod";
import { sign, verify } from "./curves";
import { field, labelled, pack, parse, toHex } from "./encoding";
import { keySchema } from "./keyTypes";
import { LIMITS } from "./limits";
import { hash, NONCE_BYTES, SEALED_KEY_BYTES } from "./primitives";
import type { SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { ExchangeKey, SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";

const RECORD_VERSION = 1;
const digest = field.bytes(32);
const key = keySchema<SigningKey>();
const exchangeKey = keySchema<ExchangeKey>();
const wrap = field.bytes(SEALED_KEY_BYTES);

const member = z.object({
  id: field.id,
  signingKey: key,
  exchangeKey,
  joinedAt: field.time,
  /** Names one unbroken membership; a leave ends exactly this one. */
  stay: field.id,
});
const invite = z.object({ id: field.id, key, createdAt: field.time });
const link = z.object({
  adminKey: key,
  from: field.count,
  signature: field.bytes(64),
});
const roomKindSchema = z.enum(["group", "direct"]);

const bodies = {
  epoch: z.object({
    roomId: field.uuid,
    number: field.count.min(1),
    previous: field.hash.nullable(),
    foundingKey: key,
    succession: z.array(link).min(1).max(LIMITS.admins),
    kind: roomKindSchema,
    roster: z.array(member.extend({ wrap })).max(LIMITS.members),
    invites: z.array(invite.extend({ wrap })).max(LIMITS.liveInvites),
    accounts: z.array(digest),
    ephemeralKey: exchangeKey,
    commitment: digest,
    details: field.bytesUpTo(LIMITS.frameBytes),
    wipe: z.boolean(),
    madeAt: field.time,
  }),
  join: z.object({
    roomId: field.uuid,
    epochHash: field.hash,
    inviteKey: key,
    signingKey: key,
    exchangeKey,
    joinedAt: field.time,
    sealedSecret: wrap,
    sealedNickname: field.bytesUpTo(512),
  }),
  leave: z.object({
    roomId: field.uuid,
    signingKey: key,
    stay: field.id,
    leftAt: field.time,
  }),
  envelope: z.object({
    id: field.uuid,
    roomId: field.uuid,
    senderMemberId: field.id,
    salt: field.bytes(16),
    epoch: field.count,
    class: z.enum(["content", "setting", "receipt"]),
    after: field.count.nullable(),
    sentAt: field.time,
    expiresAt: field.time.nullable(),
    blobIds: z.array(field.id).max(4),
    replaces: field.uuid.nullable(),
    nonce: field.bytes(NONCE_BYTES),
    ciphertext: field.bytesUpTo(LIMITS.envelopeBytes),
  }),
};

const wrapper = z.tuple([
  z.literal(RECORD_VERSION),
  z.enum(["epoch", "join", "leave", "envelope"]),
  field.bytesUpTo(LIMITS.frameBytes),
  z.array(field.bytes(64)).min(1).max(2),
]);

export type RecordType = keyof typeof bodies;
export type Fields<T extends RecordType> = z.infer<(typeof bodies)[T]>;
export type Epoch = Fields<"epoch">;
export type Join = Fields<"join">;
export type Envelope = Fields<"envelope">;
export type Member = z.infer<typeof member>;
export type LiveInvite = z.infer<typeof invite>;
export type SuccessionLink = z.infer<typeof link>;
export type RoomKind = z.infer<typeof roomKindSchema>;

export interface Signed<T extends RecordType> {
  type: T;
  fields: Fields<T>;
  /** The bytes that are hashed and signed, exactly as the author wrote them. */
  body: Bytes;
  signatures: Bytes[];
  bytes: Bytes;
}
export type ControlRecord = Signed<"epoch"> | Signed<"join"> | Signed<"leave">;
export type LogRecord = ControlRecord | Signed<"envelope">;

export function writeRecord<T extends RecordType>(
  type: T,
  fields: Fields<T>,
  ...signers: SigningKeys[]
): Signed<T> {
  const body = pack(fields);
  const signatures = signers.map((keys) => sign(keys, labelled(type, body)));
  const bytes = pack([RECORD_VERSION, type, body, signatures]);
  return { type, fields, body, signatures, bytes };
}

/** Checks the shape only. Throws a `Refusal`. */
export function readRecord(bytes: Bytes): LogRecord {
  const [, type, body, signatures] = parse(wrapper, bytes);
  const fields = parse<unknown>(bodies[type], body);
  return { type, fields, body, signatures, bytes } as LogRecord;
}

export const recordHash = (crypto: Primitives, record: LogRecord) =>
  toHex(hash(crypto, `${record.type}-hash`, record.body));

export async function isSignedBy(
  crypto: Primitives,
  record: LogRecord,
  ...publicKeys: SigningKey[]
): Promise<boolean> {
  if (record.signatures.length !== publicKeys.length) return false;
  const message = labelled(record.type, record.body);
  for (const [index, publicKey] of publicKeys.entries())
    if (!(await verify(crypto, publicKey, message, record.signatures[index])))
      return false;
  return true;
}
