import { ClientError } from "../problems";
import { Alarm, retryDelay } from "../scheduling";
import { Link } from "./link";
import type { Ports } from "../ports";
import type { RoomNews } from "@alcove/protocol";

export type Reach = "connecting" | "online" | "offline" | "waiting";

export interface ConnectionEvents {
  opened(link: Link): void;
  news(news: RoomNews): void;
  /** The reach or the server's time is new. */
  changed(): void;
}

/** Keeps one link to one server open, and knows that server's time. */
export class Connection {
  private state: Reach = "connecting";
  private waitsUntil = 0;
  private readonly waitEnds: Alarm;
  /** Set only while the server has greeted us. */
  link: Link | null = null;
  private dialling: Link | null = null;
  private offsetMs: number | null = null;
  private failures = 0;
  private isStopped = false;
  private waiting: ((link: Link | null) => void)[] = [];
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

  /** The open link, or the outcome of one more try. */
  async ready(): Promise<Link> {
    const link =
      this.link ??
      (await new Promise<Link | null>((resolve) => {
        if (this.isStopped) resolve(null);
        this.waiting.push(resolve);
        this.dial();
      }));
    if (!link) throw new ClientError("unreachable");
    return link;
  }

  wake(): void {
    this.failures = 0;
    if (this.link) this.link.ping();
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
    const link: Link = new Link(this.ports, this.server, {
      time: (time) => {
        this.offsetMs = time - this.ports.clock.now();
        if (this.link) this.events.changed();
      },
      news: this.events.news,
      waiting: (ms) => {
        this.waitsUntil = this.ports.clock.elapsed() + ms;
        this.waitEnds.within(ms + 20);
        this.events.changed();
      },
      opened: () => {
        this.become(link);
        this.events.opened(link);
      },
      closed: () => {
        const lasted = this.ports.clock.elapsed() - startedAt;
        // A server that greets and hangs up still counts as failing.
        if (this.link && lasted > this.ports.pace.heartbeatMs)
          this.failures = 0;
        this.dialling = null;
        this.redial.within(
          this.waitMs() + retryDelay(this.ports, this.failures++),
        );
        this.become(null);
      },
    });
    this.dialling = link;
  }

  private become(link: Link | null): void {
    this.link = link;
    this.state = link ? "online" : "offline";
    for (const resolve of this.waiting.splice(0)) resolve(link);
    this.events.changed();
  }
}
