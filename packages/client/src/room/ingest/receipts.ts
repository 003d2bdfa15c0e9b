import { isUnread } from "../store/state";
import type { RoomState } from "../store/state";
import type { Envelope, MessageRef } from "@alcove/protocol";

/** Moves this identity's marker forwards. False if it was there already. */
export async function moveMarker(
  state: RoomState,
  { id, seq }: MessageRef,
): Promise<boolean> {
  const { summary, history } = state;
  const { read, latest } = summary.value;
  if (seq <= (read?.seq ?? 0)) return false;
  let { unread } = summary.value;
  if (seq >= (latest?.seq ?? 0)) unread = 0;
  else
    await history.walk("newer", (read?.seq ?? 0) + 1, seq, ({ entry }) => {
      if (isUnread(state, entry)) unread--;
      return true;
    });
  summary.setRead({ id, seq }, unread);
  return true;
}

export async function takeReceipt(
  state: RoomState,
  { senderMemberId, sentAt }: Envelope,
  { readUpTo, cursor }: { readUpTo: MessageRef; cursor?: number },
): Promise<void> {
  const { summary, markers, me } = state;
  const { seq } = readUpTo;
  if (senderMemberId !== me.id)
    return markers.advance(senderMemberId, { seq, at: sentAt, cursor });
  await moveMarker(state, readUpTo);
  summary.noteReceiptSent(readUpTo, cursor ?? seq);
}
