import {
  checkControl,
  checkEnvelope,
  isOversized,
  isRefusal,
  memberIdOf,
  pack,
  PROTOCOL_VERSION,
  readClientFrame,
  readRecord,
  Refusal,
} from "@alcove/protocol";
import { crypto } from "../crypto";
import { MB } from "../limits/settings";
import { reportFailure } from "../report";
import { Outlet } from "./outlet";
import { answer } from "./requests";
import type { Context } from "../context";
import type { Subscription } from "../log/hub";
import type { Requester } from "./requests";
import type {
  Bytes,
  ClientEvent,
  EventOf,
  LogRecord,
  ServerEvent,
  SigningKey,
} from "@alcove/protocol";
import type { WebSocket } from "ws";

const MOST_PENDING_EVENTS = 4096;
/** A frame costs one event, and one more for each of these. */
const BYTES_PER_EVENT = 16 * 1024;

/** One connection. Its events take effect in the order they were sent. */
export class Peer implements Requester {
  readonly challenge = crypto.random(32);
  readonly subscriptions = new Map<string, Subscription>();
  isOpen = true;
  private readonly outlet: Outlet;
  private turn: Promise<void> = Promise.resolve();
  private pending = 0;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
    private readonly address: string,
  ) {
    this.outlet = new Outlet(socket, context.guard.limits.maxUnreadMb * MB);
    this.send({
      type: "hello",
      protocol: PROTOCOL_VERSION,
      challenge: this.challenge,
      time: context.now(),
    });
  }

  receive(frame: Bytes): void {
    let events: ClientEvent[] = [];
    try {
      events = readClientFrame(frame);
    } catch (error) {
      this.refuse(null, error);
    }
    const cost =
      Math.max(1, events.length) + Math.floor(frame.length / BYTES_PER_EVENT);
    const allowed = this.context.guard.events(this.address, cost);
    // Someone who sends only noise cannot be told to wait, so is hung up on.
    allowed.catch(() => events.length === 0 && this.socket.terminate());
    for (const event of events) this.take(event, allowed);
  }

  /** Resolves once every event taken so far has been answered or handed to the log. */
  settled(): Promise<void> {
    return this.turn;
  }

  push(event: Bytes): void {
    this.outlet.push(event);
  }

  subscriptionTo(roomId: string): Subscription {
    const subscription = this.subscriptions.get(roomId);
    if (!subscription) throw new Refusal("not-member");
    return subscription;
  }

  closed(): void {
    this.isOpen = false;
    for (const roomId of this.subscriptions.keys())
      this.context.hub.unsubscribe(roomId, this);
  }

  private take(event: ClientEvent, allowed: Promise<void>): void {
    if (this.pending >= MOST_PENDING_EVENTS)
      return this.refuse(event.ref, new Refusal("busy"));
    this.pending++;
    const act =
      event.type === "send" || event.type === "restore"
        ? this.prepareWrite(event, allowed)
        : async () => {
            // A heartbeat must get through, or the wait would look like a dead line.
            await (event.type === "ping"
              ? allowed.catch(() => undefined)
              : allowed);
            this.send(await answer(this.context, this, event));
          };
    this.turn = this.turn
      .then(act)
      .catch((error: unknown) => this.refuse(event.ref, error))
      .then(() => void this.pending--);
  }

  /** Verifying starts at once, off this thread; the write waits for its turn. */
  private prepareWrite(
    event: EventOf<"send" | "restore">,
    allowed: Promise<void>,
  ) {
    const { ref, token } = event;
    const checking = allowed.then(() => this.check(event));
    checking.catch(() => undefined);
    return async () => {
      const { roomId, record } = await checking;
      const giverId = this.subscriptions.get(roomId)?.memberId;
      const returned =
        event.type === "restore" ? { was: event.was, giverId } : undefined;
      this.context.log.submit({
        roomId,
        record,
        returned,
        bearerId: giverId,
        mayFound: () => this.context.guard.newRoom(this.address, token),
        author: this,
        settle: (outcome) => {
          if (outcome instanceof Refusal) return this.refuse(ref, outcome);
          const { seq, lostBlobs = [] } = outcome;
          this.send(
            returned
              ? { type: "restored", ref, seq, lostBlobs }
              : { type: "ack", ref, seq },
          );
        },
      });
    };
  }

  private async check(
    event: EventOf<"send" | "restore">,
  ): Promise<{ roomId: string; record?: LogRecord }> {
    if (!event.record) return event as { roomId: string };
    const record = readRecord(event.record);
    const { roomId } = record.fields;
    if (event.type === "restore" && event.roomId !== roomId)
      throw new Refusal("malformed");
    if (isOversized(record)) throw new Refusal("too-large");
    if (record.type === "envelope") {
      const key = this.senderKey(event, roomId, record.fields.senderMemberId);
      await checkEnvelope(crypto, record, key);
    } else await checkControl(crypto, record);
    return { roomId, record };
  }

  private senderKey(
    event: EventOf<"send" | "restore">,
    roomId: string,
    senderId: string,
  ): SigningKey {
    const { memberId, key } = this.subscriptionTo(roomId);
    if (memberId === senderId) return key;
    const claimed = event.type === "restore" && event.senderKey;
    if (claimed && memberIdOf(crypto, claimed) === senderId) return claimed;
    throw new Refusal("not-member");
  }

  private refuse(ref: number | null, error: unknown): void {
    if (!isRefusal(error)) reportFailure("A socket request", error);
    const { code, retryAfterMs } = isRefusal(error)
      ? error
      : new Refusal("storage");
    this.send({ type: "refused", ref, code, retryAfterMs });
  }

  send(event: ServerEvent): void {
    this.outlet.push(pack(event));
  }
}
