import {
  concatBytes,
  isRefusal,
  LIMITS,
  pack,
  Refusal,
  serverEventSchema,
  sign,
  socketStatement,
  socketUrl,
  splitFrame,
  tryParse,
} from "@alcove/protocol";
import { ClientError } from "../errors";
import { pause, waitAsked } from "../scheduling";
import { mismatchWith } from "./versions";
import type { Mismatch } from "../errors";
import type { Ports, Socket } from "../ports";
import type {
  Bytes,
  ClientEvent,
  EventOf,
  RoomNews,
  ServerEvent,
  SigningKeys,
} from "@alcove/protocol";

const REPLIES = {
  ping: "pong",
  subscribe: "subscribed",
  unsubscribe: "ack",
  invite: "records",
  watch: "records",
  page: "records",
  send: "ack",
  restore: "restored",
  voice: "ack",
  signal: "ack",
} as const satisfies Record<ClientEvent["type"], ServerEvent["type"]>;

type WithoutRef<E> = E extends unknown ? Omit<E, "ref"> : never;
type Question = WithoutRef<ClientEvent>;
type Answer<Q extends Question> = EventOf<(typeof REPLIES)[Q["type"]]>;

/** The time in a pong that took longer is too old to set a clock by. */
const TIMELY_PONG_MS = 2000;

interface Pending {
  askedAt: number;
  expects: ServerEvent["type"];
  beat: number;
  resolve(event: ServerEvent): void;
  reject(error: Error): void;
}

export interface SocketEvents {
  opened(): void;
  time(serverTime: number): void;
  news(news: RoomNews): void;
  /** The server has asked for a pause. */
  waiting(ms: number): void;
  closed(): void;
}

const refusalIn = ({ code, retryAfterMs }: EventOf<"refused">) =>
  new Refusal(code, retryAfterMs);

/** One socket, from its opening to its end. It is never reused. */
export class SocketSession {
  isClosed = false;
  /** Set if it was closed because the server speaks another version. */
  mismatch: Mismatch | null = null;
  private markEnded = () => {};
  readonly ended = new Promise<void>((resolve) => (this.markEnded = resolve));
  private challenge: Bytes | undefined;
  private readonly socket: Socket;
  private readonly heartbeat: ReturnType<typeof setInterval>;
  private readonly pending = new Map<number, Pending>();
  private outgoing: Bytes[] = [];
  private lastRef = 0;
  private beat = 0;
  private answeredAt = 0;

  constructor(
    private readonly ports: Ports,
    private readonly server: string,
    private readonly events: SocketEvents,
  ) {
    this.socket = ports.openSocket(socketUrl(server), {
      frame: (frame) => this.receive(frame),
      closed: () => this.close(),
    });
    this.heartbeat = setInterval(() => this.pulse(), ports.pace.heartbeatMs);
  }

  /**
   * Waits when told to. Rejects with any other `Refusal`, or as unreachable.
   * Unlike the promise, `heard` has the answer before any news that follows it.
   */
  async ask<Q extends Question>(
    question: Q,
    heard?: (answer: Answer<Q>) => void,
  ) {
    for (;;) {
      try {
        return await this.askOnce(question, heard);
      } catch (error) {
        if (!isRefusal(error, "slow-down")) throw error;
        await pause(waitAsked(error) || 1000, this.ended);
      }
    }
  }

  /** For what must never be sent again unasked. */
  askOnce<Q extends Question>(
    question: Q,
    heard?: (answer: Answer<Q>) => void,
  ) {
    return new Promise<Answer<Q>>((resolve, reject) => {
      if (this.isClosed) return reject(new ClientError("unreachable"));
      const ref = ++this.lastRef;
      const expects = REPLIES[question.type];
      const askedAt = this.ports.clock.elapsed();
      this.pending.set(ref, {
        askedAt,
        expects,
        beat: this.beat,
        resolve(answer: Answer<Q>) {
          heard?.(answer);
          resolve(answer);
        },
        reject,
      });
      if (this.outgoing.push(pack({ ...question, ref })) === 1)
        queueMicrotask(() => this.flush());
    });
  }

  prove<T extends "subscribe" | "invite">(
    type: T,
    keys: SigningKeys,
    roomId: string,
  ) {
    const { server: origin, challenge = new Uint8Array() } = this;
    const signature = sign(
      keys,
      socketStatement(type, challenge, origin, roomId),
    );
    return { type, roomId, origin, key: keys.signingKey, signature };
  }

  ping(): void {
    if (this.challenge) this.ask({ type: "ping" }).catch(() => undefined);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearInterval(this.heartbeat);
    this.socket.close();
    for (const { reject } of this.pending.values())
      reject(new ClientError("unreachable"));
    this.pending.clear();
    this.markEnded();
    this.events.closed();
  }

  /** A question that waits a whole beat with no progress ends the socket. */
  private pulse(): void {
    const [oldest] = this.pending.values();
    const isStuck =
      oldest && oldest.beat < this.beat && this.answeredAt < this.beat;
    if (isStuck || !this.challenge) return this.close();
    this.ping();
    this.beat++;
  }

  private flush(): void {
    const events = this.outgoing;
    this.outgoing = [];
    while (events.length > 0 && !this.isClosed) {
      let spareBytes = LIMITS.frameBytes;
      const fitting = events
        .slice(0, LIMITS.frameEvents)
        .filter((event) => (spareBytes -= event.length) >= 0).length;
      this.socket.send(concatBytes(...events.splice(0, Math.max(1, fitting))));
    }
  }

  private receive(frame: Bytes): void {
    let parts: Bytes[];
    try {
      parts = splitFrame(frame);
    } catch {
      return this.close();
    }
    for (const part of parts) {
      // An event from a newer server is passed over.
      const event = tryParse(serverEventSchema, part);
      if (event && !this.isClosed) this.handle(event);
    }
  }

  private handle(event: ServerEvent): void {
    if (event.type === "hello" || event.type === "wrong-version") {
      this.mismatch = mismatchWith(event.protocol);
      if (this.mismatch || event.type === "wrong-version") return this.close();
    }
    if ("time" in event && !this.wasHeldUp(event)) this.events.time(event.time);
    if (event.type === "hello") {
      if (this.challenge) return;
      this.challenge = event.challenge;
      this.events.opened();
    } else if ("ref" in event) this.settle(event);
    else this.events.news(event);
  }

  private wasHeldUp(event: EventOf<"hello" | "pong">): boolean {
    const asked = event.type === "pong" && this.pending.get(event.ref);
    return (
      !!asked && this.ports.clock.elapsed() - asked.askedAt > TIMELY_PONG_MS
    );
  }

  private settle(event: Extract<ServerEvent, { ref: unknown }>): void {
    if (event.type === "refused" && event.code === "slow-down")
      this.events.waiting(waitAsked(refusalIn(event)));
    const pending = this.pending.get(event.ref ?? 0);
    if (!pending) return;
    this.pending.delete(event.ref ?? 0);
    if (event.type !== "pong") this.answeredAt = this.beat;
    if (event.type === pending.expects) pending.resolve(event);
    else if (event.type === "refused") pending.reject(refusalIn(event));
    else pending.reject(new ClientError("false-answer"));
  }
}
