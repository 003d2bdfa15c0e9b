import { randomInt } from "node:crypto";
import { gapsOf, isInGap, recordHash, Refusal } from "@alcove/protocol";
import { crypto } from "../crypto";
import type { KnownRecord, RecordRow } from "../db/repositories/records";
import type { Statement } from "../db/sql";
import type { Tables } from "../db/tables";
import type { Delivery } from "./hub";
import type { RoomState, RoomStates } from "./roomStates";
import type { Stores } from "./stores";
import type { Gap, LogRecord } from "@alcove/protocol";

const DECADE_MICROSECONDS = 10 * 365 * 86_400 * 1e6;
const HIGHEST_CLAIM = 2 ** 52;
const MOST_GAPS_BY_MEMBERS = 1000;

export interface Admission {
  seq: number;
  /** Absent for a repeat, and for a record that changes nothing. */
  delivery?: Delivery;
  /** The files of a given-back message that the server lacks. */
  lostBlobs?: string[];
}

/** A claim that the server once had a record at `was`, and has lost it. */
export interface Return {
  was: number;
  /** Absent for someone who could not subscribe. */
  giverId: string | undefined;
}

export interface Offer {
  roomId: string;
  /** Its signatures were checked. Absent if only the head is to move. */
  record?: LogRecord;
  returned?: Return;
  /** Who hands it in, if they have proved to be a member. */
  bearerId?: string;
  /** Throws a `Refusal` unless this sender may found a room. */
  mayFound?(): Promise<void>;
}

export interface BatchRules {
  /** Counts the starts of servers on this data. */
  boot: number;
  /** While the admin signs again, the room takes nothing that the epoch would miss. */
  isHeld(name: string): boolean;
  hold(name: string): void;
}

/** The rooms as a group of records leaves them, and what one commit must write. */
export class Batch {
  readonly states = new Map<string, RoomState | null>();
  readonly tables: Tables;
  /** The blobs that this batch claims. */
  readonly claimed = new Set<string>();
  /** The rooms that it adds content to. */
  readonly spoken = new Set<string>();
  erases = false;
  /** What each room weighed before this batch. */
  private readonly weights = new Map<string, number>();
  private readonly moved = new Set<string>();
  private readonly writes: Statement[] = [];
  private readonly known = new Map<string, KnownRecord>();
  private readonly gaps = new Map<string, Gap[]>();

  constructor(
    readonly stores: Stores,
    private readonly committed: RoomStates,
    readonly rules: BatchRules,
  ) {
    this.tables = stores.tables;
  }

  /** Reads, side by side, what deciding these records needs. */
  async prepare(offers: Offer[]): Promise<void> {
    const roomIds = [...new Set(offers.map(({ roomId }) => roomId))];
    const restored = offers.flatMap((it) => (it.returned ? it.roomId : []));
    const [loaded, earlier] = await Promise.all([
      this.committed.loadAll(roomIds),
      this.tables.records.findAll(offers.flatMap(idsIn)),
      ...Array.from(new Set(restored), async (id) =>
        this.gaps.set(id, await this.tables.gaps.ofRoom(id)),
      ),
    ]);
    roomIds.forEach((id, index) => {
      this.states.set(id, loaded[index] ?? null);
      this.weights.set(id, loaded[index]?.usedBytes ?? 0);
    });
    for (const row of earlier) this.known.set(row.roomId + row.id, row);
  }

  find(roomId: string, id: string): KnownRecord | undefined {
    return this.known.get(roomId + id);
  }

  /** False if this log did issue `seq`, whatever has become of its record. */
  isLost(roomId: string, seq: number): boolean {
    const head = this.states.get(roomId)?.head ?? 0;
    return isInGap(gapsOf(this.gaps.get(roomId) ?? [], head), seq);
  }

  /**
   * A room's first `seq` after each start comes from the clock, so that a
   * restored copy issues none that it has lost. Throws a `Refusal`.
   */
  nextSeq(roomId: string, returned?: Return): number {
    const state = this.states.get(roomId);
    const { head = 0, boot = 0 } = state ?? {};
    const microseconds = this.stores.now() * 1000;
    // Past any lost run of numbers, and unlike what another copy would choose.
    const jumpFrom = (seq: number) => seq + randomInt(2 ** 20, 2 ** 24);
    let next = head + 1;
    if (boot < this.rules.boot)
      next = microseconds > head ? microseconds + 1 : jumpFrom(head);
    if (!returned || returned.was < next) return next;
    // The clock was ahead. Members must not use this to run the numbers out.
    const isAdmin = !!state && returned.giverId === state.governance.adminId;
    const isModest =
      returned.was < microseconds + DECADE_MICROSECONDS &&
      (this.gaps.get(roomId)?.length ?? 0) < MOST_GAPS_BY_MEMBERS;
    if (returned.was > HIGHEST_CLAIM || !(isAdmin || isModest))
      throw new Refusal("behind");
    return jumpFrom(returned.was);
  }

  write(...statements: Statement[]): void {
    this.writes.push(...statements);
  }

  /** Writes what leaves erased bytes behind, which are then scrubbed. */
  erase(...statements: Statement[]): void {
    this.write(...statements);
    this.erases = true;
  }

  /** Sets the room's state, with its head at `seq`. */
  moveTo(roomId: string, state: Omit<RoomState, "head" | "boot">, seq: number) {
    const { head = 0, boot = 0 } = this.states.get(roomId) ?? {};
    if (seq > head + 1) {
      this.gaps.get(roomId)?.push([head, seq]);
      this.write(this.tables.gaps.insert(roomId, [head, seq]));
    }
    const { governance, controlHead, epochSeq, usedBytes } = state;
    this.states.set(roomId, {
      governance,
      controlHead,
      epochSeq,
      usedBytes,
      head: seq,
      boot: Math.max(boot, this.rules.boot),
    });
    this.moved.add(roomId);
  }

  insert(roomId: string, row: RecordRow): void {
    this.known.set(roomId + row.id, { ...row, size: row.bytes?.length ?? 0 });
    this.write(this.tables.records.insert(roomId, row));
  }

  /** Drops an envelope's bytes and blobs. */
  blank(roomId: string, id: string, row: KnownRecord): void {
    const { records, blobs } = this.tables;
    this.known.set(roomId + id, { ...row, size: 0 });
    this.erase(
      records.blank(roomId, row.seq),
      blobs.condemnEnvelope(roomId, id),
    );
  }

  clear(roomId: string): void {
    const { rooms, records, annexes, horizons, receipts, blobs } = this.tables;
    this.erase(
      rooms.remove(roomId),
      records.clear(roomId),
      ...annexes.clear(roomId),
      horizons.clear(roomId),
      receipts.clear(roomId),
      blobs.condemnRoom(roomId),
    );
    this.weights.set(roomId, 0);
  }

  statements(): Statement[] {
    const positions = Array.from(this.moved).flatMap((id) => {
      const state = this.states.get(id);
      const weight = this.weights.get(id) ?? 0;
      return state
        ? [this.tables.rooms.save(id, state, state.usedBytes - weight)]
        : [];
    });
    return [...this.writes, ...positions];
  }
}

/** The ids whose rows bear on a record: its own, and that of what it deletes or follows. */
function idsIn({ record }: Offer): string[] {
  if (!record) return [];
  if (record.type === "envelope") {
    const { id, replaces } = record.fields;
    return replaces ? [id, replaces] : [id];
  }
  const previous = record.type === "epoch" && record.fields.previous;
  return [recordHash(crypto, record), ...(previous ? [previous] : [])];
}
