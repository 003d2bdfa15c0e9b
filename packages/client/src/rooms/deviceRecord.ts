import { z } from "zod";
import type { SealedStore } from "../store/sealedStore";
import type { StoredValue } from "../store/storedValue";
import type { Bytes } from "@alcove/protocol";

const RECENT_EMOJI = 24;

const remains = z.object({ shelves: z.array(z.string()), folder: z.string() });

const schema = z
  .object({
    /** The rooms that have data here, with their servers. */
    rooms: z.record(z.string(), z.string()).default({}),
    /** What rooms that have gone left on the disk, until it is destroyed. */
    remains: z.array(remains).default([]),
    /** Signed leaves, from before the backup carried them. They move there. */
    farewells: z.array(z.object({ record: z.custom<Bytes>() })).default([]),
    recentEmoji: z.array(z.string()).default([]),
  })
  .prefault({});

type Fields = z.infer<typeof schema>;

/** The one writer of what is this device's alone. Its methods belong inside a home transaction. */
export class DeviceRecord {
  static async open(store: SealedStore): Promise<DeviceRecord> {
    return new DeviceRecord(await store.load("device", { schema }));
  }

  private constructor(private readonly stored: StoredValue<Fields>) {}

  get saved() {
    return this.stored.saved;
  }

  addRoom(id: string, server: string): void {
    const { rooms } = this.stored.value;
    if (!rooms[id]) this.change({ rooms: { ...rooms, [id]: server } });
  }

  removeRoom(id: string, left: z.infer<typeof remains>): void {
    const { [id]: _removed, ...rooms } = this.stored.value.rooms;
    this.change({ rooms, remains: [...this.stored.value.remains, left] });
  }

  forgetRemains(): void {
    this.change({ remains: [] });
  }

  takeSignedLeaves(): Bytes[] {
    const { farewells } = this.stored.value;
    if (farewells.length > 0) this.change({ farewells: [] });
    return farewells.map(({ record }) => record);
  }

  rememberEmoji(emoji: string): void {
    const all = new Set([emoji, ...this.stored.value.recentEmoji]);
    this.change({ recentEmoji: [...all].slice(0, RECENT_EMOJI) });
  }

  private change(changes: Partial<Fields>): void {
    this.stored.set({ ...this.stored.value, ...changes });
  }
}
