import { existsSync } from "node:fs";
import { join } from "node:path";
import { Database } from "bun:sqlite";
import { DATABASE_FILE, reaching } from "../backend";
import { openPostgres } from "../cluster/postgres";
import { clockQueries } from "../db/repositories/clock";
import type { BackendOptions } from "../backend";
import type { SqlValue } from "../db/sql";

export function openExisting(dataDir: string, readonly = true): Database {
  const path = join(dataDir, DATABASE_FILE);
  if (!existsSync(path))
    throw new Error(`There is no Alcove database in ${dataDir}.`);
  const database = new Database(path, { readonly, readwrite: !readonly });
  database.run("PRAGMA busy_timeout = 10000");
  return database;
}

export const tablesIn = (database: Database) =>
  database
    .query<{ name: string }, []>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    )
    .all()
    .map(({ name }) => name);

/** Lends the clock's table, of a cluster or a folder. Data that is not yet migrated has none. */
export async function withClockTable<T>(
  { dataDir, databaseUrl }: BackendOptions,
  access: "read" | "write",
  use: (table: ReturnType<typeof clockQueries>) => Promise<T>,
): Promise<T | undefined> {
  if (databaseUrl) {
    const sql = openPostgres(databaseUrl);
    try {
      const found = await reaching(
        "PostgreSQL",
        sql.query("SELECT 1 WHERE to_regclass('clock') IS NOT NULL"),
      );
      return found.length > 0 ? await use(clockQueries(sql)) : undefined;
    } finally {
      await sql.close();
    }
  }
  using database = openExisting(dataDir, access === "read");
  if (!tablesIn(database).includes("clock")) return undefined;
  const query = async <Row>(text: string, ...values: SqlValue[]) =>
    database.query(text).all(...values) as Row[];
  return await use(clockQueries({ query }));
}
