import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { restoreServer } from "../copies";
import { NO_RATE_LIMITS, TestServer } from "../testServer";
import type { ServerCopy } from "../copies";
import type { Bytes } from "@alcove/protocol";

export interface Row {
  id: string;
  seq: number;
  was: number | null;
  place: number;
  kind: string;
  /** Null where a message was deleted. */
  bytes: Bytes | null;
  /** An epoch's. */
  roster?: Bytes | null;
  nicknames?: Bytes | null;
}

/** A server that can die inside any commit, or between it and its acks, and go back to a copy. */
export class ExposedServer extends TestServer {
  /** The archive as it stood before each restore. */
  readonly abandoned: Row[][] = [];
  private isDoomed = false;

  constructor() {
    // The UDP twin of a free TCP port may be taken, and nobody calls here.
    super({ ...NO_RATE_LIMITS, stunPort: null });
  }

  get isDead(): boolean {
    return this.isDoomed && this.running?.child.signalCode !== null;
  }

  /** Copies each record into `archive` in its own commit, where no wipe reaches it. */
  keepArchive(): void {
    this.rows(
      "CREATE TABLE archive (seq, was, id, kind, bytes, roster, nicknames)",
    );
    this.rows(`CREATE TRIGGER archiving AFTER INSERT ON records BEGIN
      INSERT INTO archive VALUES (new.seq, new.was, new.id, new.kind, new.bytes,
        (SELECT roster FROM rosters WHERE seq = new.seq),
        (SELECT nicknames FROM rosters WHERE seq = new.seq)); END`);
  }

  read(table: "archive" | "records"): Row[] {
    return this.rows<Row>(
      `SELECT *, COALESCE(was, seq) AS place FROM ${table} ORDER BY seq`,
    );
  }

  crashAfter(steps: number): void {
    if (!this.isDoomed) this.running?.child.stdin.write(`crash ${steps}\n`);
    this.isDoomed = true;
  }

  /** Starts again after a crash. One that has not come yet comes now. */
  async revive(): Promise<void> {
    if (!this.isDoomed) return;
    this.isDoomed = false;
    await this.kill();
    await this.start();
  }

  /** Taken while it runs, as a nightly backup is. */
  copy(): ServerCopy {
    const path = join(this.dataDir, "copy.db");
    this.rows("VACUUM INTO ?", path);
    const copy: ServerCopy = new Map([["alcove.db", readFileSync(path)]]);
    rmSync(path);
    const folder = join(this.dataDir, "backups");
    for (const name of existsSync(folder) ? readdirSync(folder) : [])
      if (!name.endsWith(".new"))
        copy.set(join("backups", name), readFileSync(join(folder, name)));
    return copy;
  }

  /** `whileDown` runs once nothing more can reach the data that is given up. */
  async goBack(copy: ServerCopy, clockMs: number, whileDown: () => void) {
    this.isDoomed = false;
    await this.kill();
    this.abandoned.push(this.read("archive"));
    whileDown();
    await restoreServer(this, copy, { clockMs });
  }
}
