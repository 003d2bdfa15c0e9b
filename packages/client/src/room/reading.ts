import type { StoredEntry } from "./model";
import type { RoomState } from "./state";
import type { Envelope, MessageRef } from "@alcove/protocol";

export const isUnread = (room: RoomState, entry: StoredEntry) =>
  entry.kind === "message" &&
  entry.body.type !== "deleted" &&
  entry.senderId !== room.me.id &&
  entry.seq > (room.summary.value.read?.seq ?? 0);

/** Moves this identity's marker forwards. False if it was there already. */
export async function moveMarker(
  room: RoomState,
  { id, seq }: MessageRef,
): Promise<boolean> {
  const { read, latest } = room.summary.value;
  if (seq <= (read?.seq ?? 0)) return false;
  let { unread } = room.summary.value;
  if (seq >= (latest?.seq ?? 0)) unread = 0;
  else
    await room.history.walk("newer", (read?.seq ?? 0) + 1, seq, ({ entry }) => {
      if (isUnread(room, entry)) unread--;
      return true;
    });
  Object.assign(room.summary.edit(), { read: { id, seq }, unread });
  return true;
}

export async function takeReceipt(
  room: RoomState,
  { senderMemberId, sentAt }: Envelope,
  readUpTo: MessageRef,
): Promise<void> {
  const { seq } = readUpTo;
  if (senderMemberId === room.me.id) {
    await moveMarker(room, readUpTo);
    const { receipt } = room.summary.value;
    // The server keeps the last to arrive, which may be my other device's.
    if (receipt && receipt.readUpTo.seq > seq)
      room.summary.edit().receipt = { ...receipt, isOwed: true };
    else if (receipt?.readUpTo.seq !== seq || receipt.isOwed)
      room.summary.edit().receipt = { readUpTo, isOwed: false };
    return;
  }
  const known = room.markers.value[senderMemberId];
  if (!known || seq > known.seq || (seq === known.seq && sentAt < known.at))
    room.markers.edit()[senderMemberId] = { seq, at: sentAt };
}
