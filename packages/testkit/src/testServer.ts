import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { bytesUnder, DatabaseSync, REPOSITORY, scratchFolder } from "./files";
import type { ChildProcessWithoutNullStreams } from "node:child_process";
import type { Interface } from "node:readline";

/** For tests and benchmarks that send, from one address, what many people would. */
export const NO_RATE_LIMITS = {
  limits: Object.fromEntries(
    [
      "maxEventsPerMinute",
      "maxRequestsPerMinute",
      "maxSocketsPerAddress",
      "maxRoomsPerDay",
      "maxBackupsPerDay",
    ].map((name) => [name, "unlimited"]),
  ),
};

/** The real server in a process of its own, on loopback. */
export class TestServer {
  url = "";
  /** All that it has printed. */
  log = "";
  private offsetMs = 0;
  protected running?: {
    child: ChildProcessWithoutNullStreams;
    lines: Interface;
  };

  /** `options` are the server's own. A limit of "unlimited" lifts it. */
  constructor(
    public options: object = {},
    readonly dataDir = scratchFolder(),
  ) {}

  get pid(): number | undefined {
    return this.running?.child.pid;
  }

  /** A restart keeps the port and the data. */
  async start(): Promise<this> {
    const child = spawn("bun", [
      join(REPOSITORY, "apps/server/test/steerable.ts"),
      this.url ? new URL(this.url).port : "0",
      this.dataDir,
      String(this.offsetMs),
      JSON.stringify(this.options),
    ]);
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk: Buffer) => (this.log += chunk.toString()));
    const lines = createInterface({ input: child.stdout });
    this.running = { child, lines };
    this.url = await new Promise<string>((resolve, reject) => {
      lines.once("line", resolve);
      child.once("exit", () => reject(new Error(this.log)));
    });
    return this;
  }

  async kill(): Promise<void> {
    const { running } = this;
    this.running = undefined;
    if (running?.child.kill("SIGKILL")) await once(running.child, "exit");
  }

  /** Also runs the hourly purge. */
  async advanceClock(ms: number): Promise<void> {
    if (!this.running) throw new Error("The server is not running.");
    this.running.child.stdin.write(`clock ${(this.offsetMs += ms)}\n`);
    await once(this.running.lines, "line");
  }

  rows<Row = Record<string, unknown>>(sql: string, ...values: string[]): Row[] {
    const path = join(this.dataDir, "alcove.db");
    const database = new DatabaseSync(path, { timeout: 2000 });
    try {
      // Under Jest, Node's own array is of another realm, and equals no other.
      return Array.from(database.prepare(sql).all(...values)) as Row[];
    } finally {
      database.close();
    }
  }

  files(): Buffer {
    return bytesUnder(this.dataDir);
  }

  async dispose(): Promise<void> {
    await this.kill();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
