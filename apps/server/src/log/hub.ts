import { pack } from "@alcove/protocol";
import type { Admission } from "./batch";
import type { Bytes, LogRecord, RoomNews, ServerEvent } from "@alcove/protocol";

export interface Listener {
  readonly seats: Map<string, Seat>;
  push(event: Bytes): void;
}

/** One connection's subscription to one room. */
export interface Seat {
  listener: Listener;
  memberId: string;
  key: Bytes;
  /** The room is on this device's screen, so it wants everyone's receipts. */
  watching: boolean;
  /** Set while this connection holds the member's voice seat. */
  callId: string | null;
}

/** Delivers committed records to the connections of this process. */
export class Hub {
  private readonly rooms = new Map<string, Set<Seat>>();

  onUnseated: (roomId: string, seat: Seat) => void = () => {};

  seatsIn(roomId: string): Iterable<Seat> {
    return this.rooms.get(roomId) ?? [];
  }

  /** News that is not in the log: for the whole room, or for one member who is in voice. */
  tell(news: RoomNews, callerId?: string): void {
    const event = pack(news);
    for (const seat of this.seatsIn(news.roomId))
      if (!callerId || (seat.memberId === callerId && seat.callId))
        seat.listener.push(event);
  }

  seat(roomId: string, seat: Seat): void {
    this.unseat(roomId, seat.listener);
    seat.listener.seats.set(roomId, seat);
    this.rooms.set(roomId, (this.rooms.get(roomId) ?? new Set()).add(seat));
  }

  unseat(roomId: string, listener: Listener): void {
    const seat = listener.seats.get(roomId);
    const seats = this.rooms.get(roomId);
    if (!seat || !seats) return;
    listener.seats.delete(roomId);
    seats.delete(seat);
    if (seats.size === 0) this.rooms.delete(roomId);
    this.onUnseated(roomId, seat);
  }

  publish(record: LogRecord, admission: Admission, author?: Listener): void {
    const { roomId } = record.fields;
    const isWipe = record.type === "epoch" && record.fields.wipe;
    const event = pack({
      type: isWipe ? "wipe" : "message",
      roomId,
      seq: admission.seq,
      record: record.bytes,
    } satisfies ServerEvent);
    for (const seat of this.seatsIn(roomId)) {
      if (wants(seat, record, author)) seat.listener.push(event);
      // The record that puts a member out is the last one they get.
      if (admission.remaining && !admission.remaining[seat.memberId])
        this.unseat(roomId, seat.listener);
    }
  }
}

function wants(seat: Seat, record: LogRecord, author?: Listener): boolean {
  if (record.type !== "envelope" || record.fields.class === "setting")
    return true;
  if (seat.listener === author) return false;
  return (
    record.fields.class === "content" ||
    seat.watching ||
    seat.memberId === record.fields.senderMemberId
  );
}
