import { z } from "zod";
import { sign, verify } from "./curves";
import { field, labelled, pack, parse, toHex } from "./encoding";
import { annexSchema, epochSchema, readEpochV1 } from "./epochFormats";
import { keySchema } from "./keyTypes";
import { LIMITS, RECORD_BYTES } from "./limits";
import { hash, NONCE_BYTES, SEALED_KEY_BYTES } from "./primitives";
import { Refusal } from "./refusals";
import type { SigningKeys } from "./curves";
import type { Bytes } from "./encoding";
import type { Annex, Epoch } from "./epochFormats";
import type { ExchangeKey, SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";

/** The format in which each type is written. */
export const RECORD_VERSIONS = { epoch: 2, join: 1, leave: 1, envelope: 1 };

const key = keySchema<SigningKey>();

const bodies = {
  epoch: epochSchema as z.ZodType<Epoch>,
  join: z.object({
    roomId: field.uuid,
    epochHash: field.hash,
    inviteKey: key,
    signingKey: key,
    exchangeKey: keySchema<ExchangeKey>(),
    joinedAt: field.time,
    sealedSecret: field.bytes(SEALED_KEY_BYTES),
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
  field.count,
  z.enum(["epoch", "join", "leave", "envelope"]),
  field.bytesUpTo(LIMITS.frameBytes),
  z.array(field.bytes(64)).min(1).max(2),
  annexSchema.optional(),
]);

export type RecordType = keyof typeof bodies;
export type Fields<T extends RecordType> = z.infer<(typeof bodies)[T]>;
export type Join = Fields<"join">;
export type Envelope = Fields<"envelope">;

export interface Signed<T extends RecordType> {
  version: number;
  type: T;
  fields: Fields<T>;
  /** The bytes that are hashed and signed, exactly as the author wrote them. */
  body: Bytes;
  signatures: Bytes[];
  /** Only an epoch has one. */
  annex?: Annex;
  bytes: Bytes;
}
export type ControlRecord = Signed<"epoch"> | Signed<"join"> | Signed<"leave">;
export type LogRecord = ControlRecord | Signed<"envelope">;

/** Keeps a body from being passed off as one of another format. */
const labelOf = ({ type, version }: Pick<LogRecord, "type" | "version">) =>
  version === 1 ? type : `${type}-${version}`;

export function writeRecord<T extends RecordType>(
  type: T,
  fields: Fields<T>,
  ...signers: SigningKeys[]
): Signed<T> {
  const version = RECORD_VERSIONS[type];
  const body = pack(fields);
  const message = labelled(labelOf({ type, version }), body);
  const signatures = signers.map((keys) => sign(keys, message));
  const bytes = pack([version, type, body, signatures]);
  return { version, type, fields, body, signatures, bytes };
}

/** Checks the shape only. Throws a `Refusal`. */
export function readRecord(bytes: Bytes): LogRecord {
  const [version, type, body, signatures, annex] = parse(wrapper, bytes);
  if (version === 1 && annex) throw new Refusal("malformed");
  if (type === "epoch" && version === 1)
    return { version, type, body, signatures, bytes, ...readEpochV1(body) };
  if (version !== RECORD_VERSIONS[type]) throw new Refusal("malformed");
  const fields = parse<unknown>(bodies[type], body);
  return { version, type, fields, body, signatures, annex, bytes } as LogRecord;
}

/** The epoch with this in place of its annex. Version 1 holds it all in its body. */
export function withAnnex(
  record: Signed<"epoch">,
  annex?: Annex,
): Signed<"epoch"> {
  const { version, type, body, signatures } = record;
  if (version === 1) return record;
  const parts = [version, type, body, signatures, ...(annex ? [annex] : [])];
  return { ...record, annex, bytes: pack(parts) };
}

/** For a server to ask of what is new. Stored records hold at any size. */
export function isOversized(record: LogRecord): boolean {
  if (record.type === "epoch")
    return record.version > 1 && record.body.length > RECORD_BYTES.epoch;
  const kind =
    record.type !== "envelope"
      ? record.type
      : record.fields.replaces
        ? "delete"
        : record.fields.class;
  return record.bytes.length > RECORD_BYTES[kind];
}

export const recordHash = (crypto: Primitives, record: LogRecord) =>
  toHex(hash(crypto, `${labelOf(record)}-hash`, record.body));

export async function isSignedBy(
  crypto: Primitives,
  record: LogRecord,
  ...publicKeys: SigningKey[]
): Promise<boolean> {
  if (record.signatures.length !== publicKeys.length) return false;
  const message = labelled(labelOf(record), record.body);
  for (const [index, publicKey] of publicKeys.entries())
    if (!(await verify(crypto, publicKey, message, record.signatures[index])))
      return false;
  return true;
}
