import { memberIdOf, pack } from "@alcove/protocol";
import { crypto } from "../crypto";
import type { Relay } from "./relay";
import type {
  Bytes,
  LogRecord,
  RoomNews,
  ServerEvent,
  SigningKey,
} from "@alcove/protocol";

export interface Listener {
  readonly seats: Map<string, Seat>;
  push(event: Bytes): void;
}

/** One connection's subscription to one room. */
export interface Seat {
  listener: Listener;
  memberId: string;
  key: SigningKey;
  /** The room is on this device's screen, so it wants everyone's receipts. */
  watching: boolean;
  /** Set once this connection has taken the member's voice seat. */
  call: { callId: string; holder: string } | null;
}

/** Delivers to the connections of this process. */
export class Hub {
  /** How far each room that has a seat here has been delivered. */
  readonly positions = new Map<string, number>();
  onUnseated: (roomId: string, seat: Seat) => void = () => {};
  private readonly rooms = new Map<string, Set<Seat>>();

  constructor(readonly relay?: Relay) {}

  seatsIn(roomId: string): Iterable<Seat> {
    return this.rooms.get(roomId) ?? [];
  }

  /** The room must have been delivered up to `head`. */
  seat(roomId: string, seat: Seat, head: number): void {
    this.unseat(roomId, seat.listener);
    seat.listener.seats.set(roomId, seat);
    this.rooms.set(roomId, (this.rooms.get(roomId) ?? new Set()).add(seat));
    this.positions.set(roomId, head);
  }

  unseat(roomId: string, listener: Listener): void {
    const seat = listener.seats.get(roomId);
    const seats = this.rooms.get(roomId);
    if (!seat || !seats) return;
    listener.seats.delete(roomId);
    seats.delete(seat);
    if (seats.size === 0) {
      this.rooms.delete(roomId);
      this.positions.delete(roomId);
    }
    this.onUnseated(roomId, seat);
  }

  /** News that is not in the log: for the whole room, or for one member who is in voice. */
  tell(news: RoomNews, callerId?: string): void {
    const event = pack(news);
    for (const seat of this.seatsIn(news.roomId))
      if (!callerId || (seat.memberId === callerId && seat.call))
        seat.listener.push(event);
  }

  publish(record: LogRecord, seq: number, author?: Listener): void {
    const { roomId } = record.fields;
    const seats = this.rooms.get(roomId);
    if (!seats) return;
    this.positions.set(roomId, seq);
    const isWipe = record.type === "epoch" && record.fields.wipe;
    const event = pack({
      type: isWipe ? "wipe" : "message",
      roomId,
      seq,
      record: record.bytes,
    } satisfies ServerEvent);
    const putsOut = exitsOf(record);
    for (const seat of seats) {
      if (wants(seat, record, author)) seat.listener.push(event);
      // The record that puts a member out is the last one they get.
      if (putsOut?.(seat.memberId)) this.unseat(roomId, seat.listener);
    }
  }
}

function exitsOf(
  record: LogRecord,
): ((memberId: string) => boolean) | undefined {
  if (record.type === "leave") {
    const leaver = memberIdOf(crypto, record.fields.signingKey);
    return (memberId) => memberId === leaver;
  }
  if (record.type !== "epoch") return undefined;
  const roster = new Set(record.fields.roster.map(({ id }) => id));
  return (memberId) => !roster.has(memberId);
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
