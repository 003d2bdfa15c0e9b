import {
  advance,
  afterEpoch,
  readRecord,
  recordHash,
  Refusal,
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

/** Each room as last committed. Its governance is folded from the log only when that has moved. */
export class RoomStates {
  private readonly cache = new LRUCache<string, RoomState>({
    maxSize: 200_000,
    sizeCalculation: ({ governance }) =>
      1 + Object.keys(governance.members).length,
  });

  constructor(private readonly tables: Tables) {}

  /** Throws a `Refusal` if there is no such room. */
  async load(roomId: string): Promise<RoomState> {
    const [state] = await this.loadAll([roomId]);
    if (!state) throw new Refusal("unknown-room");
    return state;
  }

  async loadAll(roomIds: string[]): Promise<(RoomState | null)[]> {
    const positions = await this.tables.rooms.findAll(roomIds);
    return Promise.all(roomIds.map((id) => this.at(id, positions.get(id))));
  }

  private async at(
    roomId: string,
    position?: RoomPosition,
  ): Promise<RoomState | null> {
    if (!position) return null;
    const cached = this.cache.get(roomId);
    if (cached?.controlHead === position.controlHead)
      return { ...position, governance: cached.governance };
    const folded = await this.fold(roomId, position);
    // A wipe in between has taken the records that were to be read.
    if (!folded) {
      const latest = (await this.tables.rooms.findAll([roomId])).get(roomId);
      return latest?.head === position.head ? null : this.at(roomId, latest);
    }
    this.remember(roomId, folded);
    return folded;
  }

  remember(roomId: string, state: RoomState | null): void {
    if (!state) this.cache.delete(roomId);
    else if (this.cache.peek(roomId)?.governance !== state.governance)
      this.cache.set(roomId, state);
  }

  private async fold(
    roomId: string,
    position: RoomPosition,
  ): Promise<RoomState | null> {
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
