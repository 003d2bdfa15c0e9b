import {
  checkControl,
  checkEnvelope,
  isRefusal,
  pack,
  readClientFrame,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import { reportFailure } from "../report";
import { answer } from "./requests";
import type { Context } from "../context";
import type { Listener, Seat } from "../log/hub";
import type {
  Bytes,
  ClientEvent,
  EventOf,
  LogRecord,
  ServerEvent,
} from "@alcove/protocol";
import type { WebSocket } from "ws";

const MOST_PENDING_EVENTS = 4096;
const MOST_UNREAD_BYTES = 16 * 1024 * 1024;

/** One connection. Its events take effect in the order they were sent. */
export class Peer implements Listener {
  readonly challenge = crypto.random(32);
  readonly seats = new Map<string, Seat>();
  isOpen = true;
  private outgoing: Bytes[] = [];
  private turn: Promise<void> = Promise.resolve();
  private pending = 0;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
  ) {
    this.send({
      type: "hello",
      challenge: this.challenge,
      time: context.now(),
    });
  }

  receive(frame: Bytes): void {
    try {
      for (const event of readClientFrame(frame)) this.take(event);
    } catch (error) {
      this.refuse(null, error);
    }
  }

  push(event: Bytes): void {
    if (this.outgoing.push(event) === 1) queueMicrotask(() => this.flush());
  }

  seatIn(roomId: string): Seat {
    const seat = this.seats.get(roomId);
    if (!seat) throw new Refusal("not-member");
    return seat;
  }

  closed(): void {
    this.isOpen = false;
    for (const roomId of this.seats.keys())
      this.context.hub.unseat(roomId, this);
  }

  private take(event: ClientEvent): void {
    if (this.pending >= MOST_PENDING_EVENTS)
      return this.refuse(event.ref, new Refusal("busy"));
    this.pending++;
    const act =
      event.type === "send"
        ? this.prepareSend(event)
        : async () => this.send(await answer(this.context, this, event));
    this.turn = this.turn
      .then(act)
      .catch((error: unknown) => this.refuse(event.ref, error))
      .then(() => void this.pending--);
  }

  /** Verifying starts at once, off this thread; the write waits for its turn. */
  private prepareSend({ ref, record: bytes, repair }: EventOf<"send">) {
    const checking = this.check(bytes);
    checking.catch(() => undefined);
    return async () =>
      this.context.log.submit({
        record: await checking,
        isRepair: repair,
        author: this,
        settle: (outcome) =>
          outcome instanceof Refusal
            ? this.refuse(ref, outcome)
            : this.send({ type: "ack", ref, seq: outcome }),
      });
  }

  private async check(bytes: Bytes): Promise<LogRecord> {
    const record = readRecord(bytes);
    if (record.type !== "envelope") await checkControl(crypto, record);
    else {
      const seat = this.seatIn(record.fields.roomId);
      if (seat.memberId !== record.fields.senderMemberId)
        throw new Refusal("not-member");
      await checkEnvelope(crypto, record, seat.key);
    }
    return record;
  }

  private refuse(ref: number | null, error: unknown): void {
    if (!isRefusal(error)) reportFailure("A socket request", error);
    const code = isRefusal(error) ? error.code : "storage";
    this.send({ type: "refused", ref, code });
  }

  private send(event: ServerEvent): void {
    this.push(pack(event));
  }

  private flush(): void {
    const frame = Buffer.concat(this.outgoing);
    this.outgoing = [];
    if (!this.isOpen) return;
    // A reader this far behind catches up from the log when it reconnects.
    if (this.socket.bufferedAmount > MOST_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(frame);
  }
}
