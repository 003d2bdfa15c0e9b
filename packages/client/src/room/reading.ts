import { isPastExpiry } from "./state";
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

/** Moves the marker for what was read on this device, and tells of it. */
export async function markRead(
  room: RoomState,
  readUpTo: MessageRef,
): Promise<void> {
  const { unread, read, backfill } = room.summary.value;
  if (!(await moveMarker(room, readUpTo))) return;
  // Passing only my own messages is nothing to tell anyone.
  if (room.summary.value.unread === unread && backfill <= (read?.seq ?? 0))
    return;
  if (room.sharesReceipts())
    room.summary.edit().receipt = { readUpTo, isOwed: true };
  else room.note({ read: readUpTo }).catch(room.ports.report);
}

/** The first unread message that the timeline shows above `seq`. */
export async function findFirstUnread(room: RoomState, seq: number) {
  const { unread, read, backfill } = room.summary.value;
  const from = Math.max(seq, read?.seq ?? 0, backfill) + 1;
  const found: StoredEntry[] = [];
  if (unread > 0)
    await room.history.walk("newer", from, Infinity, ({ entry }) => {
      const isHidden =
        entry.kind === "message" && isPastExpiry(room, entry.expiresAt);
      if (isUnread(room, entry) && !isHidden) found.push(entry);
      return found.length === 0;
    });
  return found[0] ?? null;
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
