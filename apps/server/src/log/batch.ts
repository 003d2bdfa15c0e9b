import {
  accountsForAll,
  advance,
  LIMITS,
  memberIdOf,
  recordHash,
  Refusal,
  withUnsettled,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import type { KnownRecord, RecordRow } from "../db/repositories/records";
import type { Statement } from "../db/sql";
import type { Tables } from "../db/tables";
import type { RoomState, RoomStates } from "./roomStates";
import type { Stores } from "./stores";
import type {
  ControlRecord,
  Governance,
  LogRecord,
  Signed,
} from "@alcove/protocol";

export interface Admission {
  seq: number;
  /** False for a repeat, and for a record that changes nothing. */
  isNew: boolean;
}

export interface Offer {
  record: LogRecord;
  isRepair?: boolean;
  /** Throws a `Refusal` unless this sender may found a room. */
  mayFound?(): Promise<void>;
}

export interface BatchRules {
  /** Every new `seq` is above this, even in a database restored from a copy. */
  seqFloor: number;
  /** A held epoch takes no joins or settings, while the admin signs again. */
  isHeld(epochHash: string): boolean;
  hold(epochHash: string): void;
}

/** Decides a group of records, and collects what one commit must write. */
export class Batch {
  /** Each room as this batch leaves it. */
  readonly states = new Map<string, RoomState | null>();
  erases = false;
  private readonly tables: Tables;
  /** What each room weighed before this batch. */
  private readonly weights = new Map<string, number>();
  private readonly moved = new Set<string>();
  private readonly claimed = new Set<string>();
  private readonly writes: Statement[] = [];
  private readonly known = new Map<string, KnownRecord>();

  constructor(
    private readonly stores: Stores,
    private readonly committed: RoomStates,
    private readonly rules: BatchRules,
  ) {
    this.tables = stores.tables;
  }

  /** Reads, side by side, what deciding these records needs. */
  async prepare(offers: Offer[]): Promise<void> {
    const records = offers.map(({ record }) => record);
    const roomIds = [...new Set(records.map(({ fields }) => fields.roomId))];
    const [loaded, earlier] = await Promise.all([
      this.committed.loadAll(roomIds),
      this.tables.records.findAll(records.flatMap(idsIn)),
    ]);
    roomIds.forEach((id, index) => {
      this.states.set(id, loaded[index] ?? null);
      this.weights.set(id, loaded[index]?.usedBytes ?? 0);
    });
    for (const row of earlier) this.known.set(row.roomId + row.id, row);
  }

  /** Takes a record whose signatures were checked, or throws a `Refusal`. */
  async admit(offer: Offer): Promise<Admission> {
    const { record } = offer;
    const state = this.states.get(record.fields.roomId) ?? null;
    return record.type === "envelope"
      ? this.admitEnvelope(state, record)
      : this.admitControl(state, record, offer);
  }

  statements(): Statement[] {
    const positions = Array.from(this.moved).flatMap((id) => {
      const state = this.states.get(id);
      return state
        ? [
            this.tables.rooms.save(
              id,
              state,
              state.usedBytes - (this.weights.get(id) ?? 0),
            ),
          ]
        : [];
    });
    return [...this.writes, ...positions];
  }

  private async admitEnvelope(
    state: RoomState | null,
    record: Signed<"envelope">,
  ): Promise<Admission> {
    const envelope = record.fields;
    const { id, roomId, senderMemberId: senderId } = envelope;
    if (!state) throw new Refusal("unknown-room");
    if (!state.governance.members[senderId]) throw new Refusal("not-member");
    const earlier = this.known.get(roomId + id);
    if (earlier) return { seq: earlier.seq, isNew: false };
    if (envelope.epoch !== state.governance.number)
      throw new Refusal("stale-epoch");
    const { bytes } = record;
    const kind = envelope.class;
    if (kind === "receipt") {
      // Receipts need no order among themselves, so they use up no `seq`.
      const entry = { seq: state.head, record: bytes };
      this.writes.push(this.tables.receipts.replace(roomId, senderId, entry));
      return { seq: state.head, isNew: true };
    }
    const seq = this.nextSeq(state);
    if ((envelope.after ?? 0) >= seq) throw new Refusal("malformed");
    let next = { ...state, head: seq };
    if (kind === "setting") {
      this.requireCalm(state.governance);
      const hash = recordHash(crypto, record);
      const governance = withUnsettled(state.governance, hash);
      next = { ...next, controlHead: seq, governance };
    }
    const { expiresAt, replaces, blobIds } = envelope;
    const target = replaces ? this.known.get(roomId + replaces) : undefined;
    if (target && (target.senderId !== senderId || target.kind !== "content"))
      throw new Refusal("not-yours");
    for (const blobId of blobIds)
      await this.requireUnclaimed(blobId, roomId, senderId);
    await this.stores.guard.storage.take(
      state.usedBytes,
      bytes.length,
      target !== undefined,
    );

    const { records, blobs } = this.tables;
    if (replaces && target) {
      this.writes.push(
        records.blank(roomId, target.seq),
        blobs.condemnEnvelope(roomId, replaces),
      );
      this.known.set(roomId + replaces, { ...target, size: 0 });
      next.usedBytes -= target.size;
      this.erases = true;
    }
    for (const blobId of blobIds) {
      this.claimed.add(blobId);
      this.writes.push(blobs.claim(blobId, id, expiresAt));
    }
    this.append(roomId, next, { seq, id, kind, senderId, expiresAt, bytes });
    return { seq, isNew: true };
  }

  private async admitControl(
    state: RoomState | null,
    record: ControlRecord,
    { isRepair, mayFound }: Offer,
  ): Promise<Admission> {
    const { roomId } = record.fields;
    const id = recordHash(crypto, record);
    const earlier = state && this.known.get(roomId + id);
    if (earlier) return { seq: earlier.seq, isNew: false };
    const before = state?.governance;
    const governance = advance(crypto, before ?? null, record);
    if (state && governance === before) {
      const isBack =
        record.type === "leave" &&
        governance.members[memberIdOf(crypto, record.fields.signingKey)];
      // An ack would tell the member that they are out.
      if (isBack) throw new Refusal("stale-epoch");
      return { seq: state.head, isNew: false };
    }
    if (before && record.type === "join") this.requireCalm(before);
    if (before && record.type === "epoch" && !isRepair)
      this.requireAccounts(before, record);
    const isWipe = record.type === "epoch" && record.fields.wipe;
    if (!state) await mayFound?.();
    if (!state || (!isWipe && record.type !== "leave"))
      await this.stores.guard.storage.take(
        state?.usedBytes ?? 0,
        record.bytes.length,
        state !== null,
      );

    const seq = this.nextSeq(state);
    const { members } = governance;
    const isEmpty = Object.keys(members).length === 0;
    const dropped = Object.keys(before?.members ?? {}).filter(
      (memberId) => !members[memberId],
    );
    for (const memberId of dropped)
      this.writes.push(this.tables.receipts.remove(roomId, memberId));
    if (isEmpty || isWipe) this.clear(roomId);
    if (isEmpty) this.states.set(roomId, null);
    else {
      const epochSeq = record.type === "epoch" || !state ? seq : state.epochSeq;
      const { type: kind, bytes } = record;
      this.append(
        roomId,
        {
          governance,
          head: seq,
          controlHead: seq,
          epochSeq,
          usedBytes: isWipe ? 0 : (state?.usedBytes ?? 0),
        },
        { seq, id, kind, senderId: null, expiresAt: null, bytes },
      );
    }
    return { seq, isNew: true };
  }

  private requireAccounts(
    governance: Governance,
    epoch: Signed<"epoch">,
  ): void {
    if (accountsForAll(governance, epoch.fields)) return;
    // What the admin lacks is already on its way down their subscription.
    this.rules.hold(governance.hash);
    throw new Refusal("unaccounted");
  }

  private requireCalm(governance: Governance): void {
    if (
      this.rules.isHeld(governance.hash) ||
      governance.unsettled.length >= LIMITS.unsettledRecords
    )
      throw new Refusal("busy");
  }

  /** A blob is claimed once, by its uploader, in its own room. */
  private async requireUnclaimed(id: string, roomId: string, senderId: string) {
    const blob = await this.tables.blobs.findLive(id, this.stores.expiryNow());
    if (
      blob?.roomId !== roomId ||
      blob.uploaderId !== senderId ||
      blob.envelopeId ||
      this.claimed.has(id)
    )
      throw new Refusal("unknown-blob");
  }

  private clear(roomId: string): void {
    const { rooms, records, receipts, blobs } = this.tables;
    this.writes.push(
      rooms.remove(roomId),
      records.clear(roomId),
      receipts.clear(roomId),
      blobs.condemnRoom(roomId),
    );
    this.weights.set(roomId, 0);
    this.erases = true;
  }

  private append(roomId: string, state: RoomState, row: RecordRow): void {
    const size = row.bytes.length;
    this.states.set(roomId, { ...state, usedBytes: state.usedBytes + size });
    this.moved.add(roomId);
    this.known.set(roomId + row.id, { ...row, size });
    this.writes.push(this.tables.records.insert(roomId, row));
  }

  private nextSeq(state: RoomState | null): number {
    return Math.max(state?.head ?? 0, this.rules.seqFloor) + 1;
  }
}

/** The ids whose rows bear on a record: its own, and that of what it deletes. */
function idsIn(record: LogRecord): string[] {
  if (record.type !== "envelope") return [recordHash(crypto, record)];
  const { id, replaces } = record.fields;
  return replaces ? [id, replaces] : [id];
}
