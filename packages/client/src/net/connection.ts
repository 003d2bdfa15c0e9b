import { ClientError } from "../errors";
import { Alarm, retryDelay } from "../scheduling";
import { SocketSession } from "./socketSession";
import type { Mismatch } from "../errors";
import type { Ports } from "../ports";
import type { RoomNews } from "@alcove/protocol";

export type Reach = "connecting" | "online" | "offline" | "waiting";

export interface ConnectionEvents {
  opened(socket: SocketSession): void;
  news(news: RoomNews): void;
  closed(): void;
  /** The reach or the server's time is new. */
  changed(): void;
}

/** Keeps one socket to one server open, and knows that server's time. */
export class Connection {
  private state: Reach = "connecting";
  private waitsUntil = 0;
  private readonly waitEnds: Alarm;
  /** Set only while the server has greeted us. */
  socket: SocketSession | null = null;
  /** Why it is offline, if the last try met another version. */
  mismatch: Mismatch | null = null;
  private dialling: SocketSession | null = null;
  private offsetMs: number | null = null;
  private failures = 0;
  private isStopped = false;
  private waiting: ((socket: SocketSession | null) => void)[] = [];
  private readonly redial: Alarm;

  constructor(
    private readonly ports: Ports,
    readonly server: string,
    private readonly events: ConnectionEvents,
  ) {
    this.redial = new Alarm(ports, () => this.dial());
    this.waitEnds = new Alarm(ports, events.changed);
    this.dial();
  }

  get reach(): Reach {
    return this.waitMs() > 0 ? "waiting" : this.state;
  }

  /** The server's time, if it has told us in this run. */
  knownTime(): number | null {
    return this.offsetMs === null ? null : this.now();
  }

  now(): number {
    return Math.round(this.ports.clock.now() + (this.offsetMs ?? 0));
  }

  /** The open socket, or the outcome of one more try. */
  async ready(): Promise<SocketSession> {
    const socket =
      this.socket ??
      (await new Promise<SocketSession | null>((resolve) => {
        if (this.isStopped) resolve(null);
        this.waiting.push(resolve);
        this.dial();
      }));
    if (!socket) throw new ClientError(this.mismatch ?? "unreachable");
    return socket;
  }

  wake(): void {
    this.failures = 0;
    if (this.socket) this.socket.ping();
    else if (this.waitMs() === 0) this.dial();
  }

  drop(): void {
    this.dialling?.close();
  }

  stop(): void {
    this.isStopped = true;
    this.redial.stop();
    this.waitEnds.stop();
    this.drop();
  }

  private waitMs(): number {
    return Math.max(0, this.waitsUntil - this.ports.clock.elapsed());
  }

  private dial(): void {
    if (this.dialling || this.isStopped) return;
    this.redial.cancel();
    const startedAt = this.ports.clock.elapsed();
    const socket: SocketSession = new SocketSession(this.ports, this.server, {
      time: (time) => {
        this.offsetMs = time - this.ports.clock.now();
        if (this.socket) this.events.changed();
      },
      news: this.events.news,
      waiting: (ms) => {
        this.waitsUntil = this.ports.clock.elapsed() + ms;
        this.waitEnds.within(ms + 20);
        this.events.changed();
      },
      opened: () => {
        this.mismatch = null;
        this.become(socket);
        this.events.opened(socket);
      },
      closed: () => {
        const lasted = this.ports.clock.elapsed() - startedAt;
        // A server that greets and hangs up still counts as failing.
        if (this.socket && lasted > this.ports.pace.heartbeatMs)
          this.failures = 0;
        this.dialling = null;
        this.redial.within(
          this.waitMs() + retryDelay(this.ports, this.failures++),
        );
        this.mismatch = socket.mismatch;
        this.events.closed();
        this.become(null);
      },
    });
    this.dialling = socket;
  }

  private become(socket: SocketSession | null): void {
    this.socket = socket;
    this.state = socket ? "online" : "offline";
    for (const resolve of this.waiting.splice(0)) resolve(socket);
    this.events.changed();
  }
}
