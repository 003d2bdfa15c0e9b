import { afterSetting, LIMITS, Refusal } from "@alcove/protocol";
import { crypto } from "../crypto";
import type { Admission, Batch, Return } from "./batch";
import type { RoomState } from "./roomStates";
import type { Envelope, Signed } from "@alcove/protocol";

/** What is held while the admin signs a wipe again. */
export const contentOf = (epochHash: string) => `${epochHash} content`;

/**
 * Stands for a message that was deleted while it was lost. It begins like the
 * message's id, so one query finds both, and it bars only the deleter's own.
 */
const tombstoneOf = (id: string, senderId: string) => `${id} ${senderId}`;

/** A blob is claimed once, by its uploader, in its own room. */
async function isClaimable(batch: Batch, id: string, envelope: Envelope) {
  const blob = await batch.tables.blobs.findLive(id, batch.stores.expiryNow());
  return (
    blob?.roomId === envelope.roomId &&
    blob.uploaderId === envelope.senderMemberId &&
    !blob.envelopeId &&
    !batch.claimed.has(id)
  );
}

/** Its sender uploads these again, under the ids that readers know. */
async function findLostBlobs(batch: Batch, envelope: Envelope) {
  const lost: string[] = [];
  for (const id of envelope.blobIds) {
    const blob = await batch.tables.blobs.findLive(
      id,
      batch.stores.expiryNow(),
    );
    if (blob?.envelopeId !== envelope.id) lost.push(id);
  }
  return lost;
}

/** Anyone in the room may give back a setting or a delete, but only their own message. */
function requireGiver(state: RoomState, envelope: Envelope, returned: Return) {
  const { members } = state.governance;
  const { senderMemberId: senderId, replaces } = envelope;
  if (!members[returned.giverId ?? ""] || !(members[senderId] || replaces))
    throw new Refusal("not-member");
  if (envelope.class === "receipt") throw new Refusal("malformed");
  if (envelope.class === "content" && !replaces)
    if (senderId !== returned.giverId) throw new Refusal("not-yours");
}

function wasErased(
  batch: Batch,
  { governance: { wipe } }: RoomState,
  envelope: Envelope,
  { was }: Return,
): boolean {
  if (!batch.isLost(envelope.roomId, was)) return true;
  if (!wipe) return false;
  return envelope.class === "setting"
    ? envelope.epoch < wipe.number
    : was <= wipe.through;
}

/** Throws a `Refusal`, and then has changed nothing. */
export async function admitEnvelope(
  batch: Batch,
  record: Signed<"envelope">,
  returned?: Return,
): Promise<Admission> {
  const { fields: envelope, bytes } = record;
  const { id, roomId, senderMemberId: senderId, class: kind } = envelope;
  const { expiresAt, replaces, blobIds } = envelope;
  const { tables, rules, stores } = batch;
  const state = batch.states.get(roomId);
  if (!state) throw new Refusal("unknown-room");
  let { governance, controlHead, usedBytes } = state;
  if (returned) requireGiver(state, envelope, returned);
  else if (!governance.members[senderId]) throw new Refusal("not-member");

  const earlier =
    batch.find(roomId, id) ?? batch.find(roomId, tombstoneOf(id, senderId));
  if (earlier && !returned) return { seq: earlier.was ?? earlier.seq };
  if (earlier) {
    const lostBlobs = earlier.size ? await findLostBlobs(batch, envelope) : [];
    return { seq: earlier.seq, lostBlobs };
  }
  if (returned && wasErased(batch, state, envelope, returned))
    return { seq: returned.was };
  if (!returned && envelope.epoch !== governance.number)
    throw new Refusal("stale-epoch");
  if (kind === "receipt") {
    // Receipts need no order among themselves, so they use up no `seq`.
    const seq = state.head;
    batch.write(
      tables.receipts.replace(roomId, senderId, { seq, record: bytes }),
    );
    return { seq, delivery: { seq, record } };
  }

  const seq = batch.nextSeq(roomId, returned);
  // Whoever gives it back cannot move it below what its sender had seen.
  if ((envelope.after ?? 0) >= (returned?.was ?? seq))
    throw new Refusal("malformed");
  const { hash, settings } = governance;
  if (rules.isHeld(kind === "setting" ? hash : contentOf(hash)))
    throw new Refusal("busy");
  if (kind === "setting") {
    if ((settings[senderId] ?? 0) >= LIMITS.settingsPerEpoch)
      throw new Refusal("too-many-settings");
    governance = afterSetting(crypto, governance, record);
    controlHead = seq;
  }
  const target = replaces ? batch.find(roomId, replaces) : undefined;
  if (target && (target.senderId !== senderId || target.kind !== "content"))
    throw new Refusal("not-yours");
  const claimable: string[] = [];
  for (const blobId of blobIds)
    if (await isClaimable(batch, blobId, envelope)) claimable.push(blobId);
    else if (!returned) throw new Refusal("unknown-blob");
  const freed = target?.size ?? 0;
  await stores.guard.storage.take(usedBytes, bytes.length, freed > 0);

  if (replaces && target) batch.blank(roomId, replaces, target);
  for (const blobId of claimable) {
    batch.claimed.add(blobId);
    // The copy may have caught its upload halfway.
    if (returned) batch.erase(tables.blobs.condemn(blobId));
    else batch.write(tables.blobs.claim(blobId, id, expiresAt));
  }
  usedBytes += bytes.length - freed;
  const next = { governance, controlHead, epochSeq: state.epochSeq, usedBytes };
  const was = returned?.was;
  const row = { seq, was: was ?? null, id, kind, senderId, expiresAt, bytes };
  batch.moveTo(roomId, next, seq);
  batch.insert(roomId, row);
  if (kind === "content") batch.spoken.add(roomId);
  const barred = replaces && !target && tombstoneOf(replaces, senderId);
  if (barred && !batch.find(roomId, barred)) {
    const tombstone = { id: barred, bytes: null };
    batch.moveTo(roomId, next, seq + 1);
    batch.insert(roomId, { ...row, ...tombstone, seq: seq + 1 });
  }
  const lostBlobs = returned && (await findLostBlobs(batch, envelope));
  return { seq, delivery: { seq, was, record }, lostBlobs };
}
