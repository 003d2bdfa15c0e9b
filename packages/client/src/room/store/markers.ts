import { z } from "zod";
import type { SealedStore } from "../../store/sealedStore";
import type { StoredValue } from "../../store/storedValue";

interface ReadMarker {
  seq: number;
  at: number;
  /** How much of the log they had, if more than up to `seq`. */
  cursor?: number;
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
  advance(memberId: string, marker: ReadMarker): void {
    const { seq, at, cursor = 0 } = marker;
    const known = this.value[memberId];
    if (!known || seq > known.seq) this.stored.edit()[memberId] = marker;
    else if (
      seq === known.seq &&
      (at < known.at || cursor > (known.cursor ?? 0))
    )
      this.stored.edit()[memberId] = {
        seq,
        at: Math.min(at, known.at),
        cursor: Math.max(cursor, known.cursor ?? 0),
      };
  }

  clear(): void {
    this.stored.set({});
  }

  remove(): void {
    this.stored.remove();
  }
}
