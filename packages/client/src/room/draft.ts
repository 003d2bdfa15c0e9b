import { deepEqual } from "fast-equals";
import { createStore } from "zustand/vanilla";
import { Alarm } from "../scheduling";
import { locate, queueMessage } from "./send/actions";
import { resolveQuote } from "./timeline/quotes";
import type { StagedFile } from "./files/attachments";
import type { Room } from "./room";
import type { LocalRef } from "./store/model";
import type { RoomState } from "./store/state";
import type { Quote } from "./timeline/rows";

interface DraftView {
  text: string;
  replyTo: Quote | null;
}

/** What is being written in a room. The composer only draws it. */
export class Draft {
  readonly store = createStore<DraftView>(() => ({ text: "", replyTo: null }));
  /** Each edit is a new object, so that a save knows if it is still the last. */
  private unsaved: { text: string } | null = null;
  private hasText = false;
  private readonly alarm: Alarm;

  constructor(
    private readonly room: Room,
    private readonly onSaved: () => void,
  ) {
    const { ports } = room.context;
    this.alarm = new Alarm(ports, () => void this.save().catch(ports.report));
    const refresh = this.refresh.bind(this);
    room.store.listeners.add(refresh);
    room.store.read(refresh).catch(ports.report);
  }

  /** Null if the disk has all that was typed. */
  get unsavedText(): string | null {
    return this.unsaved?.text ?? null;
  }

  edit(text: string): void {
    this.hasText = true;
    this.unsaved = { text };
    this.store.setState({ text });
    // Counted from the first unsaved change, so that steady typing is saved too.
    this.alarm.within(this.room.context.ports.pace.draftSaveMs);
  }

  setReplyTo(ref: LocalRef | null): Promise<void> {
    return this.room.store.transact(async (state) =>
      state.draft.setReplyTo(ref && (await locate(state, ref))),
    );
  }

  async save(): Promise<void> {
    const edit = this.unsaved;
    this.alarm.cancel();
    if (!edit) return;
    await this.room.store.transact(({ draft }) => draft.setText(edit.text), {
      notify: false,
    });
    if (this.unsaved !== edit) return;
    this.unsaved = null;
    this.onSaved();
  }

  /** The field empties at once, and gets its text back if that cannot be queued. */
  async send(file?: StagedFile | null): Promise<void> {
    const { store, attachments, context } = this.room;
    const { text } = this.store.getState();
    // Until the message is queued, the saved draft is the only safe copy.
    this.save().catch(context.ports.report);
    this.store.setState({ text: "" });
    try {
      await store.transact(async (state) => {
        const { draft } = state;
        await queueMessage(state, { text, file, replyTo: draft.value.replyTo });
        draft.setText("");
        draft.setReplyTo(null);
      });
    } catch (error) {
      this.edit(text + this.store.getState().text);
      throw error;
    }
    // If that save failed, it must not bring the sent text back later.
    if (this.unsaved) this.edit(this.store.getState().text);
    if (file) attachments.release(file);
  }

  private async refresh(state: RoomState): Promise<void> {
    const saved = state.draft.value;
    const replyTo = saved.replyTo && (await resolveQuote(state, saved.replyTo));
    if (!deepEqual(replyTo, this.store.getState().replyTo))
      this.store.setState({ replyTo });
    if (!this.hasText && saved.text) this.store.setState({ text: saved.text });
    this.hasText = true;
  }
}
