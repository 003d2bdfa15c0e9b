// A draft lives in its room's sealed store. A browser drops the writes to that
// store which are still waiting when the page goes, so what is unsaved then is
// sealed into a note, which is written at once, and moves over after unlocking.
import { derive, labelled, pack, seal, unpack, unseal } from "@alcove/protocol";
import { base64 } from "@scure/base";
import { RoomHandle } from "../room/handle";
import type { Room } from "../room/room";
import type { Identity } from "./identity";
import type { RoomRegistry } from "./registry";

export const DRAFTS_NOTE = "unsaved-drafts";
const CONTEXT = labelled("unsaved-drafts");

type Noted = [roomId: string, draft: { text: string }][];

/** The one handle of each room that a screen has asked for, and the drafts in them. */
export class RoomHandles {
  private readonly handles = new Map<Room, RoomHandle>();

  constructor(
    private readonly identity: Identity,
    private readonly rooms: RoomRegistry,
  ) {}

  get(id: string): RoomHandle | undefined {
    const room = this.rooms.get(id);
    if (!room) return;
    const handle =
      this.handles.get(room) ??
      new RoomHandle(room, () => this.dropStaleNote());
    this.handles.set(room, handle);
    return handle;
  }

  forget(room: Room): void {
    this.handles.delete(room);
  }

  /** For a change that screens show, and that no room's store knows of. */
  redraw(): void {
    for (const room of this.handles.keys()) room.redraw();
  }

  async saveDrafts(): Promise<void> {
    const { report } = this.identity.ports;
    await Promise.all(
      Array.from(this.handles.values(), ({ draft }) =>
        draft.save().catch(report),
      ),
    );
  }

  /** For the page's last moment: it waits for nothing. */
  noteUnsavedDrafts(): void {
    const { crypto, notes } = this.identity.ports;
    const unsaved = this.unsaved();
    if (unsaved.length === 0) return;
    const sealed = seal(crypto, this.noteKey(), CONTEXT, pack(unsaved));
    notes.setItem(DRAFTS_NOTE, base64.encode(sealed));
  }

  async recoverDrafts(): Promise<void> {
    const { crypto, notes } = this.identity.ports;
    const note = notes.getItem(DRAFTS_NOTE);
    if (!note) return;
    try {
      const plain = unseal(
        crypto,
        this.noteKey(),
        CONTEXT,
        base64.decode(note),
      );
      for (const [roomId, { text }] of plain ? unpack<Noted>(plain) : [])
        this.get(roomId)?.draft.edit(text);
    } finally {
      this.dropStaleNote();
    }
    await this.saveDrafts();
  }

  private unsaved(): Noted {
    return Array.from(this.handles.values()).flatMap(({ id, draft }): Noted =>
      draft.unsavedText === null ? [] : [[id, { text: draft.unsavedText }]],
    );
  }

  private dropStaleNote(): void {
    if (this.unsaved().length === 0)
      this.identity.ports.notes.removeItem(DRAFTS_NOTE);
  }

  private noteKey() {
    const { ports, master } = this.identity;
    return derive(ports.crypto, master, "unsaved-drafts-key");
  }
}
