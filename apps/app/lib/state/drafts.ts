// A draft lives in its room's sealed store. A browser drops the writes to that
// store which are still waiting when the page goes, so what is unsaved then is
// sealed into a note, which is written at once, and moves over after unlocking.
import { RoomActions } from "@alcove/client";
import { derive, labelled, pack, seal, unpack, unseal } from "@alcove/protocol";
import { base64 } from "@scure/base";
import { notes } from "../platform/notes";
import { account } from "./account";
import type { Messenger } from "@alcove/client";

const NOTE = "unsaved-drafts";
const CONTEXT = labelled("unsaved-drafts");

/** By room. Each edit is a new object, so that a save knows if it is still the last. */
const unsaved = new Map<string, { text: string }>();
type Noted = [roomId: string, draft: { text: string }][];

const noteKey = ({ ports, master }: Messenger) =>
  derive(ports.crypto, master, "unsaved-drafts-key");

export function editDraft(roomId: string, text: string): void {
  unsaved.set(roomId, { text });
}

export async function saveDrafts({ rooms }: Messenger): Promise<void> {
  await Promise.all(
    Array.from(unsaved, async ([roomId, draft]) => {
      const room = rooms.get(roomId);
      if (room) await new RoomActions(room).saveDraft(draft.text);
      if (unsaved.get(roomId) !== draft) return;
      unsaved.delete(roomId);
      if (unsaved.size === 0) notes.removeItem(NOTE);
    }),
  );
}

/** For the page's last moment: it waits for nothing. */
export function noteUnsavedDrafts(): void {
  const { messenger } = account.store.getState();
  if (!messenger || unsaved.size === 0) return;
  const plain = pack(Array.from(unsaved) satisfies Noted);
  const sealed = seal(account.ports.crypto, noteKey(messenger), CONTEXT, plain);
  notes.setItem(NOTE, base64.encode(sealed));
}

/** Call before any room opens, which then waits its turn behind these saves. */
export async function recoverDrafts(messenger: Messenger): Promise<void> {
  const note = notes.getItem(NOTE);
  if (!note) return;
  const sealed = base64.decode(note);
  const plain = unseal(
    account.ports.crypto,
    noteKey(messenger),
    CONTEXT,
    sealed,
  );
  if (!plain) return forgetDrafts();
  for (const [roomId, { text }] of unpack<Noted>(plain))
    editDraft(roomId, text);
  await saveDrafts(messenger);
}

export function forgetDrafts(): void {
  unsaved.clear();
  notes.removeItem(NOTE);
}
