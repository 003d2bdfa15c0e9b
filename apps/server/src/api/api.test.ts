import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { authorize, deriveBackupKeys, pack, randomKey } from "@alcove/protocol";
import { afterAll, beforeAll, expect, test } from "bun:test";
import { startScratchServer } from "../../test/harness";
import { crypto } from "../crypto";
import type { ScratchServer } from "../../test/harness";
import type { WebFiles } from "./webApp";
import type { Bytes, MasterKey } from "@alcove/protocol";

let server: ScratchServer;
const webFiles: WebFiles = {};
beforeAll(async () => {
  server = await startScratchServer({ webFiles });
  webFiles["/index.html"] = join(server.dataDir, "index.html");
  writeFileSync(webFiles["/index.html"], "<title>Alcove</title>");
});
afterAll(() => server.dispose());

const newKeys = () => deriveBackupKeys(crypto, randomKey<MasterKey>(crypto));

type Changes = Partial<
  Parameters<typeof authorize>[1] & { id: string; time: number }
>;

function request(
  keys: Awaited<ReturnType<typeof newKeys>>,
  method: string,
  body?: Bytes,
  { id = keys.id, time = Date.now(), ...signed }: Changes = {},
) {
  const path = `/backup/${id}`;
  const call = {
    method,
    origin: server.url,
    path,
    bodyHash: crypto.sha256(body ?? new Uint8Array()),
    ...signed,
  };
  return fetch(server.url + path, {
    method,
    body: body && Uint8Array.from(body),
    headers: { Authorization: authorize(keys, call, time) },
  });
}
const upload = (cipher: Bytes, replaces: Bytes | null) =>
  pack({ cipher, replaces, updatedAt: 0 });

test("health names the service and its time", async () => {
  const health = await (await fetch(`${server.url}/health`)).json();
  expect(health).toMatchObject({ service: "alcove", protocol: 2 });
  expect(Math.abs(health.time - Date.now())).toBeLessThan(60_000);
});

test("a backup is replaced only by someone who has seen it", async () => {
  const keys = await newKeys();
  const [first, second] = [Uint8Array.of(1), Uint8Array.of(2)];
  const put = async (...args: Parameters<typeof upload>) =>
    (await request(keys, "PUT", upload(...args))).status;
  expect((await request(keys, "GET")).status).toBe(404);
  expect(await put(first, null)).toBe(204);
  expect(await put(second, null)).toBe(412);
  expect(await put(second, crypto.sha256(second))).toBe(412);
  expect(await put(second, crypto.sha256(first))).toBe(204);
  expect(await (await request(keys, "GET")).bytes()).toEqual(second);
});

test("a request is bound to its key, method, origin, body and time", async () => {
  const keys = await newKeys();
  const body = upload(Uint8Array.of(1), null);
  for (const changes of [
    { method: "GET" },
    { origin: "https://elsewhere.example" },
    { bodyHash: crypto.random(32) },
    { time: Date.now() - 6 * 60_000 },
    { time: Date.now() + 6 * 60_000 },
  ])
    expect((await request(keys, "PUT", body, changes)).status).toBe(401);
  expect(
    (await request(await newKeys(), "PUT", body, { id: keys.id })).status,
  ).toBe(403);
  expect((await request(keys, "PUT", Uint8Array.of(1))).status).toBe(400);
  expect((await request(keys, "PUT", new Uint8Array(2 ** 21))).status).toBe(
    413,
  );
  expect((await request(keys, "GET")).status).toBe(404);
});

test("the web app comes compressed, under a strict policy, and no other file does", async () => {
  const page = await fetch(`${server.url}/join`);
  expect(await page.text()).toBe("<title>Alcove</title>");
  expect(page.headers.get("content-encoding")).toBe("gzip");
  expect(page.headers.get("content-security-policy")).toStartWith(
    "default-src 'none'; script-src 'self';",
  );
  expect(page.headers.get("content-security-policy")).not.toContain("unsafe");
  for (const path of ["/alcove.db", "/..%2falcove.db", "/%zz.js"])
    expect((await fetch(server.url + path)).ok).toBe(false);
});
