import { z } from "zod";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";

interface ReadMarker {
  seq: number;
  at: number;
}

const schema = z.custom<Record<string, ReadMarker>>().default(() => ({}));

/** How far each other member has said that they have read, by member id. */
export class Markers {
  static async open(roomId: string, store: SealedStore) {
    return new Markers(await store.load(`${roomId}/markers`, { schema }));
  }

  private constructor(
    private readonly stored: StoredValue<z.infer<typeof schema>>,
  ) {}

  get value() {
    return this.stored.value;
  }

  /** Of two receipts for one place, the earlier tells when it was read. */
  advance(memberId: string, { seq, at }: ReadMarker): void {
    const known = this.value[memberId];
    if (!known || seq > known.seq || (seq === known.seq && at < known.at))
      this.stored.edit()[memberId] = { seq, at };
  }

  clear(): void {
    this.stored.set({});
  }

  remove(): void {
    this.stored.remove();
  }
}
