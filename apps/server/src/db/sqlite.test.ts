import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "bun:test";
import { migrate } from "./migrate";
import { queryIn } from "./sql";
import { openSqlite } from "./sqlite";
import type { Sql, Statement } from "./sql";
import type { Bytes } from "@alcove/protocol";

let folder: string, path: string, sql: Sql;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "alcove-"));
  sql = openSqlite((path = join(folder, "test.db")));
  await sql.commit([["CREATE TABLE notes (id TEXT PRIMARY KEY, body BYTEA)"]]);
});
afterEach(async () => {
  await sql.close();
  rmSync(folder, { recursive: true });
});

const inserts = (
  first: number,
  count: number,
  body: Bytes = new Uint8Array(600),
): Statement[] =>
  Array.from({ length: count }, (_, n) => [
    "INSERT INTO notes VALUES ($1, $2)",
    String(first + n),
    body,
  ]);
const count = async () =>
  (await sql.query<{ n: number }>("SELECT COUNT(*) AS n FROM notes"))[0]?.n;

test("large and small commits take effect in the order they were asked for", async () => {
  await Promise.all([
    sql.commit(inserts(0, 100)),
    sql.commit([["DELETE FROM notes WHERE id <> '7'"]]),
    sql.commit(inserts(100, 100)),
  ]);
  expect(await count()).toBe(101);
});

test("a large commit that finds the disk full writes nothing, and the next one works", async () => {
  // Inside a large commit, the limit binds the writing thread's connection.
  const limited = (pages: number): Statement[] => [
    [`PRAGMA max_page_count = ${pages}`],
    ...inserts(0, 100),
  ];
  await expect(sql.commit(limited(10))).rejects.toThrow("full");
  expect(await count()).toBe(0);
  await sql.commit(limited(1000));
  expect(await count()).toBe(100);
});

test.each([
  [300, 100, 10_000],
  [4000, 1, 2500],
])(
  "the WAL is copied into the database during %d commits of %d rows",
  async (commits, rows, copiedRows) => {
    for (let n = 0; n < commits; n++) await sql.commit(inserts(n * rows, rows));
    const isCopied = () => statSync(path).size > copiedRows * 600;
    for (let n = 0; n < 500 && !isCopied(); n++) await Bun.sleep(10);
    expect(isCopied()).toBe(true);
    expect(await count()).toBe(commits * rows);
  },
  60_000,
);

test("a scrub leaves nothing of deleted rows in any file", async () => {
  const isOnDisk = () =>
    readdirSync(folder).some((name) =>
      readFileSync(join(folder, name)).includes("a secret"),
    );
  await sql.commit(inserts(0, 100, Buffer.from("a secret")));
  await sql.commit([["DELETE FROM notes"]]);
  expect(isOnDisk()).toBe(true);
  await sql.scrub();
  expect(isOnDisk()).toBe(false);
});

test.each([0, 1, 32, 33, 100])(
  "a list of %d keys finds each of them",
  async (length) => {
    await sql.commit(inserts(0, 150));
    const keys = Array.from({ length }, (_, n) => String(n));
    const rows = await queryIn<{ id: string }>(
      sql,
      "SELECT id FROM notes WHERE id",
      keys,
    );
    expect(rows.map(({ id }) => id).sort()).toEqual(keys.sort());
  },
);

test("migrations run once, and data from a newer release is left alone", async () => {
  await migrate(sql);
  await migrate(sql);
  await sql.query("INSERT INTO migrations VALUES ('m2999')");
  await expect(migrate(sql)).rejects.toThrow("newer release");
});
