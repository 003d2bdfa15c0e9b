import { readRecord, Refusal, replay } from "@alcove/protocol";
import { LRUCache } from "lru-cache";
import { crypto } from "../crypto";
import { forReader } from "./entries";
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
    // An epoch in between has taken what was to be read.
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
    const { tables } = this;
    const { epochSeq, controlHead } = position;
    const rows = await tables.records.controlFrom(
      roomId,
      epochSeq,
      controlHead,
    );
    const entries = await forReader(tables, roomId, rows, {
      rosterSeq: epochSeq,
    });
    let governance: Governance | null = null;
    if (entries[0]?.seq !== epochSeq) return null;
    for (const entry of entries) {
      governance = replay(crypto, governance, readRecord(entry.record), entry);
      if (!governance) break;
    }
    if (!governance) return null;
    return { ...position, governance };
  }
}
