import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { folderStore } from "./blobs/store";
import { openSqlite } from "./db/sqlite";
import { memoryCounters } from "./limits/counters";
import { memorySeats } from "./voice/seats";
import type { BlobStore } from "./blobs/store";
import type { Sql } from "./db/sql";
import type { Counters } from "./limits/counters";
import type { VoiceSeats } from "./voice/seats";

export const DATABASE_FILE = "alcove.db";
export const BLOBS_FOLDER = "blobs";

export interface BackendOptions {
  dataDir: string;
}

/** Everything that the server keeps, or shares with others like it. */
export interface Backend {
  sql: Sql;
  blobs: BlobStore;
  counters: Counters;
  seats: VoiceSeats;
  close(): Promise<void>;
}

export async function openBackend({
  dataDir,
}: BackendOptions): Promise<Backend> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sql = openSqlite(join(dataDir, DATABASE_FILE));
  return {
    sql,
    blobs: folderStore(join(dataDir, BLOBS_FOLDER)),
    counters: memoryCounters(),
    seats: memorySeats(),
    close: sql.close,
  };
}
