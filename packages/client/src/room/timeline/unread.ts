import { moveMarker } from "../ingest/receipts";
import { isExpired, isUnread } from "../store/state";
import { hasUnreadToFetch } from "../store/summary";
import type { StoredEntry } from "../store/model";
import type { RoomStore } from "../store/roomStore";
import type { RoomState } from "../store/state";
import type { MessageRef } from "@alcove/protocol";

/** Moves the marker for what was read on this device, and tells of it. */
export async function markRead(store: RoomStore, readUpTo: MessageRef) {
  const isForBackup = await store.transact(async (state) => {
    const { summary } = state;
    const { unread } = summary.value;
    const mayPassUnfetched = hasUnreadToFetch(summary.value);
    if (!(await moveMarker(state, readUpTo))) return false;
    // Passing only my own messages is nothing to tell anyone.
    if (summary.value.unread === unread && !mayPassUnfetched) return false;
    if (!state.sharesReceipts()) return true;
    summary.setReceipt(readUpTo, true);
    return false;
  });
  // With receipts off, the marker reaches my other devices that way.
  if (isForBackup) store.context.noteInBackup({ read: readUpTo });
}

/** The first unread message that the timeline shows above `seq`. */
export async function findFirstUnread(state: RoomState, seq: number) {
  const { unread, read, backfill } = state.summary.value;
  const from = Math.max(seq, read?.seq ?? 0, backfill) + 1;
  const found: StoredEntry[] = [];
  if (unread > 0)
    await state.history.walk("newer", from, Infinity, ({ entry }) => {
      const isHidden = entry.kind === "message" && isExpired(state, entry);
      if (isUnread(state, entry) && !isHidden) found.push(entry);
      return found.length === 0;
    });
  return found[0] ?? null;
}
