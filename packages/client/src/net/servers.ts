import { ClientError } from "../errors";
import { Connection } from "./connection";
import { Rest } from "./rest";
import type { Mismatch } from "../errors";
import type { Ports } from "../ports";
import type { Reach } from "./connection";
import type { SocketSession } from "./socketSession";
import type { RoomNews } from "@alcove/protocol";

interface ServersEvents {
  opened(server: string, socket: SocketSession): void;
  news(server: string, news: RoomNews): void;
  changed(): void;
}

/** The servers that this identity talks to: one connection to each. */
export class Servers {
  events: ServersEvents | undefined;
  private isStopped = false;
  private readonly connections = new Map<string, Connection>();
  private readonly rests = new Map<string, Rest>();
  private readonly visits: string[] = [];

  constructor(private readonly ports: Ports) {}

  find(server: string): Connection | undefined {
    return this.connections.get(server);
  }

  now(server: string): number {
    return this.find(server)?.now() ?? this.ports.clock.now();
  }

  rest(server: string): Rest {
    const rest = this.rests.get(server) ?? new Rest(this.ports, server);
    this.rests.set(server, rest);
    return rest;
  }

  reach(): Record<string, Reach> {
    return Object.fromEntries(
      Array.from(this.connections, ([server, { reach }]) => [server, reach]),
    );
  }

  mismatches(): Record<string, Mismatch> {
    return Object.fromEntries(
      [...this.connections].flatMap(([server, { mismatch }]) =>
        mismatch ? [[server, mismatch]] : [],
      ),
    );
  }

  /** Uses a server, which may hold no room of ours, for as long as `work` runs. */
  async visit<T>(
    server: string,
    work: (socket: SocketSession) => Promise<T>,
  ): Promise<T> {
    if (this.isStopped) throw new ClientError("closed");
    this.visits.push(server);
    try {
      return await work(await this.connect(server).ready());
    } finally {
      this.visits.splice(this.visits.indexOf(server), 1);
      this.events?.changed();
    }
  }

  /** Connects to these servers, and hangs up on all others. */
  keep(servers: string[]): void {
    const wanted = new Set([...servers, ...this.visits]);
    for (const server of wanted) this.connect(server);
    for (const [server, connection] of this.connections) {
      if (wanted.has(server)) continue;
      this.connections.delete(server);
      connection.stop();
    }
  }

  each(act: (connection: Connection) => void): void {
    for (const connection of this.connections.values()) act(connection);
  }

  stop(): void {
    this.isStopped = true;
    this.each((connection) => connection.stop());
  }

  private connect(server: string): Connection {
    const connection =
      this.connections.get(server) ??
      new Connection(this.ports, server, {
        opened: (socket) => this.events?.opened(server, socket),
        news: (news) => this.events?.news(server, news),
        // It may come back as another version.
        closed: () => this.rests.get(server)?.forgetHealth(),
        changed: () => this.events?.changed(),
      });
    this.connections.set(server, connection);
    return connection;
  }
}
