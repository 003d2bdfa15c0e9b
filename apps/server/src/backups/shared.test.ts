// These run on a folder, and in the cluster's tests on PostgreSQL and S3.
import { toHex } from "@alcove/protocol";
import { afterAll, beforeAll, expect, test } from "bun:test";
import { startScratchServer } from "../../test/harness";
import { openBackend } from "../backend";
import { openBucket } from "../cluster/s3";
import { crypto } from "../crypto";
import { upgrade } from "../upgrade";
import type { ScratchServer } from "../../test/harness";
import type { Backend, BackendOptions } from "../backend";
import type { Bytes } from "@alcove/protocol";

const cluster = JSON.parse(
  process.env.ALCOVE_TEST_CLUSTER ?? "{}",
) as Partial<BackendOptions>;

let server: ScratchServer, one: Backend, other: Backend;
beforeAll(async () => {
  server = await startScratchServer();
  const options = { ...cluster, dataDir: server.dataDir };
  one = await openBackend(options);
  other = cluster.s3Url ? await openBackend(options) : one;
});
afterAll(async () => {
  for (const backend of new Set([one, other])) await backend.close();
  await server.dispose();
});

const newId = () => toHex(crypto.random(32));
const side = (n: number) => (n % 2 ? one : other).backups;

test("of writers who saw the same backup, exactly one wins", async () => {
  const id = newId();
  let expected: Bytes | null = null;
  for (let round = 0; round < 2; round++) {
    const ciphers = Array.from({ length: 6 }, () => crypto.random(40));
    const won: boolean[] = await Promise.all(
      ciphers.map((cipher, n) => side(n).swap({ id, cipher }, expected)),
    );
    const winners = ciphers.filter((_, n) => won[n]);
    const stored = (await side(round).find(id)) ?? new Uint8Array();
    expect(winners.map(toHex)).toEqual([toHex(stored)]);
    expected = crypto.sha256(stored);
  }
});

test("writers who share a group lose nothing of each other's, also as it splits", async () => {
  const before = await one.backups.totalBytes();
  const all = Array.from({ length: 40 }, () => ({
    id: newId(),
    cipher: crypto.random(30_000),
  }));
  await Promise.all(all.map((backup, n) => side(n).swap(backup, null)));
  for (const [n, { id, cipher }] of all.entries())
    expect(await side(n + 1).find(id)).toEqual(cipher);
  expect((await other.backups.totalBytes()) - before).toBeGreaterThan(
    40 * 30_000,
  );
});

test("processes that start together move an earlier release's table out", async () => {
  const [id, cipher] = [newId(), crypto.random(4000)];
  await one.sql.commit([["CREATE TABLE backups (id TEXT, cipher BYTEA)"]]);
  await one.sql.commit([
    ["INSERT INTO backups VALUES ($1, $2)", id, cipher],
    ["INSERT INTO chores VALUES ('move backups')"],
  ]);
  await Promise.all(Array.from(new Set([one, other]), upgrade));
  expect(await other.backups.find(id)).toEqual(cipher);
  expect(await one.sql.query("SELECT name FROM chores")).toEqual([]);
  await expect(one.sql.query("SELECT id FROM backups")).rejects.toThrow();
});

test.skipIf(!cluster.s3Url)(
  "the bucket refuses a write that comes late",
  async () => {
    const { groups } = await openBucket(cluster.s3Url ?? "");
    const name = newId();
    for (const round of [1, 2]) {
      const [late, prompt] = [await groups.open(name), await groups.open(name)];
      await prompt.replace(Uint8Array.of(round));
      await expect(late.replace(Uint8Array.of(9))).rejects.toThrow("refused");
    }
  },
);
