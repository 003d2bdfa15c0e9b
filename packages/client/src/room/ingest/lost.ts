// What a device holds that its server has lost. Each such message and kept
// envelope is marked, until the log has it again.
import { isInGap, placeIn } from "@alcove/protocol";
import { forgetMessages } from "../store/expiry";
import { storeMessage } from "./messages";
import type { KeptEnvelope, StoredMessage } from "../store/model";
import type { RoomState } from "../store/state";
import type { Span } from "../store/summary";
import type { Arrival } from "./messages";
import type { Gap, MessageRef } from "@alcove/protocol";

/** Where the log has a message, or null while it is lost. */
export const loggedAt = (message: StoredMessage) =>
  message.loggedAt === undefined ? message.seq : message.loggedAt;

export async function markLost(state: RoomState, gaps: Gap[]): Promise<void> {
  const { history, summary } = state;
  const isLost = (seq: number | null) => seq === null || isInGap(gaps, seq);
  const spans: Span[] = [];
  for (const [after, next] of gaps) {
    const lost: number[] = [];
    await history.revise(after + 1, next - 1, {
      message(message) {
        if (message.body.type === "deleted" || !isLost(loggedAt(message)))
          return;
        lost.push(message.seq);
        return { loggedAt: null };
      },
      envelope(kept) {
        if (!isLost(kept.loggedAt)) return;
        lost.push(kept.seq);
        return { loggedAt: null };
      },
    });
    lost.sort((a, b) => a - b);
    if (lost.length > 0) spans.push([lost[0] ?? 0, lost.at(-1) ?? 0]);
  }
  summary.setLost(spans);
}

/** The newest `seq` that both this device and the log have, as far as its messages tell. */
export async function lastShared({ history }: RoomState, gaps: Gap[]) {
  let shared = 0;
  await history.walk("older", 0, Infinity, ({ entry }) => {
    // A delete may claim any place for its target.
    const seq =
      entry.kind === "message" && entry.body.type !== "deleted"
        ? loggedAt(entry)
        : null;
    if (seq !== null && !isInGap(gaps, seq)) shared = seq;
    return shared === 0;
  });
  return shared;
}

/** The log has it at `seq` now. False if the device has no such thing at that place. */
export async function markFound(
  { history }: RoomState,
  ref: MessageRef,
  seq: number,
): Promise<boolean> {
  let isHeld = false;
  const find = (item: StoredMessage | KeptEnvelope) => {
    isHeld ||= item.id === ref.id;
    const isLost = item.id === ref.id && item.loggedAt === null;
    return isLost ? { loggedAt: seq } : undefined;
  };
  await history.revise(ref.seq, ref.seq, { message: find, envelope: find });
  return isHeld;
}

/** Its sender never heard the ack, and has sent it anew: everyone is to have it in one place. */
async function move(state: RoomState, from: StoredMessage, to: Arrival) {
  const { history, outbox, draft } = state;
  const ref = { id: from.id, seq: placeIn(to) };
  await history.remove(from);
  await forgetMessages(state, [from], { keepFiles: true });
  await storeMessage(state, { ...from, ...ref, loggedAt: to.seq });
  outbox.follow(ref);
  draft.follow(ref.id, ref);
}

/** For an envelope that the device has had before. */
export async function meetAgain(state: RoomState, arrival: Arrival) {
  const { history, summary, me } = state;
  const { id, senderMemberId } = arrival.record.fields;
  const { lost, receipt } = summary.value;
  if (lost.length === 0) return;
  const seq = placeIn(arrival);
  if (await markFound(state, { id, seq }, arrival.seq)) {
    // A receipt covers only what the log held for its sender at the time.
    if (senderMemberId !== me.id && seq <= (receipt?.readUpTo.seq ?? 0))
      summary.oweReceiptFrom(arrival.seq);
    return;
  }
  const copies: StoredMessage[] = [];
  for (const [low, high] of lost)
    await history.walk("newer", low, high, ({ entry }) => {
      if (entry.kind === "message" && entry.id === id) copies.push(entry);
      return copies.length === 0;
    });
  const [copy] = copies;
  if (copy && loggedAt(copy) === null) await move(state, copy, arrival);
}
