import { z } from "zod";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";
import type { LocalRef } from "./model";

const schema = z
  .object({
    text: z.string().default(""),
    replyTo: z.custom<LocalRef>().nullable().default(null),
  })
  .prefault({});

type Fields = z.infer<typeof schema>;

/** Version 1 had a `seq` of 0 for "queued". */
const nameQueued = ({ text, replyTo }: Fields): Fields => ({
  text,
  replyTo: replyTo && { id: replyTo.id, seq: replyTo.seq || "queued" },
});

/** What the composer held when it was last saved. */
export class SavedDraft {
  static async open(roomId: string, store: SealedStore) {
    const format = { schema, migrations: [nameQueued] };
    return new SavedDraft(await store.load(`${roomId}/draft`, format));
  }

  private constructor(private readonly stored: StoredValue<Fields>) {}

  get value() {
    return this.stored.value;
  }

  setText(text: string): void {
    if (text !== this.value.text) this.stored.set({ ...this.value, text });
  }

  setReplyTo(replyTo: LocalRef | null): void {
    if (replyTo !== this.value.replyTo)
      this.stored.set({ ...this.value, replyTo });
  }

  /** If the reply is to this message, it follows it to its place, or to nowhere. */
  follow(id: string, place: LocalRef | null): void {
    if (this.value.replyTo?.id === id) this.setReplyTo(place);
  }

  remove(): void {
    this.stored.remove();
  }
}
