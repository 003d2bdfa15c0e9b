import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { basename, join } from "node:path";
import { Database } from "bun:sqlite";
import { DATABASE_FILE } from "../backend";
import { MB } from "../limits/settings";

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

export function openExisting(dataDir: string): Database {
  const path = join(dataDir, DATABASE_FILE);
  if (!existsSync(path))
    throw new Error(`There is no Alcove database in ${dataDir}.`);
  const database = new Database(path, { readonly: true });
  database.run("PRAGMA busy_timeout = 10000");
  return database;
}

export function status({ dataDir }: { dataDir: string }): void {
  const where = runningAt(dataDir);
  console.log(where ? `Running at ${where}` : "Not running");
  process.exitCode = where ? 0 : 3;
  if (where && !existsSync(join(dataDir, DATABASE_FILE))) return;
  using database = openExisting(dataDir);
  const figure = (expression: string, table: string) =>
    Number(
      database.query(`SELECT ${expression} FROM ${table}`).values()[0]?.[0],
    );
  for (const table of ["rooms", "records", "blobs", "backups"])
    console.log(`${table}: ${figure("COUNT(*)", table)}`);
  console.log(
    `stored in rooms: ${(figure("SUM(used_bytes)", "rooms") / MB).toFixed(1)} MB`,
  );
}
