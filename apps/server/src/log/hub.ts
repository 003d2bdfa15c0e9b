import { isWipe, pack, withAnnex } from "@alcove/protocol";
import type { Horizon } from "../db/repositories/horizons";
import type { Relay } from "./relay";
import type {
  Bytes,
  Logged,
  LogRecord,
  RoomNews,
  ServerEvent,
  SigningKey,
} from "@alcove/protocol";

export interface Listener {
  readonly subscriptions: Map<string, Subscription>;
  push(event: Bytes): void;
}

/** One connection's subscription to one room. */
export interface Subscription {
  listener: Listener;
  memberId: string;
  key: SigningKey;
  horizon: Horizon;
  /** The room is on this device's screen, so it wants everyone's receipts. */
  watching: boolean;
  /** Set once this connection has taken the member's voice seat. */
  call: { callId: string; holder: string } | null;
}

/** A new record, as subscribers are to get it. */
export interface Delivery extends Logged {
  record: LogRecord;
  /** An epoch's wraps, by member. */
  wraps?: Map<string, Bytes>;
  /** The members that it puts out. */
  exits?: string[];
}

/** Delivers to the connections of this process. */
export class Hub {
  /** How far each room that has a subscriber here has been delivered. */
  readonly positions = new Map<string, number>();
  onUnsubscribed: (roomId: string, subscription: Subscription) => void =
    () => {};
  private readonly rooms = new Map<string, Set<Subscription>>();

  constructor(readonly relay?: Relay) {}

  subscriptionsTo(roomId: string): Iterable<Subscription> {
    return this.rooms.get(roomId) ?? [];
  }

  /** The room must have been delivered up to `head`. */
  subscribe(roomId: string, subscription: Subscription, head: number): void {
    this.unsubscribe(roomId, subscription.listener);
    subscription.listener.subscriptions.set(roomId, subscription);
    this.rooms.set(
      roomId,
      (this.rooms.get(roomId) ?? new Set()).add(subscription),
    );
    this.positions.set(roomId, head);
  }

  unsubscribe(roomId: string, listener: Listener): void {
    const subscription = listener.subscriptions.get(roomId);
    const subscriptions = this.rooms.get(roomId);
    if (!subscription || !subscriptions) return;
    listener.subscriptions.delete(roomId);
    subscriptions.delete(subscription);
    if (subscriptions.size === 0) {
      this.rooms.delete(roomId);
      this.positions.delete(roomId);
    }
    this.onUnsubscribed(roomId, subscription);
  }

  /** News that is not in the log: for the whole room, or for one member who is in voice. */
  tell(news: RoomNews, callerId?: string): void {
    const event = pack(news);
    for (const subscription of this.subscriptionsTo(news.roomId))
      if (
        !callerId ||
        (subscription.memberId === callerId && subscription.call)
      )
        subscription.listener.push(event);
  }

  publish(delivery: Delivery, author?: Listener): void {
    const { record, seq, was, wraps, exits } = delivery;
    const { roomId } = record.fields;
    const subscriptions = this.rooms.get(roomId);
    if (!subscriptions) return;
    this.positions.set(roomId, seq);
    const type =
      record.type === "epoch" && isWipe(record.fields) ? "wipe" : "message";
    const eventOf = ({ bytes }: LogRecord) =>
      pack({ type, roomId, seq, was, record: bytes } satisfies ServerEvent);
    const common = eventOf(record);
    for (const subscription of subscriptions) {
      const { memberId, listener } = subscription;
      const wrap = wraps?.get(memberId);
      if (wrap && record.type === "epoch")
        listener.push(eventOf(withAnnex(record, { ...record.annex, wrap })));
      else if (wants(subscription, delivery, author)) listener.push(common);
      // The record that puts a member out is the last one they get.
      if (exits?.includes(memberId)) this.unsubscribe(roomId, listener);
    }
  }
}

function wants(
  subscription: Subscription,
  { record, was }: Delivery,
  author?: Listener,
): boolean {
  if (record.type !== "envelope" || record.fields.class === "setting")
    return true;
  if (was !== undefined) return was >= subscription.horizon.firstPlace;
  if (subscription.listener === author) return false;
  return (
    record.fields.class === "content" ||
    subscription.watching ||
    subscription.memberId === record.fields.senderMemberId
  );
}
