import {
  advance,
  afterEpoch,
  readRecord,
  recordHash,
  withUnsettled,
} from "@alcove/protocol";
import { LRUCache } from "lru-cache";
import { crypto } from "../crypto";
import type { RoomPosition } from "../db/repositories/rooms";
import type { Tables } from "../db/tables";
import type { Governance } from "@alcove/protocol";

export interface RoomState extends RoomPosition {
  governance: Governance;
}

/** Each room as last committed, folded from its log when first needed. */
export class RoomStates {
  private readonly cache = new LRUCache<string, RoomState>({
    maxSize: 200_000,
    sizeCalculation: ({ governance }) =>
      1 + Object.keys(governance.members).length,
  });

  constructor(private readonly tables: Tables) {}

  async load(roomId: string): Promise<RoomState | null> {
    const cached = this.cache.get(roomId);
    if (cached) return cached;
    const loaded = await this.fold(roomId);
    // A commit that finished meanwhile knows better.
    if (!this.cache.has(roomId)) this.set(roomId, loaded);
    return this.peek(roomId);
  }

  peek(roomId: string): RoomState | null {
    return this.cache.get(roomId) ?? null;
  }

  set(roomId: string, state: RoomState | null): void {
    if (state) this.cache.set(roomId, state);
    else this.cache.delete(roomId);
  }

  private async fold(roomId: string): Promise<RoomState | null> {
    const position = await this.tables.rooms.find(roomId);
    if (!position) return null;
    const [epoch, ...since] = (
      await this.tables.records.controlFrom(
        roomId,
        position.epochSeq,
        position.controlHead,
      )
    ).map((entry) => readRecord(entry.record));
    if (epoch?.type !== "epoch") return null;
    let governance = afterEpoch(crypto, epoch);
    for (const record of since)
      governance =
        record.type === "envelope"
          ? withUnsettled(governance, recordHash(crypto, record))
          : advance(crypto, governance, record);
    return { ...position, governance };
  }
}
