import { attachmentIn } from "../files/naming";
import { firstReadableEpoch } from "../room/ledger";
import { queuedMessages, shownBody } from "../room/outbox";
import { excerptOf } from "../room/preview";
import { isPastExpiry } from "../room/state";
import type { Names } from "../room/names";
import type { RoomState } from "../room/state";
import type { Quote } from "./rows";
import type { MessageRef } from "@alcove/protocol";

/** Drawn from this device's own copy of the original, never from the reply. */
export async function resolveQuote(
  state: RoomState,
  names: Names,
  { id, seq }: MessageRef,
): Promise<Quote> {
  const ref = { id, seq };
  const original =
    seq === 0
      ? queuedMessages(state).find(({ message }) => message.id === id)?.message
      : (await state.history.message(ref))?.entry;
  if (!original) {
    const first = firstReadableEpoch(state.ledger.value);
    if (seq > 0 && first && seq < first.seq)
      return { ref, state: first.isWipe ? "gone" : "before-invite" };
    const isComing = seq > 0 && seq <= state.summary.value.backfill;
    return { ref, state: isComing ? "loading" : "gone" };
  }
  const { senderId } = original;
  const body = shownBody(state, original);
  if (isPastExpiry(state, original.expiresAt)) return { ref, state: "gone" };
  if (body.type === "deleted") return { ref, state: "deleted" };
  return {
    ref,
    state: "shown",
    author: senderId === state.me.id ? null : (names[senderId] ?? ""),
    type: body.type,
    excerpt: excerptOf(body),
    attachment: attachmentIn(body),
  };
}
