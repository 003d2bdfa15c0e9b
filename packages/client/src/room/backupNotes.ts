// What a room and its entry in the backup tell each other.
import { moveMarker } from "./ingest/receipts";
import { shownSettings } from "./ingest/settings";
import { fitsAnchor } from "./store/anchor";
import type { RoomStore } from "./store/roomStore";
import type { RoomState } from "./store/state";

/** The backup keeps the newest verified epoch, and the title, for a restore. */
export function noteForRestore(state: RoomState): void {
  const { ledger, summary } = state;
  const { governance, settings } = ledger.value;
  const entry = state.backupEntry();
  const epoch = ledger.currentKey;
  const adminLink = governance?.succession.at(-1)?.signature;
  if (!entry?.standing.joined || !epoch || !adminLink) return;
  if (!governance || !fitsAnchor(state, governance)) return;
  if (epoch.number > (entry.anchor?.number ?? 0))
    state.noteInBackup({ anchor: { ...epoch, adminLink } });
  const { title, controlCursor: seq } = summary.value;
  const text = title ?? "";
  const isNews = text !== entry.title.text && seq > entry.title.seq;
  // A rename that is only queued may yet be cancelled.
  if (isNews && shownSettings(state).name === settings.name)
    state.noteInBackup({ title: { seq, text } });
}

/** With receipts off, the marker passes between my devices by the backup. */
export async function syncMarker(store: RoomStore): Promise<void> {
  const { context, summary } = store;
  const noted = context.backupEntry()?.read;
  const own = summary.saved.read;
  if (noted && noted.seq > (own?.seq ?? 0))
    await store.transact((state) => moveMarker(state, noted));
  // The app may have closed between saving the marker and noting it.
  else if (own && own.seq > (noted?.seq ?? 0) && !context.sharesReceipts())
    context.noteInBackup({ read: own });
}
