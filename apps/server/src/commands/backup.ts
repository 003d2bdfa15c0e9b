import { copyFileSync, existsSync, mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { Database } from "bun:sqlite";
import { backupFilesIn, BLOBS_FOLDER, DATABASE_FILE } from "../backend";
import { copyGroups } from "../backups/groups";
import { openExisting } from "./database";

/** Writes a data folder of its own, from one moment of a server that may be running. */
export async function backup(
  target: string,
  { dataDir }: { dataDir: string },
): Promise<void> {
  if (existsSync(target) && readdirSync(target).length > 0)
    throw new Error(`${target} is not empty.`);
  using source = openExisting(dataDir);
  mkdirSync(join(target, BLOBS_FOLDER), { recursive: true, mode: 0o700 });
  source.run("VACUUM INTO ?", [join(target, DATABASE_FILE)]);
  await copyGroups(backupFilesIn(dataDir), backupFilesIn(target));

  // A claimed blob is complete and never changes. An unclaimed one is uploaded again.
  using copy = new Database(join(target, DATABASE_FILE));
  copy.run("UPDATE blobs SET expires_at = 0 WHERE envelope_id IS NULL");
  for (const [id] of copy
    .query("SELECT id FROM blobs WHERE envelope_id IS NOT NULL")
    .values()) {
    const name = join(BLOBS_FOLDER, String(id));
    try {
      copyFileSync(join(dataDir, name), join(target, name));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
      // Its message was deleted after the snapshot.
      copy.run("UPDATE blobs SET expires_at = 0 WHERE id = ?", [String(id)]);
    }
  }
  console.log(`Backed up to ${target}`);
}
