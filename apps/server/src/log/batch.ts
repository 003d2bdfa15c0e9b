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
import type { Stores } from "./purge";
import type { RoomState, RoomStates } from "./roomStates";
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
  readonly rooms = new Map<string, RoomState | null>();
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
    private readonly states: RoomStates,
    private readonly rules: BatchRules,
  ) {
    this.tables = stores.tables;
  }

  /** Reads, side by side, what deciding these records needs. */
  async prepare(offers: Offer[]): Promise<void> {
    const records = offers.map(({ record }) => record);
    const roomIds = [...new Set(records.map(({ fields }) => fields.roomId))];
    const [rooms, earlier] = await Promise.all([
      this.states.loadAll(roomIds),
      this.tables.records.findAll(records.flatMap(idsIn)),
    ]);
    roomIds.forEach((id, index) => {
      this.rooms.set(id, rooms[index] ?? null);
      this.weights.set(id, rooms[index]?.usedBytes ?? 0);
    });
    for (const row of earlier) this.known.set(row.roomId + row.id, row);
  }

  /** Takes a record whose signatures were checked, or throws a `Refusal`. */
  async admit(offer: Offer): Promise<Admission> {
    const { record } = offer;
    const room = this.rooms.get(record.fields.roomId) ?? null;
    return record.type === "envelope"
      ? this.admitEnvelope(room, record)
      : this.admitControl(room, record, offer);
  }

  statements(): Statement[] {
    const positions = Array.from(this.moved).flatMap((id) => {
      const room = this.rooms.get(id);
      return room
        ? [
            this.tables.rooms.save(
              id,
              room,
              room.usedBytes - (this.weights.get(id) ?? 0),
            ),
          ]
        : [];
    });
    return [...this.writes, ...positions];
  }

  private async admitEnvelope(
    room: RoomState | null,
    record: Signed<"envelope">,
  ): Promise<Admission> {
    const envelope = record.fields;
    const { id, roomId, senderMemberId: senderId } = envelope;
    if (!room) throw new Refusal("unknown-room");
    if (!room.governance.members[senderId]) throw new Refusal("not-member");
    const earlier = this.known.get(roomId + id);
    if (earlier) return { seq: earlier.seq, isNew: false };
    if (envelope.epoch !== room.governance.number)
      throw new Refusal("stale-epoch");
    const { bytes } = record;
    const kind = envelope.class;
    if (kind === "receipt") {
      // Receipts need no order among themselves, so they use up no `seq`.
      const entry = { seq: room.head, record: bytes };
      this.writes.push(this.tables.receipts.replace(roomId, senderId, entry));
      return { seq: room.head, isNew: true };
    }
    const seq = this.nextSeq(room);
    if ((envelope.after ?? 0) >= seq) throw new Refusal("malformed");
    let next = { ...room, head: seq };
    if (kind === "setting") {
      this.requireCalm(room.governance);
      const hash = recordHash(crypto, record);
      const governance = withUnsettled(room.governance, hash);
      next = { ...next, controlHead: seq, governance };
    }
    const { expiresAt, replaces, blobIds } = envelope;
    const target = replaces ? this.known.get(roomId + replaces) : undefined;
    if (target && (target.senderId !== senderId || target.kind !== "content"))
      throw new Refusal("not-yours");
    for (const blobId of blobIds)
      await this.requireUnclaimed(blobId, roomId, senderId);
    await this.stores.guard.storage.take(
      room.usedBytes,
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
    room: RoomState | null,
    record: ControlRecord,
    { isRepair, mayFound }: Offer,
  ): Promise<Admission> {
    const { roomId } = record.fields;
    const id = recordHash(crypto, record);
    const earlier = room && this.known.get(roomId + id);
    if (earlier) return { seq: earlier.seq, isNew: false };
    const before = room?.governance;
    const governance = advance(crypto, before ?? null, record);
    if (room && governance === before) {
      const isBack =
        record.type === "leave" &&
        governance.members[memberIdOf(crypto, record.fields.signingKey)];
      // An ack would tell the member that they are out.
      if (isBack) throw new Refusal("stale-epoch");
      return { seq: room.head, isNew: false };
    }
    if (before && record.type === "join") this.requireCalm(before);
    if (before && record.type === "epoch" && !isRepair)
      this.requireAccounts(before, record);
    const isWipe = record.type === "epoch" && record.fields.wipe;
    if (!room) await mayFound?.();
    if (!room || (!isWipe && record.type !== "leave"))
      await this.stores.guard.storage.take(
        room?.usedBytes ?? 0,
        record.bytes.length,
        room !== null,
      );

    const seq = this.nextSeq(room);
    const { members } = governance;
    const isEmpty = Object.keys(members).length === 0;
    const dropped = Object.keys(before?.members ?? {}).filter(
      (memberId) => !members[memberId],
    );
    for (const memberId of dropped)
      this.writes.push(this.tables.receipts.remove(roomId, memberId));
    if (isEmpty || isWipe) this.clear(roomId);
    if (isEmpty) this.rooms.set(roomId, null);
    else {
      const epochSeq = record.type === "epoch" || !room ? seq : room.epochSeq;
      const { type: kind, bytes } = record;
      this.append(
        roomId,
        {
          governance,
          head: seq,
          controlHead: seq,
          epochSeq,
          usedBytes: isWipe ? 0 : (room?.usedBytes ?? 0),
        },
        { seq, id, kind, senderId: null, expiresAt: null, bytes },
      );
    }
    return { seq, isNew: true };
  }

  private requireAccounts(room: Governance, epoch: Signed<"epoch">): void {
    if (accountsForAll(room, epoch.fields)) return;
    // What the admin lacks is already on its way down their subscription.
    this.rules.hold(room.hash);
    throw new Refusal("unaccounted");
  }

  private requireCalm(room: Governance): void {
    if (
      this.rules.isHeld(room.hash) ||
      room.unsettled.length >= LIMITS.unsettledRecords
    )
      throw new Refusal("busy");
  }

  /** A blob is claimed once, by its uploader, in its own room. */
  private async requireUnclaimed(id: string, roomId: string, senderId: string) {
    const blob = await this.tables.blobs.findLive(id, this.stores.now());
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

  private append(roomId: string, room: RoomState, row: RecordRow): void {
    const size = row.bytes.length;
    this.rooms.set(roomId, { ...room, usedBytes: room.usedBytes + size });
    this.moved.add(roomId);
    this.known.set(roomId + row.id, { ...row, size });
    this.writes.push(this.tables.records.insert(roomId, row));
  }

  private nextSeq(room: RoomState | null): number {
    return Math.max(room?.head ?? 0, this.rules.seqFloor) + 1;
  }
}

/** The ids whose rows bear on a record: its own, and that of what it deletes. */
function idsIn(record: LogRecord): string[] {
  if (record.type !== "envelope") return [recordHash(crypto, record)];
  const { id, replaces } = record.fields;
  return replaces ? [id, replaces] : [id];
}
