import { createReadStream } from "node:fs";
import { join } from "node:path";
import { backupFilesIn, BLOBS_FOLDER, openBackend } from "../backend";
import { allGroups } from "../backups/groups";
import { upgrade } from "../upgrade";
import { openExisting, tablesIn } from "./database";
import { runningAt } from "./status";
import type { BackendOptions } from "../backend";
import type { SqlValue, Statement } from "../db/sql";

const ROWS_AT_ONCE = 500;

/** Copies a stopped server's data folder into PostgreSQL and S3. It can be run again. */
export async function importFolder(options: BackendOptions): Promise<void> {
  const { dataDir, databaseUrl } = options;
  if (!databaseUrl)
    throw new Error("import needs --database-url, --redis-url and --s3-url.");
  if (runningAt(dataDir))
    throw new Error(`Stop the server that is running on ${dataDir} first.`);
  openExisting(dataDir).close();
  const cluster = await openBackend(options);
  const { sql, blobs, backups, close } = cluster;
  await upgrade(cluster);
  // Rows are copied as they are, so both sides must have the same tables.
  const folder = await openBackend({ dataDir });
  await upgrade(folder).finally(folder.close);
  using source = openExisting(dataDir);
  for await (const group of allGroups(backupFilesIn(dataDir)))
    await backups.addMissing(group);
  for (const [id] of source
    .query(
      "SELECT id FROM blobs WHERE envelope_id IS NOT NULL AND size > 0 AND (expires_at IS NULL OR expires_at > 0)",
    )
    .values())
    await blobs.put(
      String(id),
      createReadStream(join(dataDir, BLOBS_FOLDER, String(id))),
    );
  for (const table of tablesIn(source)) {
    const rows = source.query<Record<string, SqlValue>, []>(
      `SELECT * FROM ${table}`,
    );
    const places = rows.columnNames.map((_, index) => `$${index + 1}`);
    const insert = `INSERT INTO ${table} (${rows.columnNames.join()}) VALUES (${places.join()}) ON CONFLICT DO NOTHING`;
    const pending: Statement[] = [];
    for (const row of rows.iterate())
      if (pending.push([insert, ...Object.values(row)]) === ROWS_AT_ONCE)
        await sql.commit(pending.splice(0));
    await sql.commit(pending);
  }
  // Their files were left behind, so their senders upload them again.
  await sql.commit([
    ["UPDATE blobs SET expires_at = 0 WHERE envelope_id IS NULL"],
  ]);
  await close();
  console.log(`Imported ${dataDir}`);
}
