import { hasFile, isSetting } from "./bodies";
import { labelled, pack, pad, unpad, uuidFromHash } from "./encoding";
import { hash, NONCE_BYTES, tryDecrypt } from "./primitives";
import { isSignedBy, writeRecord } from "./records";
import { Refusal } from "./refusals";
import type { Body } from "./bodies";
import type { Bytes } from "./encoding";
import type { MemberKeys } from "./keys";
import type { RoomKey, SigningKey } from "./keyTypes";
import type { Primitives } from "./primitives";
import type { Envelope, Signed } from "./records";

export interface EpochKey {
  number: number;
  hash: string;
  key: RoomKey;
}

export const envelopeId = (
  crypto: Primitives,
  roomId: string,
  senderId: string,
  salt: Bytes,
) => uuidFromHash(hash(crypto, "envelope-id", roomId, senderId, salt));

const context = (
  envelope: Pick<Envelope, "roomId" | "senderMemberId" | "id">,
  epoch: EpochKey,
) =>
  labelled(
    "envelope-body",
    envelope.roomId,
    epoch.hash,
    envelope.senderMemberId,
    envelope.id,
  );

function classOf(body: Body): Envelope["class"] {
  if (body.type === "receipt") return "receipt";
  return isSetting(body) ? "setting" : "content";
}

export interface EnvelopeInput {
  roomId: string;
  sender: MemberKeys;
  epoch: EpochKey;
  salt: Bytes;
  after: number;
  sentAt: number;
  expiresAt: number | null;
  body: Body;
}

export function envelopeFields(
  crypto: Primitives,
  {
    roomId,
    sender,
    epoch,
    salt,
    after,
    sentAt,
    expiresAt,
    body,
  }: EnvelopeInput,
): Envelope {
  const id = envelopeId(crypto, roomId, sender.id, salt);
  const address = { id, roomId, senderMemberId: sender.id };
  const kind = classOf(body);
  const nonce = crypto.random(NONCE_BYTES);
  const plain = pad(pack(body));
  return {
    ...address,
    salt,
    epoch: epoch.number,
    class: kind,
    // On a receipt it would tell the server how far its sender has read.
    after: kind === "receipt" ? null : after,
    sentAt,
    expiresAt: kind === "content" ? expiresAt : null,
    blobIds: hasFile(body) ? [body.attachment.blobId] : [],
    replaces: body.type === "delete" ? body.target.id : null,
    nonce,
    ciphertext: crypto.encrypt(
      epoch.key,
      nonce,
      context(address, epoch),
      plain,
    ),
  };
}

export const sealEnvelope = (crypto: Primitives, input: EnvelopeInput) =>
  writeRecord("envelope", envelopeFields(crypto, input), input.sender);

/** Throws a `Refusal` unless the holder of `senderKey` wrote this envelope. */
export async function checkEnvelope(
  crypto: Primitives,
  record: Signed<"envelope">,
  senderKey: SigningKey,
): Promise<void> {
  const { fields } = record;
  const { id, roomId, senderMemberId, salt, after } = fields;
  if (!(await isSignedBy(crypto, record, senderKey)))
    throw new Refusal("bad-signature");
  const usesContentFields =
    fields.expiresAt !== null ||
    fields.replaces !== null ||
    fields.blobIds.length > 0;
  if (
    id !== envelopeId(crypto, roomId, senderMemberId, salt) ||
    (after === null) !== (fields.class === "receipt") ||
    (usesContentFields && fields.class !== "content")
  )
    throw new Refusal("malformed");
}

/** The body's bytes, or null if they were not sealed under this key. */
export const openEnvelope = (
  crypto: Primitives,
  envelope: Envelope,
  epoch: EpochKey,
) =>
  unpad(
    tryDecrypt(
      crypto,
      epoch.key,
      envelope.nonce,
      context(envelope, epoch),
      envelope.ciphertext,
    ),
  );
