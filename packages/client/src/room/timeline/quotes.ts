import { excerptOf, nameOf } from "../ingest/preview";
import { findMessage } from "../ingest/relations";
import { attachmentIn } from "../store/fileNames";
import { isExpired } from "../store/state";
import type { LocalRef } from "../store/model";
import type { RoomState } from "../store/state";
import type { Quote } from "./rows";

/** Drawn from this device's own copy of the original, never from the reply. */
export async function resolveQuote(
  state: RoomState,
  { id, seq }: LocalRef,
): Promise<Quote> {
  const ref = { id, seq };
  const original = await findMessage(state, ref);
  if (!original) {
    const { firstReadableEpoch: first, value } = state.ledger;
    if (seq === "queued" || seq <= value.wipedThrough)
      return { ref, state: "gone" };
    if (first && seq < first.place) return { ref, state: "before-invite" };
    const isComing = seq <= state.summary.value.backfill;
    return { ref, state: isComing ? "loading" : "gone" };
  }
  const { senderId, body } = original;
  if (isExpired(state, original)) return { ref, state: "gone" };
  if (body.type === "deleted") return { ref, state: "deleted" };
  return {
    ref,
    state: "shown",
    author: nameOf(state, senderId),
    type: body.type,
    excerpt: excerptOf(body),
    attachment: attachmentIn(body),
  };
}
