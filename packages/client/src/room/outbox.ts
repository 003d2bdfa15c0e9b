import { envelopeId, RETENTION_MS, sealEnvelope } from "@alcove/protocol";
import { attachmentIn } from "../files/naming";
import { keyOfEpoch } from "./ledger";
import { discardFileOf, noteActivity } from "./state";
import type { OutboxEntry, StoredMessage } from "./model";
import type { RoomState } from "./state";
import type {
  Body,
  Bytes,
  Envelope,
  MessageRef,
  Signed,
} from "@alcove/protocol";

function referenceIn({ body }: OutboxEntry): MessageRef | undefined {
  if ("target" in body) return body.target;
  return "replyTo" in body ? body.replyTo : undefined;
}

export function enqueue(room: RoomState, body: OutboxEntry["body"]): string {
  const salt = room.ports.crypto.random(16);
  const id = envelopeId(room.ports.crypto, room.id, room.me.id, salt);
  const queuedAt = room.serverNow();
  room.outbox.edit().push({
    id,
    salt,
    body,
    queuedAt,
    wasTransmitted: false,
    isCancelled: false,
    failure: null,
  });
  if (!("target" in body)) noteActivity(room, queuedAt);
  return id;
}

export function dropEntries(
  room: RoomState,
  isDropped: (entry: OutboxEntry) => boolean,
): void {
  const kept = room.outbox.value.filter((entry) => !isDropped(entry));
  if (kept.length < room.outbox.value.length) room.outbox.set(kept);
}

/** The log has this envelope, so whatever refers to it learns its `seq`. */
export function settleOutbox(
  room: RoomState,
  { id, salt, sentAt }: Envelope,
  seq: number,
): void {
  const entry = room.outbox.value.find((queued) => queued.id === id);
  if (!entry) return;
  dropEntries(room, (queued) => queued === entry);
  for (const reference of room.outbox.value.map(referenceIn))
    if (reference?.id === id) reference.seq = seq;
  if (room.draft.value.replyTo?.id === id)
    room.draft.edit().replyTo = { id, seq };
  if (entry.isCancelled)
    enqueue(room, { type: "delete", target: { id, seq }, salt, sentAt });
}

/** Withdraws a queued message, with its reactions and the quotes of it. */
export function cancelEntry(room: RoomState, entry: OutboxEntry): void {
  const { id } = entry;
  room.outbox.edit();
  discardFileOf(room, entry.body);
  Object.assign(entry, { isCancelled: true, body: { type: "text", text: "" } });
  dropEntries(
    room,
    (queued) =>
      (queued === entry && !entry.wasTransmitted) ||
      ("target" in queued.body && queued.body.target.id === id),
  );
  for (const { body } of room.outbox.value)
    if ("replyTo" in body && body.replyTo?.id === id) delete body.replyTo;
  if (room.draft.value.replyTo?.id === id) room.draft.edit().replyTo = null;
  room.history.hasErased = true;
}

/** What may have been wiped, or speaks of what was, must not come back. */
export function forgetWipedEntries(room: RoomState): void {
  const gone = new Set<string>();
  for (const entry of room.outbox.value) {
    const reference = referenceIn(entry);
    const refersToWiped =
      reference && (reference.seq > 0 || gone.has(reference.id));
    if (entry.wasTransmitted || refersToWiped) gone.add(entry.id);
  }
  dropEntries(room, ({ id }) => gone.has(id));
}

/** Null while this device lacks the newest epoch that it knows of, or its key. */
export function sealingKey(room: RoomState) {
  const key = keyOfEpoch(room.ledger.value.epochs.at(-1));
  const anchor = room.backupEntry()?.anchor?.number ?? 0;
  return key && key.number >= anchor ? key : null;
}

export function sealNow(
  room: RoomState,
  body: Body,
  salt: Bytes,
  expiresAt?: number | null,
): Signed<"envelope"> | null {
  const epoch = sealingKey(room);
  const sentAt = room.serverNow();
  const retention = RETENTION_MS[room.ledger.value.settings.retention];
  return (
    epoch &&
    sealEnvelope(room.ports.crypto, {
      roomId: room.id,
      sender: room.me,
      epoch,
      salt,
      after: room.summary.value.cursor,
      sentAt,
      expiresAt:
        expiresAt === undefined ? retention && sentAt + retention : expiresAt,
      body,
    })
  );
}

/** What is to go next. A failed entry, and whatever refers to it, holds nothing up. */
export const nextInLine = ({ outbox }: RoomState) =>
  outbox.value.find(
    (entry) =>
      !entry.failure && !entry.isCancelled && referenceIn(entry)?.seq !== 0,
  );

/** Seals the first entry that can go, under the key of this moment. */
export async function sealNext(
  room: RoomState,
): Promise<Signed<"envelope"> | null> {
  // We are caught up, so a cancelled entry that is still here never landed.
  dropEntries(room, (entry) => entry.isCancelled);
  const entry = nextInLine(room);
  if (!entry || attachmentIn(entry.body)?.blobId === "") return null;
  let expiresAt: number | null | undefined;
  if ("target" in entry.body) {
    const target = (await room.history.message(entry.body.target))?.entry;
    if (!target || target.body.type === "deleted") {
      dropEntries(room, (queued) => queued === entry);
      return sealNext(room);
    }
    expiresAt = target.expiresAt;
  }
  const record = sealNow(room, entry.body, entry.salt, expiresAt);
  if (record && !entry.wasTransmitted) {
    room.outbox.edit();
    entry.wasTransmitted = true;
  }
  return record;
}

/** My own message that the outbox holds, as the timeline would store it. */
export function queuedMessages({ outbox, me }: RoomState) {
  return outbox.value.flatMap(({ id, salt, body, queuedAt, ...entry }) => {
    if (entry.isCancelled || "target" in body || "value" in body) return [];
    const message: StoredMessage = {
      kind: "message",
      seq: 0,
      id,
      senderId: me.id,
      salt,
      sentAt: queuedAt,
      expiresAt: null,
      deadline: null,
      body,
    };
    return { message, failure: entry.failure };
  });
}

export const queuedDelete = ({ outbox }: RoomState, id: string) =>
  outbox.value.find(
    ({ body }) => body.type === "delete" && body.target.id === id,
  );

/** My own delete shows at once, before the server has it. */
export const shownBody = (
  room: RoomState,
  { id, body }: StoredMessage,
): StoredMessage["body"] =>
  queuedDelete(room, id)?.failure === null ? { type: "deleted" } : body;
