import { isMessage, placeIn } from "@alcove/protocol";
import { forgetMessages, scheduleExpiry } from "../store/expiry";
import { attachmentIn } from "../store/fileNames";
import { shortened } from "../store/model";
import { isUnread, noteActivity } from "../store/state";
import { addLine } from "./lines";
import type { StoredMessage } from "../store/model";
import type { RoomState } from "../store/state";
import type { Logged, MessageRef, Signed } from "@alcove/protocol";

/** An envelope, and where the log has it. */
export interface Arrival extends Logged {
  record: Signed<"envelope">;
}

/** Writes a message, or a new version of one, into the history and the counts. */
export async function storeMessage(
  state: RoomState,
  message: StoredMessage,
): Promise<void> {
  const earlier = await state.history.put(message);
  if (earlier?.kind === "message") {
    if (earlier.body.type === "deleted") return;
    if (message.body.type === "deleted")
      state.summary.discardFile(attachmentIn(earlier.body));
  }
  state.summary.noteMessage(
    message,
    Number(isUnread(state, message)) -
      Number(!!earlier && isUnread(state, earlier)),
  );
  noteActivity(state, message.sentAt);
}

/** Takes out a message that no key had opened. False if there is none. */
export async function dropPlaceholder(state: RoomState, ref: MessageRef) {
  const { entry } = await state.history.find(ref);
  if (entry?.body.type !== "unreadable" || entry.body.bytes) return false;
  await state.history.remove(entry);
  await forgetMessages(state, [entry]);
  return true;
}

/** Keeps the signed record, to give it back to a server or to read it after an upgrade. */
export const keepEnvelope = (
  state: RoomState,
  arrival: Arrival,
  isUnknown = false,
) =>
  state.history.keepEnvelope({
    id: arrival.record.fields.id,
    seq: placeIn(arrival),
    loggedAt: arrival.seq,
    deadline: scheduleExpiry(state, arrival.record.fields),
    bytes: arrival.record.bytes,
    isUnknown,
  });

/** A message that lands behind the reader's marker would pass unseen. */
async function announceIfLate(state: RoomState, { seq, was, record }: Arrival) {
  const { summary, history, me } = state;
  const { read, latest, cursor } = summary.value;
  const { senderMemberId: by, sentAt: time } = record.fields;
  const behind = Math.min(read?.seq ?? 0, latest?.seq ?? 0);
  const isOutOfTurn = was !== undefined || seq <= summary.value.heldThrough;
  if (by === me.id || !isOutOfTurn || seq <= cursor || (was ?? seq) >= behind)
    return;
  let isSaid = false;
  await history.walk("older", latest?.seq ?? 0, Infinity, ({ entry }) => {
    isSaid ||=
      entry.kind === "line" &&
      entry.event.type === "returned" &&
      entry.senderId === by;
    return !isSaid;
  });
  const of = shortened(record.fields.id);
  const moment = { seq: Math.max(seq, latest?.seq ?? 0), by, time, of };
  if (!isSaid) await addLine(state, moment, { type: "returned", from: time });
}

export async function takeMessage(
  state: RoomState,
  arrival: Arrival,
  written: StoredMessage["body"],
  epochHash: string,
): Promise<void> {
  const { history, summary, me } = state;
  const { fields } = arrival.record;
  const { id, senderMemberId: senderId, salt, sentAt, expiresAt } = fields;
  const seq = placeIn(arrival);
  const deadline = scheduleExpiry(state, fields);
  const message: StoredMessage = {
    kind: "message",
    seq,
    id,
    senderId,
    salt,
    sentAt,
    expiresAt,
    deadline,
    body: written,
    sealedUnder: senderId === me.id ? shortened(epochHash) : undefined,
  };
  if (isMessage(written) && written.previous) {
    const { previous, ...body } = written;
    message.body = body;
    const [previousId, , endsAt] = previous;
    const isLive = endsAt === null || endsAt > state.serverNow();
    if (isLive && !(await history.seen.has(previousId)))
      message.previous = previous;
  }
  if (arrival.was !== undefined) message.loggedAt = arrival.seq;
  if (senderId === me.id) summary.noteOwnMessage([id, seq, expiresAt]);
  if (seq < (summary.value.read?.seq ?? 0))
    await announceIfLate(state, arrival);
  await storeMessage(state, message);
}
