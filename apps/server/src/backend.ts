import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { folderFiles } from "./backups/files";
import { BackupStore } from "./backups/store";
import { folderStore } from "./blobs/store";
import { openPostgres } from "./cluster/postgres";
import { openRedis } from "./cluster/redis";
import { openBucket } from "./cluster/s3";
import { openSqlite } from "./db/sqlite";
import { memoryCounters } from "./limits/counters";
import { memorySeats } from "./voice/seats";
import type { BlobStore } from "./blobs/store";
import type { Sql } from "./db/sql";
import type { Counters } from "./limits/counters";
import type { Relay } from "./log/relay";
import type { VoiceSeats } from "./voice/seats";

export const DATABASE_FILE = "alcove.db";
export const BLOBS_FOLDER = "blobs";
const BACKUPS_FOLDER = "backups";

export const backupFilesIn = (dataDir: string) =>
  folderFiles(join(dataDir, BACKUPS_FOLDER));

export interface BackendOptions {
  dataDir: string;
  /** With these three, any number of processes share one set of data. */
  databaseUrl?: string;
  redisUrl?: string;
  s3Url?: string;
}

/** Everything that the server keeps, or shares with others like it. */
export interface Backend {
  sql: Sql;
  blobs: BlobStore;
  backups: BackupStore;
  counters: Counters;
  seats: VoiceSeats;
  relay?: Relay;
  close(): Promise<void>;
}

/** Names the part and the cause, and never the address, which holds a password. */
export const reaching = <T>(part: string, attempt: Promise<T>) =>
  attempt.catch((cause: { code?: string }) =>
    Promise.reject(
      new Error(`Cannot reach ${part} (${cause.code ?? "no answer"}).`),
    ),
  );

export async function openBackend({
  dataDir,
  databaseUrl,
  redisUrl,
  s3Url,
}: BackendOptions): Promise<Backend> {
  if (databaseUrl && redisUrl && s3Url) {
    const shared = openPostgres(databaseUrl);
    await reaching("PostgreSQL", shared.query("SELECT 1"));
    const { blobs, groups } = await reaching(
      "the S3 bucket",
      openBucket(s3Url),
    );
    const redis = await reaching("Valkey or Redis", openRedis(redisUrl));
    return {
      ...redis,
      sql: shared,
      blobs,
      backups: new BackupStore(groups, shared),
      close: () => shared.close().finally(redis.close),
    };
  }
  if (databaseUrl || redisUrl || s3Url)
    throw new Error("--database-url, --redis-url and --s3-url go together.");
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sql = openSqlite(join(dataDir, DATABASE_FILE));
  return {
    sql,
    blobs: folderStore(join(dataDir, BLOBS_FOLDER)),
    backups: new BackupStore(backupFilesIn(dataDir), sql),
    counters: memoryCounters(),
    seats: memorySeats(),
    close: sql.close,
  };
}
