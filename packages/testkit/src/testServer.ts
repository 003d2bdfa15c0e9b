import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { unpack } from "@alcove/protocol";
import { bytesUnder, DatabaseSync, REPOSITORY, scratchFolder } from "./files";
import type { Bytes } from "@alcove/protocol";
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

interface StoredBackup {
  id: string;
  cipher: Bytes;
}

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

  /** Time really passes, and the hourly purge runs. */
  advanceClock(ms: number): Promise<void> {
    return this.moveClocks(ms, ms);
  }

  /** Sets the wall clock wrong, and the hourly purge runs. A stopped server starts with it so. */
  async jumpClock(ms: number): Promise<void> {
    if (this.running) await this.moveClocks(ms, 0);
    else this.offsetMs += ms;
  }

  private async moveClocks(wallMs: number, elapsedMs: number): Promise<void> {
    if (!this.running) throw new Error("The server is not running.");
    this.offsetMs += wallMs;
    this.running.child.stdin.write(`clock ${this.offsetMs} ${elapsedMs}\n`);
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

  /** All that it stores of each identity's backup. */
  backups(): StoredBackup[] {
    const folder = join(this.dataDir, "backups");
    return Array.from(existsSync(folder) ? readdirSync(folder) : [])
      .filter((name) => !name.endsWith(".new"))
      .map((name) =>
        unpack<StoredBackup[] | "split">(readFileSync(join(folder, name))),
      )
      .flatMap((group) => (group === "split" ? [] : group));
  }

  loseBackups(): void {
    rmSync(join(this.dataDir, "backups"), { recursive: true, force: true });
  }

  files(): Buffer {
    return bytesUnder(this.dataDir);
  }

  async dispose(): Promise<void> {
    await this.kill();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
