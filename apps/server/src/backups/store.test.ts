import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { toHex } from "@alcove/protocol";
import { afterEach, beforeEach, expect, mock, spyOn, test } from "bun:test";
import { backupFilesIn, DATABASE_FILE, openBackend } from "../backend";
import { backup } from "../commands/backup";
import { crypto } from "../crypto";
import { upgrade } from "../upgrade";
import { allGroups } from "./groups";
import { BackupStore } from "./store";
import type { Backend } from "../backend";
import type { GroupFiles } from "./files";
import type { Backup } from "./groups";

const RELEASED = join(
  import.meta.dir,
  "../../../../packages/testkit/released/4/server",
);

let root: string, opened: Backend[];
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), "alcove-"));
  opened = [];
});
afterEach(async () => {
  mock.restore();
  await Promise.all(opened.map((it) => it.close()));
  rmSync(root, { recursive: true });
});

async function open(name: string) {
  const dataDir = join(root, name);
  const backend = await openBackend({ dataDir });
  opened.push(backend);
  return { ...backend, dataDir, files: backupFilesIn(dataDir) };
}

const some = (count: number, size = 30_000): Backup[] =>
  Array.from({ length: count }, () => ({
    id: toHex(crypto.random(32)),
    cipher: crypto.random(size),
  }));

const contents = (folder: string) =>
  Object.fromEntries(
    readdirSync(folder).map((name) => [name, readFileSync(join(folder, name))]),
  );

const summary = (backups: Backup[]) =>
  backups.map(({ id, cipher }) => id + toHex(crypto.sha256(cipher))).sort();
const storedIn = async (files: GroupFiles) =>
  summary((await Array.fromAsync(allGroups(files))).flat());

/** Fails every write after the first `count`, as if the process had died there. */
const dyingAfter = (count: number, files: GroupFiles): GroupFiles => ({
  ...files,
  async open(name) {
    const { bytes, replace } = await files.open(name);
    return {
      bytes,
      replace: (next) =>
        count-- > 0 ? replace(next) : Promise.reject(new Error("died")),
    };
  },
});

test("the same backups make the same files, whatever came first", async () => {
  const all = some(60);
  const [one, other] = [await open("one"), await open("other")];
  for (const it of all) await one.backups.swap(it, null);
  await Promise.all(all.toReversed().map((it) => other.backups.swap(it, null)));
  const files = contents(join(one.dataDir, "backups"));
  expect(Object.keys(files).length).toBeGreaterThan(3);
  expect(contents(join(other.dataDir, "backups"))).toEqual(files);
  expect(await storedIn(one.files)).toEqual(summary(all));
  expect(await one.backups.totalBytes()).toBeGreaterThan(60 * 30_000);
});

test("a write leaves the database and its log as they were", async () => {
  const backend = await open("data");
  await upgrade(backend);
  const read = () =>
    ["", "-wal"].map((end) =>
      readFileSync(join(backend.dataDir, DATABASE_FILE + end)),
    );
  const before = read();
  for (const it of some(3)) await backend.backups.swap(it, null);
  expect(read()).toEqual(before);
});

test.each([0, 1, 2])(
  "a split that dies after %d writes loses nothing, and is made again",
  async (writes) => {
    const { backups, files, sql } = await open("data");
    const [kept, lost, later] = [some(17), some(1), some(2)];
    await backups.addMissing(kept);
    const dying = new BackupStore(dyingAfter(writes, files), sql);
    await expect(dying.addMissing(lost)).rejects.toThrow("died");
    expect(await storedIn(files)).toEqual(summary(kept));
    await backups.addMissing(later);
    expect(await storedIn(files)).toEqual(summary([...kept, ...later]));
  },
);

test("a missing file is an error, and not an identity without a backup", async () => {
  const { backups, dataDir } = await open("data");
  await backups.addMissing(some(18));
  rmSync(join(dataDir, "backups/group0"));
  await expect(backups.find("0".repeat(64))).rejects.toThrow("missing");
});

test("the backup command copies them all, beside writes that split groups", async () => {
  const source = await open("data");
  await upgrade(source);
  const before = some(30);
  await source.backups.addMissing(before);
  spyOn(console, "log").mockImplementation(() => {});
  await Promise.all([
    ...some(40).map((it) => source.backups.swap(it, null)),
    backup(join(root, "copy"), source),
  ]);
  expect(await storedIn(backupFilesIn(join(root, "copy")))).toEqual(
    expect.arrayContaining(summary(before)),
  );
});

/** A released folder, with more backups added to its table. */
async function released(more: Backup[]) {
  cpSync(RELEASED, join(root, "data"), { recursive: true });
  const backend = await open("data");
  await backend.sql.commit(
    more.map(({ id, cipher }) => [
      "INSERT INTO backups VALUES ($1, $2, '', 0)",
      ...[id, cipher],
    ]),
  );
  const rows = await backend.sql.query<Backup>("SELECT * FROM backups");
  return { backend, rows };
}

test.each(["no crash", "a crash in the move", "a crash before the rebuild"])(
  "released backups leave the database without a trace, after %s",
  async (crash) => {
    const { backend, rows } = await released(some(250, 4200));
    const { sql, files, dataDir } = backend;
    const records = await sql.query("SELECT * FROM records");
    const died = () => Promise.reject(new Error("died"));
    if (crash !== "no crash")
      await expect(
        upgrade(
          crash.endsWith("move")
            ? {
                ...backend,
                backups: new BackupStore(dyingAfter(2, files), sql),
              }
            : { ...backend, sql: { ...sql, rebuild: died } },
        ),
      ).rejects.toThrow("died");
    await upgrade(backend);

    expect(await storedIn(files)).toEqual(summary(rows));
    expect((await sql.query("SELECT * FROM records")).length).toBe(
      records.length,
    );
    expect(await sql.query("PRAGMA freelist_count")).toEqual([
      { freelist_count: 0 },
    ]);
    const database = Buffer.concat(
      ["", "-wal"].map((end) =>
        readFileSync(join(dataDir, DATABASE_FILE + end)),
      ),
    );
    expect(rows.filter(({ id }) => database.includes(id))).toEqual([]);
    expect(database.length).toBeLessThan(250 * 4200);
  },
);

test("before any backup moves, the data names a migration that older releases refuse", async () => {
  const { backend } = await released([]);
  const names = () => backend.sql.query("SELECT name FROM migrations");
  const known = await names();
  const backups = new BackupStore(dyingAfter(0, backend.files), backend.sql);
  await expect(upgrade({ ...backend, backups })).rejects.toThrow("died");
  expect((await names()).length).toBeGreaterThan(known.length);
});
