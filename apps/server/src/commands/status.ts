import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { basename, join } from "node:path";
import { backupFilesIn, DATABASE_FILE } from "../backend";
import { allGroups } from "../backups/groups";
import { describeHold } from "../clock/words";
import { MB } from "../limits/settings";
import { openExisting, tablesIn, withClockTable } from "./database";
import type { BackendOptions } from "../backend";

const MARK_FILE = "running.json";

export function markRunning(dataDir: string, url: string): () => void {
  const path = join(dataDir, MARK_FILE);
  mkdirSync(dataDir, { recursive: true });
  writeFileSync(path, JSON.stringify({ pid: process.pid, url }));
  return () => rmSync(path, { force: true });
}

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

/** After a crash the number may have gone to this very process, or to another program. */
function isOurs(pid: number): boolean {
  try {
    // Signal 0 only asks whether the process exists.
    process.kill(pid, 0);
  } catch (error) {
    if (codeOf(error) !== "EPERM") return false;
  }
  if (pid === process.pid) return false;
  if (!existsSync("/proc/self")) return true;
  // Unlike the link to its program, any user may read a process's name.
  const name = readFileSync(`/proc/${pid}/comm`, "utf8");
  return [basename(process.execPath).slice(0, 15), "alcove-server", "bun"].some(
    (ours) => name.startsWith(ours),
  );
}

export function runningAt(dataDir: string): string | null {
  let mark: { pid: number; url: string };
  try {
    mark = JSON.parse(
      readFileSync(join(dataDir, MARK_FILE), "utf8"),
    ) as typeof mark;
  } catch (error) {
    if (codeOf(error) === "EACCES")
      throw new Error(`This user may not read ${dataDir}.`, { cause: error });
    return null;
  }
  return isOurs(mark.pid) ? `${mark.url} (process ${mark.pid})` : null;
}

async function printCounts(dataDir: string): Promise<void> {
  using database = openExisting(dataDir);
  const figure = (expression: string, table: string) =>
    Number(
      database.query(`SELECT ${expression} FROM ${table}`).values()[0]?.[0],
    );
  for (const table of ["rooms", "records", "blobs"])
    console.log(`${table}: ${figure("COUNT(*)", table)}`);
  let backups = 0;
  // The table is there until the data is migrated.
  if (tablesIn(database).includes("backups"))
    backups = figure("COUNT(*)", "backups");
  else
    for await (const group of allGroups(backupFilesIn(dataDir)))
      backups += group.length;
  console.log(`backups: ${backups}`);
  console.log(
    `stored in rooms: ${(figure("SUM(used_bytes)", "rooms") / MB).toFixed(1)} MB`,
  );
}

export async function status(options: BackendOptions): Promise<void> {
  const { dataDir, databaseUrl } = options;
  const where = runningAt(dataDir);
  console.log(where ? `Running at ${where}` : "Not running");
  process.exitCode = where ? 0 : 3;
  if (!databaseUrl) {
    if (where && !existsSync(join(dataDir, DATABASE_FILE))) return;
    await printCounts(dataDir);
  }
  const clock = await withClockTable(options, "read", (it) => it.find());
  if (!clock?.holdEndsAt) return;
  const { trusted, ahead, holdEndsAt } = clock;
  console.log(describeHold(trusted + ahead, trusted, holdEndsAt));
}
